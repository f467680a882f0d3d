import { AppError } from '../../../core/errors/appError.js';
import { applyMutation } from '../../../core/sync/applyMutation.js';
import {
  mutationCommitted,
  mutationQueued,
  mutationRejected,
  mutationRemoved,
  mutationsLoaded,
} from '../../store/mutationsSlice.js';
import { selectRecords } from '../../store/portfolioSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { createSerialQueue } from '../async/serialQueue.js';
import {
  deleteStoredMutation,
  loadStoredMutations,
  saveNewMutation,
  updateStoredMutation,
} from './mutationStorage.js';
import { getServerTimeMs } from './serverTime.js';

const MUTATION_SCHEMA_VERSION = 1;

/**
 * The durable queue. A mutation is 'pending', then 'rejected' or 'committed'. A committed one stays
 * stored with its changes until the replica file holds them too.
 */
export function createMutationQueue(services) {
  const { store } = services;
  const runSerially = createSerialQueue();
  let lastSequence = 0;

  function dispatchForUser(userId, action) {
    if (selectUserId(store.getState()) === userId) {
      store.dispatch(action);
    }
  }

  function buildMutation(type, payload) {
    const { items, settings } = selectRecords(store.getState());
    const target = type === 'updateSettings' ? settings : items[payload.itemId];
    lastSequence += 1;
    return {
      schemaVersion: MUTATION_SCHEMA_VERSION,
      id: services.createId(),
      userId: selectUserId(store.getState()),
      sequence: lastSequence,
      status: 'pending',
      type,
      payload,
      // An edit always supersedes the version that the user was looking at.
      updatedAt: Math.max(getServerTimeMs(services), (target?.updatedAt ?? 0) + 1),
    };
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

  /**
   * Resolves to the mutation once it is on disk. Rejects if it is invalid against the current view.
   * Replay waits for `replayDelayMs`, during which `removeMutation` undoes the mutation.
   */
  async function enqueueMutation(type, payload, { replayDelayMs = 0 } = {}) {
    const mutation = buildMutation(type, payload);
    const { rejectionCode } = applyMutation(selectRecords(store.getState()), mutation);
    if (rejectionCode) {
      throw new AppError(rejectionCode, `${type} mutation was rejected with ${rejectionCode}`);
    }
    await saveNewMutation(services, mutation).catch((error) => {
      throw new AppError('storageFailed', `storing the ${type} mutation failed: ${error.message}`);
    });
    const queuedMutation = { ...mutation, replayDelayMs, queuedAtMs: performance.now() };
    dispatchForUser(mutation.userId, mutationQueued(queuedMutation));
    return mutation;
  }

  async function settleMutation(mutation, { changes, rejectionCode }) {
    const settledMutation = rejectionCode
      ? { ...mutation, status: 'rejected', rejectionCode }
      : { ...mutation, status: 'committed', changes };
    await updateStoredMutation(services, settledMutation);
    const createAction = rejectionCode ? mutationRejected : mutationCommitted;
    dispatchForUser(mutation.userId, createAction(settledMutation));
  }

  async function removeMutation(mutation) {
    dispatchForUser(mutation.userId, mutationRemoved(mutation));
    await deleteStoredMutation(services, mutation);
  }

  return {
    loadMutations: (userId) => runSerially(() => loadMutations(userId)),
    enqueueMutation: (...parameters) => runSerially(() => enqueueMutation(...parameters)),
    settleMutation,
    removeMutation,
  };
}
