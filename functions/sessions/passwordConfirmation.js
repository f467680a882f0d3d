import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { requireArgument } from '../callables/guards.js';

const MAX_CONFIRMATION_AGE_MS = 5 * MINUTE_MS;

/** Requires `passwordToken` to be the ID token of a recent password sign-in by `userId`. */
export async function requirePasswordConfirmation({ auth, clock }, { userId, passwordToken }) {
  requireArgument(typeof passwordToken === 'string', 'passwordToken must be a string');
  const token = await auth.verifyIdToken(passwordToken).catch(() => null);
  const isConfirmed =
    token?.uid === userId &&
    token.firebase.sign_in_provider === 'password' &&
    clock.now() - token.auth_time * 1000 <= MAX_CONFIRMATION_AGE_MS;
  if (!isConfirmed) {
    throw new AppError('wrongPassword', 'passwordToken is not from a recent password sign-in');
  }
}
