import { AppError } from '../../../core/errors/appError.js';
import { selectLanguage } from '../../store/preferencesSlice.js';
import { selectSession, sessionEnded, sessionStarted } from '../../store/sessionSlice.js';
import { readEncryptedValue, writeEncryptedValue } from '../storage/encryptedStorage.js';
import { deleteExportedFiles } from '../storage/shareFile.js';
import { deleteUserDirectory } from '../storage/userDirectory.js';

const SESSION_KEY = 'session';
const SESSION_END_CODES = ['signedOut', 'accountDeleted', 'sessionRevoked', 'secondFactorRequired'];

/** Resumes the stored session without the network, so that a cold start works offline. */
export async function restoreSession(services) {
  const identity = await readEncryptedValue(services, SESSION_KEY).catch(() => null);
  if (identity) {
    services.store.dispatch(sessionStarted(identity));
  }
}

export function saveSession(services, identity) {
  return writeEncryptedValue(services, SESSION_KEY, identity);
}

async function startSession(services, identity) {
  await saveSession(services, identity);
  services.store.dispatch(sessionStarted(identity));
}

export async function signUp(services, credentials) {
  await startSession(services, await services.backend.auth.signUp(credentials));
}

export async function signIn(services, credentials) {
  await startSession(services, await services.backend.auth.signIn(credentials));
}

export async function endSession(services, endReason = null) {
  const { store, backend, keyValueStorage } = services;
  const { userId } = selectSession(store.getState());
  await keyValueStorage.removeItem(SESSION_KEY);
  store.dispatch(sessionEnded(endReason));
  await backend.auth.signOut();
  await deleteUserDirectory(services, userId);
  await deleteExportedFiles(services);
}

/** Resolves to `{ serverTimeMs }`. If the server no longer accepts the session, ends it and rejects. */
export async function confirmSession(services) {
  const { store, backend, locale } = services;
  try {
    const { sessionStatus, serverTimeMs } = await backend.callFunction('ensureAccount', {
      language: selectLanguage(store.getState()),
      timezone: locale.getTimeZone(),
    });
    if (sessionStatus !== 'valid') {
      throw new AppError(sessionStatus, `session status is ${sessionStatus}`);
    }
    return { serverTimeMs };
  } catch (error) {
    if (SESSION_END_CODES.includes(error.code)) {
      await endSession(services, error.code);
    }
    throw error;
  }
}
