import { AppError } from '../../core/errors/appError.js';
import { savePurchase } from './savePurchase.js';

export function listConfiguredAppStores({ purchaseVerifiers }) {
  return Object.keys(purchaseVerifiers).filter((appStore) => purchaseVerifiers[appStore]);
}

/**
 * Queries the app store for `purchaseToken` and applies the response to the owner's plan. A purchase
 * without an owner goes to `claimantId`, if given. Resolves to `{ ownerId, state }`, or to null if
 * the store does not know the token.
 */
export async function syncPurchase(context, { appStore, purchaseToken, claimantId }) {
  const { firestore, clock, purchaseVerifiers, reportBillingError } = context;
  const verifier = purchaseVerifiers[appStore];
  if (!verifier) {
    throw new AppError('serviceUnavailable', `appStore ${appStore} is not configured`);
  }
  const verifiedAt = clock.now();
  const subscription = await verifier.fetchSubscription(purchaseToken);
  if (!subscription) {
    return null;
  }
  const ownerId = await savePurchase(firestore, { appStore, subscription, verifiedAt, claimantId });
  if (ownerId && subscription.needsAcknowledgement) {
    // Premium is already granted, and the purchase's `nextCheckAt` schedules another attempt.
    await verifier.acknowledgePurchase(subscription).catch(reportBillingError);
  }
  return { ownerId, state: subscription.state };
}
