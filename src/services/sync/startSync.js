import { mergeChanges } from '../../../core/sync/records.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { runWhileSelected } from '../../store/observeStore.js';
import { EMPTY_REPLICA, replicaUpdated } from '../../store/replicaSlice.js';
import { startConnection } from './connection.js';
import { readLocalReplica, startReplicaPersistence } from './localReplica.js';

/** Opens the user's local data, then keeps it in sync while online. Returns the stop function. */
export function startSync(services, userId) {
  const { store, mutationQueue } = services;
  let persistence = null;
  let stopConnection = null;
  let isStopped = false;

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

    persistence = startReplicaPersistence(services, userId);
    committedMutations.forEach(persistence.releaseAfterSave);
    stopConnection = runWhileSelected(store, selectIsOnline, () =>
      startConnection(services, { userId, onCommitted: persistence.releaseAfterSave }),
    );
  }

  openLocalData().catch(services.reportError);
  return () => {
    isStopped = true;
    stopConnection?.();
    persistence?.stop();
  };
}
