import { MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { mergeChanges } from '../../../core/sync/records.js';
import { selectIsForeground, selectIsOnline } from '../../store/deviceSlice.js';
import {
  selectConnectionNumber,
  selectIsLocalDataOpen,
  selectSyncErrorCode,
  syncRequested,
  syncStateChanged,
} from '../../store/mutationsSlice.js';
import { observeStore, runWhileSelected } from '../../store/observeStore.js';
import { EMPTY_REPLICA, replicaUpdated } from '../../store/replicaSlice.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { createRetryTimer } from '../async/retryTimer.js';
import { startConnection } from './connection.js';
import { readLocalReplica, startReplicaPersistence } from './localReplica.js';

// Below the five minutes by which firestore.rules lets `updatedAt` lead server time.
const MAX_BACKGROUND_MS = 2 * MINUTE_MS;

function selectActiveConnectionNumber(state) {
  return selectIsLocalDataOpen(state) && selectIsOnline(state) && selectConnectionNumber(state);
}

/**
 * Reconnects when the user returns to the app after a failure, which skips the backoff, or after
 * MAX_BACKGROUND_MS, in which the session can have ended or the device's clock can have been set.
 */
function reconnectOnForeground({ store, clock }) {
  let backgroundStartMs = clock.now();
  return observeStore(store, selectIsForeground, (isForeground) => {
    if (!isForeground) {
      backgroundStartMs = clock.now();
      return;
    }
    const isConnectionStale = Math.abs(clock.now() - backgroundStartMs) > MAX_BACKGROUND_MS;
    if (isConnectionStale || selectSyncErrorCode(store.getState())) {
      store.dispatch(syncRequested());
    }
  });
}

/** Opens the user's local data, then keeps it in sync while online. Returns the stop function. */
export function startSync(services, userId) {
  const { store, mutationQueue } = services;
  const retryTimer = createRetryTimer(() => openLocalData().catch(handleError));
  let stopTasks = null;
  let isStopped = false;

  function handleError(error) {
    services.reportError(error);
    if (!isStopped) {
      retryTimer.schedule();
      store.dispatch(syncStateChanged({ syncErrorCode: 'unknown' }));
    }
  }

  async function openLocalData() {
    const [storedReplica, committedMutations] = await Promise.all([
      readLocalReplica(services, userId),
      mutationQueue.loadMutations(userId),
    ]);
    if (isStopped) {
      return;
    }
    const replica = committedMutations.reduce(
      (records, mutation) => mergeChanges(records, mutation.changes),
      { ...EMPTY_REPLICA, ...storedReplica },
    );
    store.dispatch(replicaUpdated({ replacements: replica }));
    store.dispatch(syncStateChanged({ isLocalDataOpen: true }));

    const persistence = startReplicaPersistence(services, userId);
    committedMutations.forEach(persistence.releaseAfterSave);
    stopTasks = combineStopFunctions([
      runWhileSelected(store, selectActiveConnectionNumber, () =>
        startConnection(services, { userId, persistence }),
      ),
      reconnectOnForeground(services),
      persistence.stop,
    ]);
  }

  openLocalData().catch(handleError);
  return () => {
    isStopped = true;
    retryTimer.reset();
    stopTasks?.();
  };
}
