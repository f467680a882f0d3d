import { AppError } from '../../../core/errors/appError.js';

const ERROR_CODES_BY_FIREBASE_CODE = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-token-expired': 'sessionRevoked',
  'auth/invalid-user-token': 'sessionRevoked',
  'auth/invalid-refresh-token': 'sessionRevoked',
  'auth/user-disabled': 'sessionRevoked',
  'auth/network-request-failed': 'networkUnavailable',
  'functions/unauthenticated': 'sessionRevoked',
  // The Functions SDK reports a request that got no response as `internal`.
  'functions/internal': 'networkUnavailable',
  'functions/deadline-exceeded': 'networkUnavailable',
  unavailable: 'networkUnavailable',
  'deadline-exceeded': 'networkUnavailable',
  'permission-denied': 'permissionDenied',
};

export function convertFirebaseError(error) {
  if (error instanceof AppError) {
    return error;
  }
  if (error.details?.code) {
    return new AppError(error.details.code, error.message, error.details.details);
  }
  return new AppError(ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'unknown', error.message);
}

/** For `promise.catch`. */
export function rethrowAsAppError(error) {
  throw convertFirebaseError(error);
}
