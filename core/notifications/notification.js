import { LINKS, getAlertLink, getItemLink } from '../links/links.js';

/** The app creates this notification channel and the server sends to it. */
export const ANDROID_CHANNEL_ID = 'alerts';

const MAX_NAMED_ITEM_COUNT = 3;

/**
 * Builds a notification record that is due at once. It stores facts, not text, so it can be shown in
 * any language. `content` is `{ kind, details }`, and never holds a portfolio amount.
 * `deliverAt` is the time of the next delivery attempt, or null when none remains.
 */
export function createNotification({ id, userId, content, createdAt }) {
  return {
    ...content,
    id,
    userId,
    createdAt,
    readAt: null,
    deliverAt: createdAt,
    isDeferred: false,
    attemptCount: 0,
  };
}

export function buildAlertContent({ id: alertId, metal, direction, unit, threshold }, price) {
  return { kind: 'priceAlert', details: { alertId, metal, direction, unit, threshold, price } };
}

export function buildProfitContent(items) {
  const namedItems = items.slice(0, MAX_NAMED_ITEM_COUNT).map(({ id, name }) => ({ id, name }));
  return { kind: 'profit', details: { itemCount: items.length, namedItems } };
}

export function buildTrialContent({ trialEndsAt }) {
  return { kind: 'trialEnding', details: { trialEndsAt } };
}

export function getNotificationLink({ kind, details }) {
  if (kind === 'priceAlert') {
    return getAlertLink(details.alertId);
  }
  if (kind === 'profit') {
    return details.itemCount === 1 ? getItemLink(details.namedItems[0].id) : LINKS.items;
  }
  return LINKS.subscription;
}
