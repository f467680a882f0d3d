import { getAccountPath } from '../../core/account/documentPaths.js';
import { requireArgument } from '../callables/guards.js';
import { requireFirstFactor } from '../sessions/sessionStatus.js';
import { consumeCode, sendCode } from './verificationCodes.js';

// The claim belongs to this token's session. setCustomUserClaims would give it to every session.
function createVerifiedToken({ auth }, userId) {
  return auth.createCustomToken(userId, { secondFactorVerified: true });
}

async function requireTwoFactorAccount(context, token) {
  const account = await requireFirstFactor(context, token);
  requireArgument(account.twoFactorEnabled, 'twoFactorEnabled is false for the account');
  return account;
}

function getChangePurpose(isEnabled) {
  requireArgument(typeof isEnabled === 'boolean', 'isEnabled must be a boolean');
  return isEnabled ? 'enableTwoFactor' : 'disableTwoFactor';
}

// The Auth e-mail is never used, because a password-only session can change it.
function getCodeRecipient(account) {
  return account.twoFactorEmail ?? account.email;
}

export async function sendSignInCode(context, { userId, token, data: { language } }) {
  const email = getCodeRecipient(await requireTwoFactorAccount(context, token));
  await sendCode(context, { userId, email, purpose: 'signIn', language });
}

export async function verifySignInCode(context, { userId, token, data: { code } }) {
  await requireTwoFactorAccount(context, token);
  await consumeCode(context, { userId, code, purpose: 'signIn' });
  return { customToken: await createVerifiedToken(context, userId) };
}

export async function sendTwoFactorChangeCode(context, { userId, account, data }) {
  await sendCode(context, {
    userId,
    email: getCodeRecipient(account),
    purpose: getChangePurpose(data.isEnabled),
    language: data.language,
  });
}

/** Revokes every session, and returns the token with which the caller replaces its own. */
export async function enableTwoFactor(context, { userId, account, data: { code } }) {
  await consumeCode(context, { userId, code, purpose: 'enableTwoFactor' });
  // Created first, so that a server that cannot sign tokens locks nobody out.
  const customToken = await createVerifiedToken(context, userId);
  await context.firestore.doc(getAccountPath(userId)).update({
    twoFactorEnabled: true,
    twoFactorEmail: getCodeRecipient(account),
    // `auth_time` is in whole seconds, and the replacement session may start within this one.
    sessionsValidAfter: Math.floor(context.clock.now() / 1000) * 1000,
  });
  return { customToken };
}

export async function disableTwoFactor(context, { userId, data: { code } }) {
  await consumeCode(context, { userId, code, purpose: 'disableTwoFactor' });
  await context.firestore
    .doc(getAccountPath(userId))
    .update({ twoFactorEnabled: false, twoFactorEmail: null });
}
