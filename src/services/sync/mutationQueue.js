import { AppError } from '../../../core/errors/appError.js';
import { applyMutation } from '../../../core/sync/applyMutation.js';
import { isBulkMutation } from '../../../core/sync/bulkChunks.js';
import { calculateUpdatedAt } from '../../../core/sync/mutationTime.js';
import { getBaseFields } from '../../../core/sync/rebaseEdit.js';
import {
  mutationCommitted,
  mutationQueued,
  mutationRejected,
  mutationRemoved,
  mutationUpdated,
  mutationsLoaded,
  selectSyncStatus,
} from '../../store/mutationsSlice.js';
import { selectRecords } from '../../store/portfolioSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { createSerialQueue } from '../async/serialQueue.js';
import {
  MUTATION_SCHEMA_VERSION,
  deleteStoredMutation,
  loadStoredMutations,
  saveNewMutation,
  updateStoredMutation,
} from './mutationStorage.js';
import { getServerTimeMs } from './serverTime.js';

function rethrowAsStorageError(error) {
  throw new AppError('storageFailed', `writing the mutation queue failed: ${error.message}`);
}

/**
 * The durable queue. A mutation is 'pending', then 'rejected' or 'committed'. A committed one stays
 * stored with its changes until the replica file holds them too.
 */
export function createMutationQueue(services) {
  const { store } = services;
  const runSerially = createSerialQueue();
  // In performance.now() time, so these are not stored: a restart ends every undo period.
  const undoDeadlinesById = new Map();
  const sentMutationIds = new Set();
  let lastSequence = 0;

  function dispatchForUser(userId, action) {
    if (selectUserId(store.getState()) === userId) {
      store.dispatch(action);
    }
  }

  /** Returns a pending mutation for the end of the queue. Throws if the current view rejects it. */
  function buildMutation({ id, userId, type, payload }) {
    if (!userId || userId !== selectUserId(store.getState())) {
      throw new AppError('signedOut', `the session ended before the ${type} mutation was stored`);
    }
    const records = selectRecords(store.getState());
    const isSentAtOnce = selectSyncStatus(store.getState()) === 'synced';
    lastSequence += 1;
    const mutation = {
      schemaVersion: MUTATION_SCHEMA_VERSION,
      id,
      userId,
      sequence: lastSequence,
      status: 'pending',
      type,
      payload,
      baseFields: isSentAtOnce ? null : getBaseFields(records, { type, payload }),
      itemName: records.items[payload.itemId]?.name ?? payload.fields?.name ?? null,
      updatedAt: calculateUpdatedAt(records, { type, payload }, getServerTimeMs(services)),
    };
    // Only the server rejects a bulk mutation.
    const { rejectionCode } = isBulkMutation(mutation) ? {} : applyMutation(records, mutation);
    if (rejectionCode) {
      throw new AppError(rejectionCode, `${type} mutation was rejected with ${rejectionCode}`);
    }
    return mutation;
  }

  async function storeAndDispatch(mutation, createAction) {
    await updateStoredMutation(services, mutation).catch(rethrowAsStorageError);
    dispatchForUser(mutation.userId, createAction(mutation));
  }

  /** Loads the user's queue into the store and returns the committed mutations. */
  async function loadMutations(userId) {
    const mutations = await loadStoredMutations(services, userId);
    const filterByStatus = (status) => mutations.filter((mutation) => mutation.status === status);
    lastSequence = Math.max(lastSequence, mutations.at(-1)?.sequence ?? 0);
    dispatchForUser(
      userId,
      mutationsLoaded({
        pendingMutations: filterByStatus('pending'),
        rejectedMutations: filterByStatus('rejected'),
      }),
    );
    return filterByStatus('committed');
  }

  return {
    loadMutations: (userId) => runSerially(() => loadMutations(userId)),

    /**
     * Resolves to the mutation once it is on disk. Rejects if the current view rejects it.
     * Replay waits for `replayDelayMs`, during which `removeMutation` undoes the mutation.
     */
    enqueueMutation(type, payload, { replayDelayMs = 0 } = {}) {
      const userId = selectUserId(store.getState());
      return runSerially(async () => {
        const mutation = buildMutation({ id: services.createId(), userId, type, payload });
        await saveNewMutation(services, mutation).catch(rethrowAsStorageError);
        undoDeadlinesById.set(mutation.id, performance.now() + replayDelayMs);
        dispatchForUser(userId, mutationQueued(mutation));
        return mutation;
      });
    },

    /** Queues a rejected mutation again, as an edit made now. */
    retryMutation: (mutation) =>
      runSerially(() => storeAndDispatch(buildMutation(mutation), mutationQueued)),

    /** Undoes a pending mutation, or discards a rejected one. */
    async removeMutation(mutation) {
      if (sentMutationIds.has(mutation.id)) {
        throw new AppError('undoExpired', `mutation ${mutation.id} was already sent`);
      }
      dispatchForUser(mutation.userId, mutationRemoved(mutation));
      await runSerially(() => deleteStoredMutation(services, mutation)).catch(
        rethrowAsStorageError,
      );
    },

    // Replay calls the following.

    getRemainingDelayMs: ({ id }) => (undoDeadlinesById.get(id) ?? 0) - performance.now(),

    markAsSent: ({ id }) => sentMutationIds.add(id),

    updateMutation: (mutation) => runSerially(() => storeAndDispatch(mutation, mutationUpdated)),

    markAsCommitted: (mutation, changes) =>
      runSerially(() =>
        storeAndDispatch({ ...mutation, status: 'committed', changes }, mutationCommitted),
      ),

    markAsRejected: (mutation, rejectionCode) =>
      runSerially(() => {
        sentMutationIds.delete(mutation.id);
        return storeAndDispatch(
          { ...mutation, status: 'rejected', rejectionCode },
          mutationRejected,
        );
      }),
  };
}
