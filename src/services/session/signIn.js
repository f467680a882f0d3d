import { selectLanguage } from '../../store/preferencesSlice.js';
import {
  selectSession,
  sessionCheckResumed,
  signInCodeRequired,
} from '../../store/sessionSlice.js';
import { requireValidSession, startSession } from './session.js';

/** The sync connection creates the account document, and retries until it succeeds. */
export async function signUp(services, credentials) {
  await startSession(services, await services.backend.auth.signUp(credentials));
}

export async function signIn(services, credentials) {
  const { store, backend } = services;
  const identity = await backend.auth.signIn(credentials);
  try {
    await requireValidSession(services);
  } catch (error) {
    if (error.code === 'secondFactorRequired') {
      store.dispatch(signInCodeRequired(identity));
      return;
    }
    await backend.auth.signOut();
    throw error;
  }
  await startSession(services, identity);
}

export function sendPasswordReset({ store, backend }, { email }) {
  return backend.auth.sendPasswordReset({ email, language: selectLanguage(store.getState()) });
}

export function sendSignInCode({ store, backend }) {
  return backend.callFunction('sendSignInCode', { language: selectLanguage(store.getState()) });
}

/** Completes a sign-in, or the session that follows a password change. */
export async function verifySignInCode(services, code) {
  const { store, backend } = services;
  const { customToken } = await backend.callFunction('verifySignInCode', { code });
  const session = selectSession(store.getState());
  if (session.status === 'signedOut') {
    return;
  }
  await backend.auth.signInWithToken(customToken);
  if (session.status === 'codeRequired') {
    await startSession(services, session);
  } else {
    store.dispatch(sessionCheckResumed());
  }
}
