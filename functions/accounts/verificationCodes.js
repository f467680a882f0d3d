import { randomInt, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { getRecordPath } from '../../core/account/documentPaths.js';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_INTERVAL_SECONDS,
  isVerificationCode,
} from '../../core/account/verificationCode.js';
import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { consumeDailyQuota, requireArgument } from '../callables/guards.js';
import { buildCodeMail } from './codeMail.js';

const MAX_CODE_ATTEMPTS = 5;
const BLOCK_DURATION_MS = 60 * MINUTE_MS;
const DAILY_CODE_LIMIT = 20;
const HASH_LENGTH_BYTES = 32;

const INITIAL_STATE = { activeCode: null, failedAttemptCount: 0, blockedUntil: 0, resendAt: 0 };

function hashCode(code, salt) {
  return promisify(scrypt)(code, salt, HASH_LENGTH_BYTES);
}

function getStateReference(firestore, userId) {
  return firestore.doc(getRecordPath(userId, 'codes', 'current'));
}

function readState(snapshot) {
  return { ...INITIAL_STATE, ...snapshot.data() };
}

function createBlockedError(remainingMs) {
  return new AppError('codeBlocked', `verification is blocked for ${remainingMs} ms`, {
    count: Math.ceil(remainingMs / MINUTE_MS),
  });
}

function requireSendAllowed({ blockedUntil, resendAt }, nowMs) {
  if (blockedUntil > nowMs) {
    throw createBlockedError(blockedUntil - nowMs);
  }
  if (resendAt > nowMs) {
    throw new AppError('codeResendThrottled', `resendAt is ${resendAt - nowMs} ms away`, {
      retryAfterSeconds: Math.ceil((resendAt - nowMs) / 1000),
    });
  }
}

/** Mails a code that is valid only for `purpose`. It replaces the last code and keeps the attempts. */
export async function sendCode(context, { userId, email, purpose, language }) {
  const { firestore, clock, mailer } = context;
  if (!mailer) {
    throw new AppError('serviceUnavailable', 'SMTP_HOST or MAIL_FROM is not set');
  }
  const reference = getStateReference(firestore, userId);
  const nowMs = clock.now();
  // Checked before the transaction too, so that a throttled request consumes no quota.
  requireSendAllowed(readState(await reference.get()), nowMs);
  await consumeDailyQuota(context, { userId, quotaName: 'codes', dailyLimit: DAILY_CODE_LIMIT });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomUUID();
  const hash = (await hashCode(code, salt)).toString('hex');
  await firestore.runTransaction(async (transaction) => {
    const state = readState(await transaction.get(reference));
    requireSendAllowed(state, nowMs);
    transaction.set(reference, {
      ...state,
      activeCode: { hash, salt, purpose, expiresAt: nowMs + CODE_LIFETIME_MINUTES * MINUTE_MS },
      resendAt: nowMs + CODE_RESEND_INTERVAL_SECONDS * 1000,
    });
  });

  try {
    await mailer.sendMail({ to: email, ...buildCodeMail({ code, purpose, language }) });
  } catch (error) {
    // The code stays valid, because a message that timed out may still be delivered.
    await reference.update({ resendAt: 0 });
    throw error;
  }
}

/** Returns `{ nextState, error }` for one attempt. `error` is null for the correct code. */
async function evaluateAttempt(state, { code, purpose, nowMs }) {
  const { activeCode, blockedUntil } = state;
  if (blockedUntil > nowMs) {
    return { nextState: state, error: createBlockedError(blockedUntil - nowMs) };
  }
  if (activeCode?.purpose !== purpose || activeCode.expiresAt <= nowMs) {
    const error = new AppError('codeExpired', `there is no active code for purpose ${purpose}`);
    return { nextState: state, error };
  }
  if (timingSafeEqual(await hashCode(code, activeCode.salt), Buffer.from(activeCode.hash, 'hex'))) {
    return { nextState: INITIAL_STATE, error: null };
  }

  const failedAttemptCount = state.failedAttemptCount + 1;
  if (failedAttemptCount >= MAX_CODE_ATTEMPTS) {
    return {
      nextState: { ...INITIAL_STATE, blockedUntil: nowMs + BLOCK_DURATION_MS },
      error: createBlockedError(BLOCK_DURATION_MS),
    };
  }
  return {
    nextState: { ...state, failedAttemptCount },
    error: new AppError('codeIncorrect', 'code does not match the active code', {
      count: MAX_CODE_ATTEMPTS - failedAttemptCount,
    }),
  };
}

/** Resolves if `code` is the active code for `purpose`, and invalidates it. */
export async function consumeCode({ firestore, clock }, { userId, code, purpose }) {
  requireArgument(isVerificationCode(code), `code must be a string of ${CODE_LENGTH} digits`);
  const reference = getStateReference(firestore, userId);

  // Throwing inside the transaction would roll back the attempt count.
  const { error } = await firestore.runTransaction(async (transaction) => {
    const state = readState(await transaction.get(reference));
    const result = await evaluateAttempt(state, { code, purpose, nowMs: clock.now() });
    transaction.set(reference, result.nextState);
    return result;
  });
  if (error) {
    throw error;
  }
}
