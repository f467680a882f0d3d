import { applyTimeout } from '../async/applyTimeout.js';

const POSITION_TIMEOUT_MS = 15_000;

/**
 * Resolves to `{ status, position }`, where `status` is 'located', 'undetermined', 'denied' or
 * 'failed'. It shows the system's permission prompt only if `canPrompt` is true.
 */
export async function locateDevice({ location }, { canPrompt }) {
  try {
    const permissionStatus = canPrompt
      ? await location.requestPermission()
      : await location.getPermissionStatus();
    if (permissionStatus !== 'granted') {
      return { status: permissionStatus, position: null };
    }
    const position = await applyTimeout(location.getPosition(), POSITION_TIMEOUT_MS);
    return { status: 'located', position };
  } catch {
    return { status: 'failed', position: null };
  }
}
