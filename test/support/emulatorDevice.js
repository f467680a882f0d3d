import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorClient } from '../../dev/emulators/createEmulatorClient.js';
import { TEST_PORTS } from '../../dev/emulators/emulatorSettings.js';
import { createAppServices } from '../../src/services/createAppServices.js';
import { createFirebaseBackend } from '../../src/services/firebase/createFirebaseBackend.js';
import { prepareSession } from './sessionSetup.js';

const openClients = [];

/** Returns the app's real Firebase `backend`, and its SDK `client`, connected to a test server. */
export async function connectToServer(server, user = null) {
  const client = createEmulatorClient({
    ports: TEST_PORTS,
    projectId: server.projectId,
    functionsUrl: server.functionsUrl,
    appName: crypto.randomUUID(),
    persistence: inMemoryPersistence,
  });
  openClients.push(client);
  const backend = createFirebaseBackend(client);
  if (user) {
    await backend.auth.signIn(user);
  }
  return { client, backend };
}

/** Returns app services on `platform` and a test server, signed in as `user` if one is given. */
export async function createDeviceServices(server, { platform, user }) {
  const { backend } = await connectToServer(server, user);
  const services = createAppServices({ ...platform, backend });
  if (user) {
    await prepareSession(services, user, {});
  }
  return services;
}

export async function closeClients() {
  const apps = openClients
    .splice(0)
    .flatMap((client) => [client.auth.app, client.confirmationAuth.app]);
  await Promise.all(apps.map(deleteApp));
}
