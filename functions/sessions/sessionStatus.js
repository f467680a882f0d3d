import { getAccountPath } from '../../core/account/documentPaths.js';
import { AppError } from '../../core/errors/appError.js';

/**
 * Returns 'valid', 'accountDeleted', 'sessionRevoked' or 'secondFactorRequired' for a decoded ID
 * token. firestore.rules applies the same conditions.
 */
export function getSessionStatus(account, token) {
  if (!account || account.deletionRequestedAt !== null) {
    return 'accountDeleted';
  }
  if (token.auth_time * 1000 < account.sessionsValidAfter) {
    return 'sessionRevoked';
  }
  if (account.twoFactorEnabled && token.secondFactorVerified !== true) {
    return 'secondFactorRequired';
  }
  return 'valid';
}

async function requireSessionStatus({ firestore }, token, acceptedStatuses) {
  const account = (await firestore.doc(getAccountPath(token.uid)).get()).data();
  const sessionStatus = getSessionStatus(account, token);
  if (!acceptedStatuses.includes(sessionStatus)) {
    throw new AppError(sessionStatus, `session status is ${sessionStatus}`);
  }
  return account;
}

/** The session guard. Returns the caller's account, or throws the session status as the code. */
export function requireValidSession(context, token) {
  return requireSessionStatus(context, token, ['valid']);
}

/** The session guard without the second factor. A revoked session cannot renew itself with a code. */
export function requireFirstFactor(context, token) {
  return requireSessionStatus(context, token, ['valid', 'secondFactorRequired']);
}

/** A deleted user's ID token stays valid for up to an hour, so this asks Firebase Auth. */
export async function requireAuthUser({ auth }, token) {
  try {
    return await auth.getUser(token.uid);
  } catch (error) {
    if (error.code === 'auth/user-not-found') {
      throw new AppError('accountDeleted', 'the Auth user of the ID token does not exist');
    }
    throw error;
  }
}
