import { createPinHash } from '../../core/lock/pinHash.js';
import { updateLockRecord } from '../../src/services/lock/lockRecord.js';
import { saveSession } from '../../src/services/session/session.js';
import { appUnlocked } from '../../src/store/lockSlice.js';

export const TEST_PIN = '258046';
export const WRONG_PIN = '111111';

/**
 * Stores what a completed sign-in leaves on the device, so that the app opens on the Dashboard.
 * Scenario keys: `isLocked` opens it on the lock instead, and `lock` overrides lock record fields.
 */
export async function prepareSession(services, user, { isLocked = false, lock } = {}) {
  await saveSession(services, user);
  await updateLockRecord(services, {
    pinHash: createPinHash(TEST_PIN, { salt: 'test-salt', iterationCount: 1 }),
    pinLength: TEST_PIN.length,
    isBiometricEnabled: false,
    failedAttemptCount: 0,
    ...lock,
  });
  if (!isLocked) {
    services.store.dispatch(appUnlocked());
  }
}
