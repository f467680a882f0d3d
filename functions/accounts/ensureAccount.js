import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { createAccount } from '../../core/account/account.js';
import {
  getAccountPath,
  getItemCounterPath,
  getSettingsPath,
} from '../../core/account/documentPaths.js';
import { DEFAULT_SETTINGS, LANGUAGES } from '../../core/settings/settings.js';
import { isTimeZone } from '../../core/settings/timeZone.js';
import { getSessionStatus } from '../sessions/sessionStatus.js';

/** Creates the caller's documents on first sign-in. Returns the session status and server time. */
export async function ensureAccount({ firestore, clock }, { userId, authUser, token, data }) {
  const accountReference = firestore.doc(getAccountPath(userId));

  const account = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(accountReference);
    if (snapshot.exists) {
      return applyAuthRevocation(transaction, snapshot, authUser);
    }
    const newAccount = createAccount({
      id: userId,
      email: authUser.email,
      createdAt: clock.now(),
      billingAccountToken: randomUUID(),
    });
    transaction.create(accountReference, newAccount);
    transaction.set(firestore.doc(getSettingsPath(userId)), buildInitialSettings(data));
    transaction.set(firestore.doc(getItemCounterPath(userId)), {
      activeItemCount: 0,
      lastItemId: null,
    });
    return newAccount;
  });

  return { sessionStatus: getSessionStatus(account, token), serverTimeMs: clock.now() };
}

/**
 * Changing or resetting the password revokes refresh tokens, but ID tokens last up to an hour more.
 * Copying the revocation time to the account makes the session guards reject those too.
 */
function applyAuthRevocation(transaction, snapshot, authUser) {
  const account = snapshot.data();
  const sessionsValidAfter = Date.parse(authUser.tokensValidAfterTime);
  if (sessionsValidAfter > account.sessionsValidAfter) {
    transaction.update(snapshot.ref, { sessionsValidAfter });
    return { ...account, sessionsValidAfter };
  }
  return account;
}

function buildInitialSettings({ language, timezone }) {
  return {
    ...DEFAULT_SETTINGS,
    language: LANGUAGES.includes(language) ? language : DEFAULT_SETTINGS.language,
    timezone: isTimeZone(timezone) ? timezone : DEFAULT_SETTINGS.timezone,
    updatedAt: 0,
    syncedAt: FieldValue.serverTimestamp(),
  };
}
