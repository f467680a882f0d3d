import { error as logError } from 'firebase-functions/logger';
import { getAccountPath } from '../../core/account/documentPaths.js';
import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { releasePurchases } from '../billing/releasePurchases.js';
import { forEachInSequence } from '../jobs/failureIsolation.js';
import { requirePasswordConfirmation } from '../sessions/passwordConfirmation.js';

const DELETION_COLLECTION = 'accountDeletions';
// Longer than any function's timeout, so every request that passed the session guard has ended.
const LATE_WRITE_WINDOW_MS = 30 * MINUTE_MS;

async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/** Idempotent. The Auth user goes first, so that ensureAccount cannot create the account again. */
async function purgeAccount(context, userId) {
  const { firestore, auth, fileStore } = context;
  await deleteAuthUser(auth, userId);
  await releasePurchases(context, userId);
  await firestore.recursiveDelete(firestore.doc(getAccountPath(userId)));
  await fileStore.deleteUserFiles(userId);
}

/** The deletion is final once the account is marked, since finishAccountDeletions retries the purge. */
export async function deleteAccount(context, { userId, data: { passwordToken } }) {
  const { firestore, clock } = context;
  await requirePasswordConfirmation(context, { userId, passwordToken });
  const deletionRequestedAt = clock.now();
  await firestore
    .batch()
    .update(firestore.doc(getAccountPath(userId)), { deletionRequestedAt })
    .set(firestore.collection(DELETION_COLLECTION).doc(userId), { deletionRequestedAt })
    .commit();
  await purgeAccount(context, userId).catch((error) => logError('purgeAccount failed', error));
}

/** Purges each deleted account again, which covers an interrupted purge and writes that raced it. */
export async function finishAccountDeletions(context) {
  const { docs: deletions } = await context.firestore
    .collection(DELETION_COLLECTION)
    .where('deletionRequestedAt', '<=', context.clock.now() - LATE_WRITE_WINDOW_MS)
    .get();

  await forEachInSequence(deletions, async (deletion) => {
    await purgeAccount(context, deletion.id);
    await deletion.ref.delete();
  });
}
