import { lockChanged } from '../../store/lockSlice.js';

// The record is `{ pinHash, pinLength, isBiometricEnabled, failedAttemptCount }`.
const LOCK_RECORD_KEY = 'lock';

/** Returns null if no PIN is set. */
export async function readLockRecord({ secureStorage }) {
  return JSON.parse(await secureStorage.getItem(LOCK_RECORD_KEY));
}

/** Copies the record to the store, without its hash. */
export function publishLockRecord({ store }, { pinHash, ...fields }) {
  store.dispatch(lockChanged(fields));
}

export async function updateLockRecord(services, changes) {
  const record = { ...(await readLockRecord(services)), ...changes };
  await services.secureStorage.setItem(LOCK_RECORD_KEY, JSON.stringify(record));
  return record;
}

export function deleteLockRecord({ secureStorage }) {
  return secureStorage.removeItem(LOCK_RECORD_KEY);
}
