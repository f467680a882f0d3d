import { getAccountPath, getSettingsPath } from '../../core/account/documentPaths.js';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { isTimeZone } from '../../core/settings/timeZone.js';

/** Resolves to the account, or to null if it is deleted or being deleted. */
export async function readActiveAccount({ firestore }, userId) {
  const account = (await firestore.doc(getAccountPath(userId)).get()).data();
  return account?.deletionRequestedAt === null ? account : null;
}

/** The rules check only the spelling of `timezone`, so an unknown zone becomes the default one. */
export async function readSettings({ firestore }, userId) {
  const settings = (await firestore.doc(getSettingsPath(userId)).get()).data() ?? DEFAULT_SETTINGS;
  return isTimeZone(settings.timezone)
    ? settings
    : { ...settings, timezone: DEFAULT_SETTINGS.timezone };
}
