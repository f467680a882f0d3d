import { syncErrorChanged } from '../../store/mutationsSlice.js';
import { replicaUpdated, selectReplica } from '../../store/replicaSlice.js';
import { createRetryTimer } from '../async/retryTimer.js';
import { confirmSession } from '../session/session.js';
import { startReplay } from './replay.js';

// Covers the skew between the functions' clock and Firestore's commit timestamps.
const CURSOR_OVERLAP_MS = 5000;

/**
 * Confirms the session, listens to the user's records, and replays the queue once the first
 * update has arrived. It reconnects with backoff after a failure. Returns the stop function.
 */
export function startConnection(services, { userId, onCommitted }) {
  const { store, backend, clock } = services;
  const retryTimer = createRetryTimer(connect);
  let unsubscribe = null;
  let stopReplay = null;
  let isStopped = false;

  function disconnect() {
    unsubscribe?.();
    stopReplay?.();
    unsubscribe = null;
    stopReplay = null;
  }

  function handleError(error) {
    disconnect();
    if (!isStopped) {
      store.dispatch(syncErrorChanged(error.code ?? 'unknown'));
      retryTimer.schedule();
    }
  }

  function handleUpdate({ changes, replacements }, connectedAt) {
    const lastSyncedAt = [...changes.items, ...changes.sales].reduce(
      (latestMs, record) => Math.max(latestMs, record.syncedAt),
      Math.max(connectedAt, selectReplica(store.getState()).lastSyncedAt),
    );
    store.dispatch(replicaUpdated({ changes, replacements: { ...replacements, lastSyncedAt } }));
    if (!stopReplay && !isStopped) {
      store.dispatch(syncErrorChanged(null));
      retryTimer.reset();
      stopReplay = startReplay(services, { onCommitted });
    }
  }

  async function connect() {
    try {
      const { serverTimeMs } = await confirmSession(services);
      if (isStopped) {
        return;
      }
      const serverOffsetMs = serverTimeMs - clock.now();
      store.dispatch(replicaUpdated({ replacements: { serverOffsetMs } }));
      unsubscribe = backend.records.subscribe({
        userId,
        cursorMs: Math.max(0, selectReplica(store.getState()).lastSyncedAt - CURSOR_OVERLAP_MS),
        onUpdate: (update) => handleUpdate(update, serverTimeMs),
        onError: handleError,
      });
    } catch (error) {
      handleError(error);
    }
  }

  connect();
  return () => {
    isStopped = true;
    retryTimer.reset();
    disconnect();
  };
}
