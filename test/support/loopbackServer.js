import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Serves `requestListener` on a loopback port. Resolves to `{ url, stop }`. */
export async function listenOnLoopback(requestListener, port = 0) {
  const server = createServer(requestListener).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/**
 * An HTTP server for adapter tests. `getResponse({ method, path, headers, body })` returns
 * `{ status, headers, body }`, with an object `body` sent as JSON, or null to never respond.
 * Resolves to `{ url, requests, stop }`.
 */
export async function startLoopbackServer(getResponse, port = 0) {
  const requests = [];
  const server = await listenOnLoopback(async (incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const request = { method, path, headers, body: (await buffer(incoming)).toString() };
    requests.push(request);
    const response = await getResponse(request);
    if (response) {
      const { status = 200, body = '' } = response;
      const isRaw = typeof body === 'string' || ArrayBuffer.isView(body);
      outgoing.writeHead(status, response.headers).end(isRaw ? body : JSON.stringify(body));
    }
  }, port);
  return { ...server, requests };
}
