import { queryUserPurchases } from './purchaseRecords.js';

/** Deletes the purchase documents of `userId`, after which another account can restore them. */
export async function releasePurchases({ firestore }, userId) {
  const { docs } = await queryUserPurchases(firestore, userId).get();
  await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
}
