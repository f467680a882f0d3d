import { selectSyncErrorCode, syncStateChanged } from '../../store/mutationsSlice.js';
import { replicaUpdated, selectReplica } from '../../store/replicaSlice.js';
import { createRetryTimer } from '../async/retryTimer.js';
import { confirmSession } from '../session/session.js';
import { getCursorMs, getLatestSyncedAt } from './cursor.js';
import { startReplay } from './replay.js';
import { startSnapshotWriter } from './snapshotWriter.js';

/**
 * Confirms the session, listens to the user's records, and replays the queue once the first
 * update has arrived. It reconnects with backoff after a failure. Returns the stop function.
 */
export function startConnection(services, { userId, persistence }) {
  const { store, backend, clock } = services;
  const retryTimer = createRetryTimer(() => connect().catch(handleError));
  const stopFunctions = [];
  let isConnected = false;
  let isStopped = false;

  function disconnect() {
    stopFunctions.splice(0).forEach((stopTask) => stopTask());
    isConnected = false;
  }

  function handleError(error) {
    disconnect();
    if (!isStopped) {
      retryTimer.schedule();
      store.dispatch(syncStateChanged({ isConnected, syncErrorCode: error.code ?? 'unknown' }));
    }
  }

  function handleSuccess() {
    retryTimer.reset();
    if (selectSyncErrorCode(store.getState())) {
      store.dispatch(syncStateChanged({ syncErrorCode: null }));
    }
  }

  function handleUpdate(update, connectedAt) {
    const lastSyncedAt = Math.max(
      selectReplica(store.getState()).lastSyncedAt ?? 0,
      connectedAt,
      getLatestSyncedAt(update),
    );
    const replacements = { ...update.replacements, lastSyncedAt };
    store.dispatch(replicaUpdated({ changes: update.changes, replacements }));
    if (!isConnected && !isStopped) {
      isConnected = true;
      store.dispatch(syncStateChanged({ isConnected }));
      stopFunctions.push(
        startReplay(services, { persistence, onSuccess: handleSuccess, onError: handleError }),
        startSnapshotWriter(services, userId),
      );
    }
  }

  async function connect() {
    const { serverTimeMs } = await confirmSession(services);
    const serverOffsetMs = serverTimeMs - clock.now();
    // A new device shows this during its first sync. Unlike a listener, the read fails when offline.
    const snapshots = await backend.records.fetchLatestSnapshots(userId);
    if (isStopped) {
      return;
    }
    store.dispatch(replicaUpdated({ replacements: { serverOffsetMs, snapshots } }));
    const unsubscribe = backend.records.subscribe({
      userId,
      cursorMs: getCursorMs(selectReplica(store.getState())),
      onUpdate: (update) => handleUpdate(update, serverTimeMs),
      onError: handleError,
    });
    stopFunctions.push(unsubscribe);
  }

  store.dispatch(syncStateChanged({ isConnected, syncErrorCode: null }));
  connect().catch(handleError);
  return () => {
    isStopped = true;
    retryTimer.reset();
    disconnect();
  };
}
