import { createAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice.js';

const INITIAL_STATE = {
  pendingMutations: [],
  rejectedMutations: [],
  isLocalDataOpen: false,
  /** True while the listeners are up to date with the server. */
  isConnected: false,
  syncErrorCode: null,
  /** Incrementing this restarts the connection. */
  connectionNumber: 1,
};

export const mutationsLoaded = createAction('mutations/loaded');
export const mutationQueued = createAction('mutations/queued');
export const mutationUpdated = createAction('mutations/updated');
export const mutationCommitted = createAction('mutations/committed');
export const mutationRejected = createAction('mutations/rejected');
export const mutationRemoved = createAction('mutations/removed');
export const syncStateChanged = createAction('mutations/syncStateChanged');
export const syncRequested = createAction('mutations/syncRequested');

/** Returns the same array if it lacks the mutation, so that selectors do not recompute. */
function omitMutation(mutations, { id }) {
  const otherMutations = mutations.filter((mutation) => mutation.id !== id);
  return otherMutations.length === mutations.length ? mutations : otherMutations;
}

// A plain reducer: Immer would traverse every row of an import to freeze it.
export function mutationsReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case mutationsLoaded.type:
    case syncStateChanged.type:
      return { ...state, ...payload };
    case mutationQueued.type:
      return {
        ...state,
        pendingMutations: [...state.pendingMutations, payload],
        rejectedMutations: omitMutation(state.rejectedMutations, payload),
      };
    case mutationUpdated.type:
      return {
        ...state,
        pendingMutations: state.pendingMutations.map((mutation) =>
          mutation.id === payload.id ? payload : mutation,
        ),
      };
    case mutationRejected.type:
      return {
        ...state,
        pendingMutations: omitMutation(state.pendingMutations, payload),
        rejectedMutations: [...omitMutation(state.rejectedMutations, payload), payload],
      };
    case mutationCommitted.type:
    case mutationRemoved.type:
      return {
        ...state,
        pendingMutations: omitMutation(state.pendingMutations, payload),
        rejectedMutations: omitMutation(state.rejectedMutations, payload),
      };
    case syncRequested.type:
      return { ...state, connectionNumber: state.connectionNumber + 1 };
    case sessionEnded.type:
      return INITIAL_STATE;
    default:
      return state;
  }
}

export const selectPendingMutations = (state) => state.mutations.pendingMutations;
export const selectRejectedMutations = (state) => state.mutations.rejectedMutations;
export const selectIsLocalDataOpen = (state) => state.mutations.isLocalDataOpen;
export const selectSyncErrorCode = (state) => state.mutations.syncErrorCode;
export const selectConnectionNumber = (state) => state.mutations.connectionNumber;

/** Returns 'offline', 'failed', 'syncing' or 'synced'. */
export function selectSyncStatus({ device, mutations }) {
  if (!device.isOnline) {
    return 'offline';
  }
  if (mutations.syncErrorCode) {
    return 'failed';
  }
  return mutations.isConnected && mutations.pendingMutations.length === 0 ? 'synced' : 'syncing';
}
