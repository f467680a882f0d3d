import { getUtcDate } from '../../../core/dates/calendarDate.js';
import { AppError } from '../../../core/errors/appError.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { selectAccount } from '../../store/replicaSlice.js';
import { applyTimeout } from '../async/applyTimeout.js';

// The token that the server may hold. It stays stored until the token is revoked.
const PUSH_TOKEN_KEY = 'pushToken';
// Identifies the registration that the server last confirmed.
const REGISTRATION_KEY = 'pushRegistration';
const UNREGISTER_TIMEOUT_MS = 3000;

/**
 * Gives this device's token to the signed-in account. Resolves to 'registered', 'skipped' (offline
 * or not permitted), 'failed' (worth a retry) or 'unavailable' (the device or server has no push).
 */
export async function registerDevice(services) {
  const state = services.store.getState();
  const account = selectAccount(state);
  try {
    const permission = await services.pushNotifications.getPermission();
    if (permission !== 'granted' || !account || !selectIsOnline(state)) {
      return 'skipped';
    }
    await uploadToken(services, account);
    return 'registered';
  } catch (error) {
    if (!(error instanceof AppError)) {
      services.reportError(error);
      return 'unavailable';
    }
    return error.code === 'serviceUnavailable' ? 'unavailable' : 'failed';
  }
}

/** Calls the server once a day, and whenever the token, the account or its valid sessions change. */
async function uploadToken({ backend, clock, keyValueStorage, pushNotifications }, account) {
  const device = await pushNotifications.getDevice();
  const registration = JSON.stringify({
    pushToken: device.pushToken,
    userId: account.id,
    sessionsValidAfter: account.sessionsValidAfter,
    date: getUtcDate(clock.now()),
  });
  await keyValueStorage.setItem(PUSH_TOKEN_KEY, device.pushToken);
  if ((await keyValueStorage.getItem(REGISTRATION_KEY)) !== registration) {
    await backend.callFunction('registerDevice', device);
    await keyValueStorage.setItem(REGISTRATION_KEY, registration);
  }
}

/**
 * Removes the token from the account while the session is still valid. It never rejects and waits
 * at most three seconds; if it fails, revokeStoredToken stops the pushes after the sign-out.
 */
export async function unregisterDevice(services) {
  await Promise.allSettled([applyTimeout(deleteServerToken(services), UNREGISTER_TIMEOUT_MS)]);
}

async function deleteServerToken({ backend, keyValueStorage }) {
  const pushToken = await keyValueStorage.getItem(PUSH_TOKEN_KEY);
  if (pushToken) {
    await backend.callFunction('unregisterDevice', { pushToken });
  }
}

/** Invalidates the last session's token with the operating system, which needs no session. */
export async function revokeStoredToken({ keyValueStorage, pushNotifications }) {
  if (await keyValueStorage.getItem(PUSH_TOKEN_KEY)) {
    await keyValueStorage.removeItem(REGISTRATION_KEY);
    await pushNotifications.revokeToken();
    await keyValueStorage.removeItem(PUSH_TOKEN_KEY);
  }
}
