import { MAX_PIN_ATTEMPTS } from '../../../core/lock/lockPolicy.js';
import { createPinHash, matchesPinHash } from '../../../core/lock/pinHash.js';
import { appLocked, appUnlocked, selectIsLocked, selectLock } from '../../store/lockSlice.js';
import { endSession } from '../session/session.js';
import { publishLockRecord, readLockRecord, updateLockRecord } from './lockRecord.js';

async function applyLockChanges(services, changes) {
  publishLockRecord(services, await updateLockRecord(services, changes));
}

function buildPinFields({ createId }, pin) {
  return {
    pinHash: createPinHash(pin, { salt: createId() }),
    pinLength: pin.length,
    failedAttemptCount: 0,
  };
}

/** Resolves to whether the user passed the system's fingerprint or face check. */
export function requestBiometricCheck({ biometrics, i18n }) {
  return biometrics.authenticate({
    promptMessage: i18n.t('lock.biometricPrompt'),
    cancelLabel: i18n.t('common.cancel'),
  });
}

export async function setUpLock(services, { pin, isBiometricEnabled }) {
  await applyLockChanges(services, { ...buildPinFields(services, pin), isBiometricEnabled });
  services.store.dispatch(appUnlocked());
}

/** An abandoned PIN set-up has no PIN to lock with, so it ends the session. */
export async function lockApp(services) {
  const { store } = services;
  store.dispatch(appLocked());
  if (selectIsLocked(store.getState()) && selectLock(store.getState()).pinLength === null) {
    await endSession(services, 'signedOut');
  }
}

export function changePin(services, pin) {
  return applyLockChanges(services, buildPinFields(services, pin));
}

export async function setBiometricEnabled(services, isBiometricEnabled) {
  if (!isBiometricEnabled || (await requestBiometricCheck(services))) {
    await applyLockChanges(services, { isBiometricEnabled });
  }
}

/** Resolves to whether `pin` is correct. The last allowed failure ends the session. */
export async function verifyPin(services, pin) {
  const record = await readLockRecord(services);
  const failedAttemptCount = record.failedAttemptCount + 1;
  // Counted before the comparison, so that killing the app cannot erase a failure.
  await updateLockRecord(services, { failedAttemptCount });

  const isCorrect = matchesPinHash(pin, record.pinHash);
  await applyLockChanges(services, { failedAttemptCount: isCorrect ? 0 : failedAttemptCount });
  if (!isCorrect && failedAttemptCount >= MAX_PIN_ATTEMPTS) {
    await endSession(services, 'pinAttemptsExceeded');
  }
  return isCorrect;
}

export async function unlockWithPin(services, pin) {
  const isCorrect = await verifyPin(services, pin);
  if (isCorrect) {
    services.store.dispatch(appUnlocked());
  }
  return isCorrect;
}

export async function unlockWithBiometrics(services) {
  if (await requestBiometricCheck(services)) {
    await applyLockChanges(services, { failedAttemptCount: 0 });
    services.store.dispatch(appUnlocked());
  }
}
