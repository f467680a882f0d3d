import { getAccountPath } from '../../core/account/documentPaths.js';

/** Signs out every device, the caller's included. */
export async function revokeSessions({ firestore, auth, clock }, { userId }) {
  await auth.revokeRefreshTokens(userId);
  await firestore.doc(getAccountPath(userId)).update({ sessionsValidAfter: clock.now() });
}
