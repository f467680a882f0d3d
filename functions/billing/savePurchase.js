import { getAccountPath } from '../../core/account/documentPaths.js';
import {
  buildSubscriptionFields,
  calculateNextCheckAt,
  calculatePremiumEndsAt,
} from '../../core/plan/subscription.js';
import { getPurchaseReference, queryUserPurchases } from './purchaseRecords.js';

/**
 * Stores `subscription`, as the app store reported it at `verifiedAt`, and updates its owner's plan
 * in the same transaction. Resolves to the owner's user id, or null if it has no owner.
 */
export function savePurchase(firestore, { appStore, subscription, verifiedAt, claimantId }) {
  const { purchaseToken, replacedPurchaseToken, accountToken } = subscription;
  const reference = getPurchaseReference(firestore, { appStore, purchaseToken });

  return firestore.runTransaction(async (transaction) => {
    const reader = createReader(firestore, transaction);
    const storedPurchase = await reader.readPurchase(appStore, purchaseToken);
    if (storedPurchase?.verifiedAt > verifiedAt) {
      return storedPurchase.userId;
    }
    const replacedPurchase = await reader.readPurchase(appStore, replacedPurchaseToken);
    const previousOwnerIds = await reader.filterExistingUserIds([
      storedPurchase?.userId,
      replacedPurchase?.userId,
    ]);
    // The account that paid comes first: Apple reuses a purchase token when an Apple Account
    // subscribes again, possibly for another user.
    const [userId] = [
      ...(await reader.findUserIdsByAccountToken(accountToken)),
      ...previousOwnerIds,
      ...(await reader.filterExistingUserIds([claimantId])),
    ];
    if (!userId) {
      transaction.delete(reference);
      return null;
    }

    const purchase = buildPurchase(subscription, {
      id: reference.id,
      userId,
      appStore,
      verifiedAt,
    });
    const isReplacing = Boolean(replacedPurchase) && purchase.premiumEndsAt !== null;
    const outdatedIds = isReplacing ? [purchase.id, replacedPurchase.id] : [purchase.id];
    const affectedUserIds = [...new Set([userId, ...previousOwnerIds])];
    const storedPurchases = await reader.listPurchases(affectedUserIds);
    const purchases = [purchase, ...storedPurchases.filter(({ id }) => !outdatedIds.includes(id))];

    transaction.set(reference, purchase);
    if (isReplacing) {
      transaction.delete(getPurchaseReference(firestore, replacedPurchase));
    }
    for (const affectedUserId of affectedUserIds) {
      transaction.update(
        firestore.doc(getAccountPath(affectedUserId)),
        buildSubscriptionFields(purchases.filter((entry) => entry.userId === affectedUserId)),
      );
    }
    return userId;
  });
}

function buildPurchase(subscription, { id, userId, appStore, verifiedAt }) {
  const { purchaseToken, productId, state, expiresAt, isAutoRenewing } = subscription;
  return {
    id,
    userId,
    appStore,
    purchaseToken,
    productId,
    state,
    expiresAt,
    isAutoRenewing,
    premiumEndsAt: calculatePremiumEndsAt(subscription, verifiedAt),
    verifiedAt,
    nextCheckAt: calculateNextCheckAt(subscription, verifiedAt),
  };
}

/** The transaction's reads. An account that is being deleted counts as missing. */
function createReader(firestore, transaction) {
  function listExistingIds(accountSnapshots) {
    return accountSnapshots
      .filter((snapshot) => snapshot.data()?.deletionRequestedAt === null)
      .map((snapshot) => snapshot.id);
  }

  function readAll(referencesOrQueries) {
    return Promise.all(referencesOrQueries.map((target) => transaction.get(target)));
  }

  return {
    async readPurchase(appStore, purchaseToken) {
      if (!purchaseToken) {
        return undefined;
      }
      const reference = getPurchaseReference(firestore, { appStore, purchaseToken });
      return (await transaction.get(reference)).data();
    },

    async listPurchases(userIds) {
      const results = await readAll(userIds.map((id) => queryUserPurchases(firestore, id)));
      return results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()));
    },

    async filterExistingUserIds(userIds) {
      const references = userIds.filter(Boolean).map((id) => firestore.doc(getAccountPath(id)));
      return listExistingIds(await readAll(references));
    },

    async findUserIdsByAccountToken(accountToken) {
      if (!accountToken) {
        return [];
      }
      const query = firestore.collection('users').where('billingAccountToken', '==', accountToken);
      return listExistingIds((await transaction.get(query)).docs);
    },
  };
}
