import {
  createVersionedBackend,
  createVersionedServer,
} from '../../fakes/backend/versionedServer.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';
import { USER } from '../../support/builders.js';
import { startSyncDevice, syncDevice } from '../../support/syncDevice.js';

/** Resolves to an in-memory `server` that holds `items`, and a `device` that has synced with it. */
export async function startVersionedDevice(items) {
  const server = createVersionedServer({ items });
  const backend = createVersionedBackend(server);
  const device = startSyncDevice({ platform: createFakeBasePlatform(), backend, user: USER });
  await syncDevice(device);
  return { server, device };
}
