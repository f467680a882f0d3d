import { createAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice.js';

const INITIAL_STATE = { pendingMutations: [], rejectedMutations: [], syncErrorCode: null };

export const mutationsLoaded = createAction('mutations/loaded');
export const mutationQueued = createAction('mutations/queued');
export const mutationCommitted = createAction('mutations/committed');
export const mutationRejected = createAction('mutations/rejected');
export const mutationRemoved = createAction('mutations/removed');
export const syncErrorChanged = createAction('mutations/syncErrorChanged');

function omitMutation(mutations, mutationId) {
  return mutations.filter((mutation) => mutation.id !== mutationId);
}

// A plain reducer: Immer would traverse every row of an import to freeze it.
export function mutationsReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case mutationsLoaded.type:
      return { ...state, ...payload };
    case mutationQueued.type:
      return { ...state, pendingMutations: [...state.pendingMutations, payload] };
    case mutationRejected.type:
      return {
        ...state,
        pendingMutations: omitMutation(state.pendingMutations, payload.id),
        rejectedMutations: [...state.rejectedMutations, payload],
      };
    case mutationCommitted.type:
    case mutationRemoved.type:
      return {
        ...state,
        pendingMutations: omitMutation(state.pendingMutations, payload.id),
        rejectedMutations: omitMutation(state.rejectedMutations, payload.id),
      };
    case syncErrorChanged.type:
      return state.syncErrorCode === payload ? state : { ...state, syncErrorCode: payload };
    case sessionEnded.type:
      return INITIAL_STATE;
    default:
      return state;
  }
}

export const selectPendingMutations = (state) => state.mutations.pendingMutations;
export const selectRejectedMutations = (state) => state.mutations.rejectedMutations;
export const selectSyncErrorCode = (state) => state.mutations.syncErrorCode;
