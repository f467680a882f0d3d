import { createHash, timingSafeEqual } from 'node:crypto';
import { isPurchaseToken } from './purchaseRecords.js';
import { listConfiguredAppStores, syncPurchase } from './syncPurchase.js';

/**
 * Handles `POST ?appStore=…&secret=…` and resolves to the HTTP status. The body only names the
 * purchase to query, so a forged, repeated or reordered notification cannot change a plan.
 */
export async function handleStoreNotification(context, { query: { appStore, secret }, body }) {
  if (!isExpectedSecret(secret, context.storeNotificationSecret)) {
    return 403;
  }
  if (!listConfiguredAppStores(context).includes(appStore)) {
    return 404;
  }

  let purchaseToken;
  try {
    purchaseToken = context.purchaseVerifiers[appStore].parseNotification(body);
  } catch {
    return 400;
  }
  if (!isPurchaseToken(purchaseToken)) {
    return 200;
  }

  try {
    await syncPurchase(context, { appStore, purchaseToken });
    return 200;
  } catch (error) {
    context.reportBillingError(error);
    // Both stores send the notification again after an error status.
    return 503;
  }
}

function isExpectedSecret(secret, expectedSecret) {
  const hashText = (text) => createHash('sha256').update(text).digest();
  return (
    Boolean(expectedSecret) &&
    typeof secret === 'string' &&
    timingSafeEqual(hashText(secret), hashText(expectedSecret))
  );
}
