import { createAction } from '@reduxjs/toolkit';

const INITIAL_STATE = {
  quotes: {},
  /** Set by a price feed whose prices are not real, so that screens label them. */
  isSimulated: false,
  historyBuckets: {},
  hasRefreshFailed: false,
};

export const pricesUpdated = createAction('prices/updated');

// A plain reducer: Immer would traverse decades of history to freeze it.
export function pricesReducer(state = INITIAL_STATE, action) {
  return pricesUpdated.match(action) ? { ...state, ...action.payload } : state;
}
