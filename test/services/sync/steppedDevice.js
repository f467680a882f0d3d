import { AppError } from '../../../core/errors/appError.js';
import { createVersionedBackend } from '../../fakes/backend/versionedServer.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';
import { USER } from '../../support/builders.js';
import { startSyncDevice } from '../../support/syncDevice.js';

export const CHANNEL_NAMES = ['disk', 'requests', 'responses', 'updates'];

// Web Crypto resolves on another thread, which would make the order of steps nondeterministic.
const IDENTITY_CIPHER = { encrypt: async (bytes) => bytes, decrypt: async (bytes) => bytes };

/**
 * A device on which every disk write, request, response and listener update waits in a channel
 * until `runNextOperation`, so that a test can interleave them or restart between any two.
 */
export function createSteppedDevice(server, deviceName) {
  const channels = Object.fromEntries(CHANNEL_NAMES.map((name) => [name, []]));
  let idCount = 0;

  function deferOperation(channelName, operation) {
    return new Promise((resolve, reject) => {
      channels[channelName].push({ run: () => resolve(operation()), reject });
    });
  }

  function deferWrites(storage, methodNames) {
    const deferredMethods = methodNames.map((name) => [
      name,
      (...parameters) => deferOperation('disk', () => storage[name](...parameters)),
    ]);
    return { ...storage, ...Object.fromEntries(deferredMethods) };
  }

  const basePlatform = createFakeBasePlatform();
  const platform = {
    ...basePlatform,
    cipher: IDENTITY_CIPHER,
    createId: () => `${deviceName}-${(idCount += 1)}`,
    keyValueStorage: deferWrites(basePlatform.keyValueStorage, ['setItem', 'removeItem']),
    fileSystem: deferWrites(basePlatform.fileSystem, ['writeBytes']),
  };
  const backend = createVersionedBackend(server, {
    async sendRequest(operation) {
      const response = await deferOperation('requests', operation);
      return deferOperation('responses', () => response);
    },
    deliverUpdate: (operation) => deferOperation('updates', operation),
  });

  const device = {
    services: startSyncDevice({ platform, backend, user: USER }),

    runNextOperation: (channelName) => channels[channelName].shift()?.run(),

    hasPendingOperations: () => CHANNEL_NAMES.some((name) => channels[name].length > 0),

    /** Fails the requests that have not arrived, and loses the responses of those that have. */
    dropConnection() {
      for (const { reject } of [...channels.requests.splice(0), ...channels.responses.splice(0)]) {
        reject(new AppError('networkUnavailable', 'the simulated connection dropped'));
      }
    },

    /** Like a killed process, abandons every pending operation. */
    restart() {
      CHANNEL_NAMES.forEach((name) => channels[name].splice(0));
      device.services = device.services.restart();
    },
  };
  return device;
}
