import { combineStopFunctions } from '../../src/services/async/combineStopFunctions.js';
import { createAppServices } from '../../src/services/createAppServices.js';
import { startDeviceMonitor } from '../../src/services/device/deviceMonitor.js';
import { startSync } from '../../src/services/sync/startSync.js';
import { selectIsLocalDataOpen, selectSyncStatus } from '../../src/store/mutationsSlice.js';
import { runWhileSelected } from '../../src/store/observeStore.js';
import { selectUserId, sessionStarted } from '../../src/store/sessionSlice.js';
import { waitForState } from './waitForState.js';

/**
 * Runs the sync engine for `user`, without a UI. Returns the app's services with `select(selector)`,
 * `stop()` and `restart()`, which returns a new device on the same storage.
 */
export function startSyncDevice({ platform, backend, user }) {
  const services = createAppServices({ ...platform, backend });
  const { store } = services;
  store.dispatch(sessionStarted(user));
  const stop = combineStopFunctions([
    startDeviceMonitor(services),
    runWhileSelected(store, selectUserId, (userId) => startSync(services, userId)),
  ]);
  return {
    ...services,
    select: (selector) => selector(store.getState()),
    stop,
    restart() {
      stop();
      return startSyncDevice({ platform, backend, user });
    },
  };
}

export function waitForLocalData(device) {
  return waitForState(device.store, selectIsLocalDataOpen);
}

/** Brings `device` online and resolves once its queue is empty. */
export function syncDevice(device) {
  device.network.setOnline(true);
  return waitForState(device.store, (state) => selectSyncStatus(state) === 'synced');
}

/** Backgrounds the app and resolves once that has saved the replica, which must have changed. */
export function saveReplica({ appState, fileSystem }) {
  const { writeBytes } = fileSystem;
  return new Promise((resolve) => {
    fileSystem.writeBytes = async (uri, bytes) => {
      fileSystem.writeBytes = writeBytes;
      await writeBytes(uri, bytes);
      setImmediate(resolve);
    };
    // Like a native event, this arrives in a task of its own.
    setImmediate(() => {
      appState.setStatus('background');
      appState.setStatus('active');
    });
  });
}
