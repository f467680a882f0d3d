import { saveSession } from '../../src/services/session/session.js';

/** Stores what a completed sign-in leaves on the device, so that the app opens on the Dashboard. */
export async function prepareSession(services, { userId, email }) {
  await saveSession(services, { userId, email });
}
