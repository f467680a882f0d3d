import { HttpsError, onCall } from 'firebase-functions/https';
import { AppError } from '../../core/errors/appError.js';
import { requireAuthUser, requireValidSession } from '../sessions/sessionStatus.js';
import { requireEntitlement } from './guards.js';

const HTTPS_STATUS_BY_ERROR_CODE = {
  signedOut: 'unauthenticated',
  accountDeleted: 'unauthenticated',
  sessionRevoked: 'unauthenticated',
  secondFactorRequired: 'unauthenticated',
  premiumRequired: 'permission-denied',
  invalidArgument: 'invalid-argument',
  notFound: 'not-found',
  quotaExceeded: 'resource-exhausted',
  serviceUnavailable: 'unavailable',
};

/**
 * Defines a callable behind the session guard and, if `options.feature` is set, the plan guard.
 * `handler(context, { userId, account, token, data })` may throw an AppError, whose code and details
 * reach the client. The other `options` go to `onCall`.
 */
export function defineCallable(context, handler, { feature, ...options } = {}) {
  return defineAuthenticatedCallable(options, async (request) => {
    const account = await requireValidSession(context, request.token);
    if (feature) {
      requireEntitlement(context, account, feature);
    }
    return handler(context, { ...request, account });
  });
}

/** Defines a callable that runs before the session is complete. The handler gets `authUser`. */
export function defineSignInCallable(context, handler, options = {}) {
  return defineAuthenticatedCallable(options, async (request) => {
    const authUser = await requireAuthUser(context, request.token);
    return handler(context, { ...request, authUser });
  });
}

export function convertToHttpsError({ code, message, details }) {
  const status = HTTPS_STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition';
  return new HttpsError(status, message, { code, details });
}

function defineAuthenticatedCallable(options, handleRequest) {
  return onCall(options, async ({ auth, data }) => {
    try {
      if (!auth) {
        throw new AppError('signedOut', 'the request has no ID token');
      }
      return await handleRequest({ userId: auth.uid, token: auth.token, data: data ?? {} });
    } catch (error) {
      throw error instanceof AppError ? convertToHttpsError(error) : error;
    }
  });
}
