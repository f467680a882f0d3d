import { getCollectionPath, getItemCounterPath } from '../../../core/account/documentPaths.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';
import { connectToServer } from '../../support/emulatorDevice.js';
import { setUpTestServer } from '../../support/serverHooks.js';
import { startSyncDevice, syncDevice, waitForLocalData } from '../../support/syncDevice.js';

/** Gives each test a server, and stops the devices that it starts. */
export function setUpEmulatorDevices() {
  const devices = [];
  afterEach(() => devices.splice(0).forEach((device) => device.stop()));
  const server = setUpTestServer();

  return {
    server,

    /** Resolves to a device that has completed its first sync. */
    async startDevice(user, platform = createFakeBasePlatform()) {
      const { backend, client } = await connectToServer(server, user);
      const device = startSyncDevice({ platform, backend, user });
      devices.push(device);
      await syncDevice(device);
      return { ...device, firestore: client.firestore };
    },

    async restartDevice(device) {
      const restartedDevice = device.restart();
      devices.push(restartedDevice);
      await waitForLocalData(restartedDevice);
      return restartedDevice;
    },

    /** Resolves to the records of a collection that are not deleted. */
    async readRecords({ userId }, collectionName) {
      const records = await server.readCollection(getCollectionPath(userId, collectionName));
      return records.filter((record) => !record.deletedAt);
    },

    async readActiveItemCount({ userId }) {
      return (await server.readDocument(getItemCounterPath(userId))).activeItemCount;
    },
  };
}
