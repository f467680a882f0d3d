import { selectLanguage } from '../../store/preferencesSlice.js';
import { selectAccount } from '../../store/replicaSlice.js';
import { sessionCheckResumed, sessionCheckSuspended } from '../../store/sessionSlice.js';
import { endSession } from './session.js';

const DELETION_TIMEOUT_MS = 120_000;

/**
 * Runs a task that invalidates this device's own token. The server then denies the sync listeners,
 * and an unsuspended confirmSession would sign the user out before the task had finished.
 */
async function runWithCheckSuspended({ store }, task) {
  store.dispatch(sessionCheckSuspended());
  try {
    await task();
  } finally {
    store.dispatch(sessionCheckResumed());
  }
}

export function sendTwoFactorChangeCode({ store, backend }, isEnabled) {
  const language = selectLanguage(store.getState());
  return backend.callFunction('sendTwoFactorChangeCode', { isEnabled, language });
}

export function enableTwoFactor(services, code) {
  const { backend } = services;
  return runWithCheckSuspended(services, async () => {
    const { customToken } = await backend.callFunction('enableTwoFactor', { code });
    await backend.auth.signInWithToken(customToken);
  });
}

export function disableTwoFactor({ backend }, code) {
  return backend.callFunction('disableTwoFactor', { code });
}

/**
 * Resolves to `{ isCodeRequired }`. The new session has no second factor, so with two-step
 * verification on, session checks stay suspended until verifySignInCode or endSession.
 */
export async function changePassword({ store, backend }, passwords) {
  const isCodeRequired = selectAccount(store.getState())?.twoFactorEnabled === true;
  store.dispatch(sessionCheckSuspended());
  try {
    await backend.auth.changePassword(passwords);
  } catch (error) {
    store.dispatch(sessionCheckResumed());
    throw error;
  }
  // This makes the server reject other devices' ID tokens now. If it fails, the next check does so.
  await backend.callFunction('ensureAccount').catch(() => {});
  if (!isCodeRequired) {
    store.dispatch(sessionCheckResumed());
  }
  return { isCodeRequired };
}

export function signOutEverywhere(services) {
  return runWithCheckSuspended(services, async () => {
    await services.backend.callFunction('revokeSessions');
    await endSession(services, 'signedOutEverywhere');
  });
}

export async function deleteAccount(services, password) {
  const { backend } = services;
  const passwordToken = await backend.auth.confirmPassword(password);
  await runWithCheckSuspended(services, async () => {
    const options = { timeoutMs: DELETION_TIMEOUT_MS };
    await backend.callFunction('deleteAccount', { passwordToken }, options);
    await endSession(services, 'accountDeleted');
  });
}
