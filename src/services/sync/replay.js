import { MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { isBulkMutation } from '../../../core/sync/bulkChunks.js';
import { calculateUpdatedAt } from '../../../core/sync/mutationTime.js';
import { rebaseEdit } from '../../../core/sync/rebaseEdit.js';
import { selectPendingMutations } from '../../store/mutationsSlice.js';
import { observeStore } from '../../store/observeStore.js';
import { selectReplica } from '../../store/replicaSlice.js';
import { getServerTimeMs } from './serverTime.js';

const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Returns `mutation` itself if it is ready to send, and otherwise a corrected copy. */
function correctMutation(services, mutation) {
  const replica = selectReplica(services.store.getState());
  const updatedAt = calculateUpdatedAt(replica, mutation, getServerTimeMs(services));
  const wasClockFast = mutation.updatedAt > updatedAt + CLOCK_TOLERANCE_MS;
  if (wasClockFast) {
    return { ...mutation, updatedAt };
  }
  return mutation.baseFields ? rebaseEdit(replica, mutation) : mutation;
}

/**
 * Replays the pending mutations in order, now and as they arrive. Calls `onSuccess` after each
 * request and when the queue is empty, and stops after `onError`. Returns the stop function.
 */
export function startReplay(services, { persistence, onSuccess, onError }) {
  const { store, backend, mutationQueue } = services;
  let delayTimerId;
  let isReplaying = false;
  let isStopped = false;

  async function storeResult(mutation, { changes, rejectionCode, progress }) {
    if (progress) {
      await mutationQueue.updateMutation({ ...mutation, progress });
    } else if (rejectionCode) {
      await mutationQueue.markAsRejected(mutation, rejectionCode);
    } else {
      // A queue entry is too small for a bulk mutation's records, so the replica must hold them.
      if (isBulkMutation(mutation)) {
        await persistence.saveReplica();
      }
      await mutationQueue.markAsCommitted(mutation, changes);
      persistence.releaseAfterSave(mutation);
    }
  }

  async function replayMutation(mutation) {
    mutationQueue.markAsSent(mutation);
    const correctedMutation = correctMutation(services, mutation);
    // A correction is stored before it is sent, so that a repeated request is identical.
    if (correctedMutation !== mutation) {
      await mutationQueue.updateMutation(correctedMutation);
      return;
    }
    const result = await backend.records.commitMutation(mutation);
    if (!isStopped) {
      await storeResult(mutation, result);
    }
  }

  async function replayNextMutation() {
    clearTimeout(delayTimerId);
    if (isReplaying || isStopped) {
      return;
    }
    const [mutation] = selectPendingMutations(store.getState());
    if (!mutation) {
      onSuccess();
      return;
    }
    const remainingDelayMs = mutationQueue.getRemainingDelayMs(mutation);
    if (remainingDelayMs > 0) {
      delayTimerId = setTimeout(replayNextMutation, remainingDelayMs);
      return;
    }

    isReplaying = true;
    try {
      await replayMutation(mutation);
    } catch (error) {
      if (!isStopped) {
        onError(error);
      }
      return;
    }
    isReplaying = false;
    if (!isStopped) {
      onSuccess();
      replayNextMutation();
    }
  }

  const unsubscribe = observeStore(store, selectPendingMutations, replayNextMutation);
  replayNextMutation();

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(delayTimerId);
  };
}
