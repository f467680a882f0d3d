import { shallowEqual } from 'react-redux';
import { getPlanStatus } from '../../core/plan/planStatus.js';
import { createSelector } from './createSelector.js';
import { selectIsForeground, selectIsOnline, selectNowMs } from './deviceSlice.js';
import { selectAccount } from './replicaSlice.js';

/** The result of getPlanStatus, or null until the account is loaded. */
export const selectPlanStatus = createSelector(
  [selectAccount, selectNowMs],
  (account, nowMs) => (account ? getPlanStatus(account, nowMs) : null),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectSubscription = (state) => selectAccount(state)?.subscription ?? null;

/** Becomes true at launch, on return to the foreground and when the connection returns. */
export const selectCanCallBilling = (state) =>
  selectIsOnline(state) && selectIsForeground(state) && Boolean(selectAccount(state));
