/*
 * A subscription is an app store's response, in terms common to both stores:
 *
 *   state           'pending', 'active', 'gracePeriod', 'onHold', 'paused', 'expired' or 'revoked'
 *   expiresAt       the end of the paid or grace period, or null if nothing was ever paid
 *   isAutoRenewing  whether the store will charge again
 */
import { DAY_MS, HOUR_MS } from '../dates/calendarDate.js';

/**
 * How long Premium continues past a renewal date without confirmation. It covers an unreachable app
 * store and an offline device. A store that reports the subscription as ended overrides it at once.
 */
export const RENEWAL_LEEWAY_MS = 14 * DAY_MS;

/** Returns when the Premium that `subscription` grants ends, or null if it never granted any. */
export function calculatePremiumEndsAt({ state, expiresAt, isAutoRenewing }, nowMs) {
  if (state === 'active') {
    return isAutoRenewing ? expiresAt + RENEWAL_LEEWAY_MS : expiresAt;
  }
  if (state === 'gracePeriod') {
    return expiresAt;
  }
  return state === 'pending' || expiresAt === null ? null : Math.min(expiresAt, nowMs);
}

/** Returns when to query the app store again, or null if the subscription has ended. */
export function calculateNextCheckAt({ state, expiresAt, needsAcknowledgement }, nowMs) {
  if (state === 'expired' || state === 'revoked') {
    return null;
  }
  if (state === 'pending' || needsAcknowledgement) {
    return nowMs + HOUR_MS;
  }
  if (state === 'active' || state === 'gracePeriod') {
    return Math.min(nowMs + DAY_MS, Math.max(nowMs, expiresAt));
  }
  return nowMs + DAY_MS;
}

/** Returns the account fields that follow from all of a user's verified `purchases`. */
export function buildSubscriptionFields(purchases) {
  const [latestPurchase] = purchases
    .filter((purchase) => purchase.premiumEndsAt !== null)
    .sort((first, second) => second.premiumEndsAt - first.premiumEndsAt);
  if (!latestPurchase) {
    return { premiumEndsAt: null, isAutoRenewing: false, subscription: null };
  }
  const { appStore, productId, state, expiresAt, premiumEndsAt, isAutoRenewing } = latestPurchase;
  return {
    premiumEndsAt,
    isAutoRenewing: isAutoRenewing && state === 'active',
    subscription: { appStore, productId, state, expiresAt },
  };
}
