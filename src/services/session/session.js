import { AppError } from '../../../core/errors/appError.js';
import { MAX_PIN_ATTEMPTS } from '../../../core/lock/lockPolicy.js';
import { observeStore } from '../../store/observeStore.js';
import { selectLanguage } from '../../store/preferencesSlice.js';
import { selectSession, sessionEnded, sessionStarted } from '../../store/sessionSlice.js';
import { deletePendingUploads } from '../attachments/pendingUploads.js';
import { deleteLockRecord, publishLockRecord, readLockRecord } from '../lock/lockRecord.js';
import { unregisterDevice } from '../notifications/deviceRegistration.js';
import { readEncryptedValue, writeEncryptedValue } from '../storage/encryptedStorage.js';
import { deleteExportedFiles } from '../storage/shareFile.js';
import { deleteUserDirectory } from '../storage/userDirectory.js';
import { deleteStoredMutations } from '../sync/mutationStorage.js';

const SESSION_KEY = 'session';
const SESSION_END_CODES = ['signedOut', 'accountDeleted', 'sessionRevoked', 'secondFactorRequired'];
// After any other reason, unsynced edits stay encrypted on the device and resume for that user.
const END_REASONS_THAT_DELETE_EDITS = [null, 'signedOutEverywhere', 'accountDeleted'];

/** Resumes the stored session without the network, so that a cold start works offline. */
export async function restoreSession(services) {
  const [identity, lockRecord] = await Promise.all([
    readEncryptedValue(services, SESSION_KEY).catch(() => null),
    readLockRecord(services).catch(() => null),
  ]);
  if (!identity) {
    return;
  }
  if (lockRecord && lockRecord.failedAttemptCount < MAX_PIN_ATTEMPTS) {
    publishLockRecord(services, lockRecord);
    services.store.dispatch(sessionStarted(identity));
    return;
  }
  // Offering PIN set-up here would admit whoever holds the device, so the password is needed.
  await clearSession(services, {
    userId: identity.userId,
    endReason: lockRecord ? 'pinAttemptsExceeded' : 'signedOut',
  });
}

export function saveSession(services, { userId, email }) {
  return writeEncryptedValue(services, SESSION_KEY, { userId, email });
}

export async function startSession(services, identity) {
  // The iOS keychain outlives an uninstall, so it can hold another user's PIN.
  await deleteLockRecord(services);
  await saveSession(services, identity);
  services.store.dispatch(sessionStarted(identity));
}

/** Never rejects: a step that fails is reported and does not prevent the others. */
async function clearSession(services, { userId, endReason }) {
  const { store, backend, keyValueStorage, reportError } = services;
  store.dispatch(sessionEnded(endReason));
  const steps = [
    keyValueStorage.removeItem(SESSION_KEY),
    deleteLockRecord(services),
    backend.auth.signOut(),
    deleteUserDirectory(services, userId),
    deleteExportedFiles(services),
  ];
  if (END_REASONS_THAT_DELETE_EDITS.includes(endReason)) {
    steps.push(deleteStoredMutations(services, userId), deletePendingUploads(services, userId));
  }
  await Promise.all(steps.map((step) => step.catch(reportError)));
}

/** Signs out and clears the device. A null `endReason` means that the user chose to sign out. */
export async function endSession(services, endReason = null) {
  const { userId } = selectSession(services.store.getState());
  if (userId) {
    await unregisterDevice(services);
    await clearSession(services, { userId, endReason });
  }
}

function waitUntilCheckResumes(store) {
  return new Promise((resolve) => {
    const selectIsSuspended = (state) => selectSession(state).isCheckSuspended;
    const unsubscribe = observeStore(store, selectIsSuspended, () => {
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves to `{ serverTimeMs }`, or rejects with the session status as the error code. */
export async function requireValidSession({ store, backend, locale }) {
  const { sessionStatus, serverTimeMs } = await backend.callFunction('ensureAccount', {
    language: selectLanguage(store.getState()),
    timezone: locale.getTimeZone(),
  });
  if (sessionStatus !== 'valid') {
    throw new AppError(sessionStatus, `session status is ${sessionStatus}`);
  }
  return { serverTimeMs };
}

/** Resolves to `{ serverTimeMs }`. If the server no longer accepts the session, ends it and rejects. */
export async function confirmSession(services) {
  const { store } = services;
  if (selectSession(store.getState()).isCheckSuspended) {
    await waitUntilCheckResumes(store);
  }
  const checkedSession = selectSession(store.getState());
  try {
    return await requireValidSession(services);
  } catch (error) {
    // If the session changed during the request, the response is about its old credentials.
    const isCurrent = selectSession(store.getState()) === checkedSession;
    if (isCurrent && SESSION_END_CODES.includes(error.code)) {
      await endSession(services, error.code);
    }
    throw error;
  }
}
