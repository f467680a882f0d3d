import { randomUUID } from 'node:crypto';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { DAY_MS } from '../../core/dates/calendarDate.js';
import { createNotification } from '../../core/notifications/notification.js';
import { requireArgument } from '../callables/guards.js';
import { deleteMatches, forEachMatch } from '../jobs/queryPages.js';

const RETENTION_MS = 90 * DAY_MS;

export function getUserNotifications(firestore, userId) {
  return firestore.collection(getCollectionPath(userId, 'notifications'));
}

/** Adds a notification to `batch`, so that it commits together with the change that caused it. */
export function addNotification(
  { firestore, clock },
  batch,
  { userId, content, id = randomUUID() },
) {
  batch.create(
    getUserNotifications(firestore, userId).doc(id),
    createNotification({ id, userId, content, createdAt: clock.now() }),
  );
}

/** `newestCreatedAt` is the newest notification that the user saw. A later one stays unread. */
export async function markNotificationsRead({ firestore, clock }, { userId, data }) {
  requireArgument(Number.isFinite(data.newestCreatedAt), 'newestCreatedAt must be epoch ms');
  const unreadNotifications = getUserNotifications(firestore, userId)
    .where('readAt', '==', null)
    .where('createdAt', '<=', data.newestCreatedAt);
  await forEachMatch(unreadNotifications, ({ ref }) => ref.update({ readAt: clock.now() }));
}

export function deleteExpiredNotifications({ firestore, clock }) {
  return deleteMatches(
    firestore.collectionGroup('notifications').where('createdAt', '<', clock.now() - RETENTION_MS),
  );
}
