import { getRecordPath } from '../../core/account/documentPaths.js';
import { HOUR_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { buildPushMessage } from '../../core/notifications/notificationText.js';
import { findQuietWindowEnd } from '../../core/notifications/quietWindow.js';
import { getPlan } from '../../core/plan/plan.js';
import { commitUnlessConflict, updateIfUnchanged } from '../jobs/conditionalWrites.js';
import { forEachMatch, forEachOwner } from '../jobs/queryPages.js';
import { getUserNotifications } from './notificationStore.js';
import { readActiveAccount, readSettings } from './recipient.js';

// Longer than any send, because the first delay also keeps an overlapping run from sending.
const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const MAX_ATTEMPT_COUNT = 28;

/** Sends each user's due notifications as one push. */
export function deliverNotifications(context) {
  const dueNotifications = filterDue(context, context.firestore.collectionGroup('notifications'));
  return forEachOwner(dueNotifications, (userId) => deliverToUser(context, userId));
}

/** Makes deferred notifications due, so that the next run applies the current quiet window. */
export function releaseDeferredNotifications(context, userId) {
  const notifications = getUserNotifications(context.firestore, userId);
  return forEachMatch(notifications.where('isDeferred', '==', true), (snapshot) =>
    updateAll(context, [snapshot], { deliverAt: context.clock.now(), isDeferred: false }),
  );
}

function filterDue({ clock }, notifications) {
  return notifications.where('deliverAt', '<=', clock.now());
}

async function deliverToUser(context, userId) {
  const [account, settings, dueNotifications] = await Promise.all([
    readActiveAccount(context, userId),
    readSettings(context, userId),
    filterDue(context, getUserNotifications(context.firestore, userId)).get(),
  ]);
  if (!account) {
    // The purge of a deleted account may already have passed this collection.
    await Promise.all(dueNotifications.docs.map(({ ref }) => ref.delete()));
    return;
  }
  const snapshots = await deleteObsoleteNotifications(context, account, dueNotifications.docs);
  if (snapshots.length === 0) {
    return;
  }
  const quietWindowEnd = findQuietWindowEnd(settings, context.clock.now());
  if (!context.pushGateway) {
    await updateAll(context, snapshots, { deliverAt: null, isDeferred: false });
  } else if (quietWindowEnd) {
    await updateAll(context, snapshots, { deliverAt: quietWindowEnd, isDeferred: true });
  } else {
    await sendPush(context, { userId, settings, snapshots });
  }
}

/** Resolves to the `snapshots` that remain. */
async function deleteObsoleteNotifications(context, account, snapshots) {
  const remainingSnapshots = [];
  for (const snapshot of snapshots) {
    if (await isObsolete(context, account, snapshot.data())) {
      await snapshot.ref.delete();
    } else {
      remainingSnapshots.push(snapshot);
    }
  }
  return remainingSnapshots;
}

/** Before a notification is delivered, its alert can be deleted or its trial replaced by Premium. */
async function isObsolete({ firestore, clock }, account, { userId, kind, details }) {
  if (kind === 'priceAlert') {
    const alert = await firestore.doc(getRecordPath(userId, 'priceAlerts', details.alertId)).get();
    return !alert.exists;
  }
  return kind === 'trialEnding' && getPlan(account, clock.now()) !== 'trial';
}

/**
 * Schedules the retry before it sends. Only the run that wins that write sends, and a run that
 * fails or stops afterwards leaves the retry in place.
 */
async function sendPush(context, { userId, settings, snapshots }) {
  const notifications = snapshots.map((snapshot) => snapshot.data());
  const attemptCount = Math.min(...notifications.map((entry) => entry.attemptCount)) + 1;
  const deliverAt = getRetryTime(attemptCount, context.clock.now());
  if (!(await updateAll(context, snapshots, { deliverAt, attemptCount, isDeferred: false }))) {
    return;
  }
  await context.pushGateway.send(userId, buildPushMessage(notifications, settings));

  const batch = context.firestore.batch();
  snapshots.forEach(({ ref }) => batch.update(ref, { deliverAt: null }));
  await commitUnlessConflict(batch);
}

function getRetryTime(attemptCount, nowMs) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return attemptCount < MAX_ATTEMPT_COUNT ? nowMs + delayMs : null;
}

/** Updates all of `snapshots` or, if one of them has changed, none. Resolves to whether it did. */
function updateAll({ firestore }, snapshots, fields) {
  const batch = firestore.batch();
  snapshots.forEach((snapshot) => updateIfUnchanged(batch, snapshot, fields));
  return commitUnlessConflict(batch);
}
