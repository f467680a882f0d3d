import { createHash } from 'node:crypto';

const MAX_PURCHASE_TOKEN_LENGTH = 2000;

export function isPurchaseToken(value) {
  return typeof value === 'string' && value !== '' && value.length <= MAX_PURCHASE_TOKEN_LENGTH;
}

export function getPurchaseCollection(firestore) {
  return firestore.collection('purchases');
}

/** A purchase has exactly one document, so it cannot belong to two accounts. */
export function getPurchaseReference(firestore, { appStore, purchaseToken }) {
  const tokenHash = createHash('sha256').update(purchaseToken).digest('hex');
  return getPurchaseCollection(firestore).doc(`${appStore}-${tokenHash}`);
}

export function queryUserPurchases(firestore, userId) {
  return getPurchaseCollection(firestore).where('userId', '==', userId);
}
