import { createAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { mergeChanges } from '../../core/sync/records.js';
import { mutationCommitted } from './mutationsSlice.js';
import { sessionEnded } from './sessionSlice.js';

/** The last known server state of the user's documents. Collections are keyed by record id. */
export const EMPTY_REPLICA = {
  account: null,
  settings: { ...DEFAULT_SETTINGS, updatedAt: 0 },
  items: {},
  sales: {},
  importBatches: {},
  priceAlerts: {},
  attachments: {},
  notifications: {},
  snapshots: {},
  /** The server time of the last completed sync, or null before the first. */
  lastSyncedAt: null,
  /** Server time minus device time. */
  serverOffsetMs: 0,
};

/** `changes` are merged by id and version; each entry of `replacements` overwrites its key. */
export const replicaUpdated = createAction('replica/updated');

// A plain reducer: Immer would traverse every item to freeze it.
export function replicaReducer(state = EMPTY_REPLICA, { type, payload }) {
  switch (type) {
    case replicaUpdated.type:
      return mergeChanges({ ...state, ...payload.replacements }, payload.changes ?? {});
    case mutationCommitted.type:
      return mergeChanges(state, payload.changes);
    case sessionEnded.type:
      return EMPTY_REPLICA;
    default:
      return state;
  }
}

export const selectReplica = (state) => state.replica;
export const selectAccount = (state) => state.replica.account;

/** False until the first sync on this device completes. Until then no total may show as 0. */
export const selectIsPortfolioLoaded = (state) => state.replica.lastSyncedAt !== null;

/** The replica holds only the latest snapshot. */
export const selectLatestSnapshot = (state) => Object.values(state.replica.snapshots)[0] ?? null;
