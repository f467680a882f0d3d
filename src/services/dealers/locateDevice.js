const POSITION_TIMEOUT_MS = 15_000;

/**
 * Resolves to `{ status, position }`, where `status` is 'located', 'undetermined', 'denied' or
 * 'failed'. It shows the system's permission prompt only if `canPrompt` is true.
 */
export async function locateDevice({ location }, { canPrompt }) {
  let timerId;
  try {
    const permissionStatus = canPrompt
      ? await location.requestPermission()
      : await location.getPermissionStatus();
    if (permissionStatus !== 'granted') {
      return { status: permissionStatus, position: null };
    }
    const timeout = new Promise((resolve, reject) => {
      timerId = setTimeout(reject, POSITION_TIMEOUT_MS);
    });
    return { status: 'located', position: await Promise.race([location.getPosition(), timeout]) };
  } catch {
    return { status: 'failed', position: null };
  } finally {
    clearTimeout(timerId);
  }
}
