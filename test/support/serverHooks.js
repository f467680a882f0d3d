import { setLogLevel } from 'firebase/firestore';
import { closeClients } from './emulatorDevice.js';

/**
 * Gives each test of the file a new test server (see test/server/startTestServer.js).
 * The returned object holds the current test's server.
 */
export function setUpTestServer(getAdapterOverrides = () => ({})) {
  const server = {};
  // The SDK logs every denied write, and tests cause those on purpose.
  setLogLevel('silent');

  beforeEach(async () => {
    Object.assign(server, await globalThis.startTestServer(getAdapterOverrides()));
  });

  afterEach(async () => {
    await globalThis.unmountApp?.();
    await closeClients();
    await server.stop();
  });

  return server;
}
