import { generateKeyPairSync } from 'node:crypto';
import { startLoopbackServer } from '../../support/loopbackServer.js';

/** Returns `startServer(getResponse)`, whose servers stop after each test. */
export function setUpStoreServers() {
  const servers = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));
  return async function startServer(getResponse) {
    servers.push(await startLoopbackServer(getResponse));
    return servers.at(-1);
  };
}

export function generatePemKeyPair(type, options) {
  return generateKeyPairSync(type, {
    ...options,
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
}

export const BROKEN_RESPONSES = [
  ['an HTTP 500', { status: 500 }],
  ['a rate limit', { status: 429 }],
  ['an empty body', { body: '' }],
  ['a body that is not JSON', { body: '<html>' }],
  ['JSON of another shape', { body: { result: 'ok' } }],
];
