import { getAccountPath, getCollectionPath } from '../../core/account/documentPaths.js';

/** Signs out every device, the caller's included, and stops their notifications. */
export async function revokeSessions({ firestore, auth, clock }, { userId }) {
  await firestore.recursiveDelete(firestore.collection(getCollectionPath(userId, 'devices')));
  await auth.revokeRefreshTokens(userId);
  await firestore.doc(getAccountPath(userId)).update({ sessionsValidAfter: clock.now() });
}
