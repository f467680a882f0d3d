import { hasEntitlement } from '../../core/plan/plan.js';
import { createSelector } from './createSelector.js';
import { selectPlan } from './planSelectors.js';

function listNewestFirst(recordsById) {
  return Object.values(recordsById).sort((left, right) => right.createdAt - left.createdAt);
}

export const selectPriceAlerts = createSelector(
  [(state) => state.replica.priceAlerts],
  listNewestFirst,
);

/** Counts the armed alerts. Without the entitlement they are paused, so none is active. */
export function selectActiveAlertCount(state) {
  return hasEntitlement(selectPlan(state), 'priceAlerts')
    ? selectPriceAlerts(state).filter((alert) => alert.state === 'armed').length
    : 0;
}

export const selectNotifications = createSelector(
  [(state) => state.replica.notifications],
  listNewestFirst,
);

export function selectNewestUnreadNotification(state) {
  return selectNotifications(state).find((notification) => notification.readAt === null) ?? null;
}
