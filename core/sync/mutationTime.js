import { MINUTE_MS } from '../dates/calendarDate.js';

/** How far `updatedAt` may be ahead of server time. firestore.rules applies the same bound. */
export const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

function listTargetRecords({ items, settings }, { type, payload }) {
  switch (type) {
    case 'updateSettings':
      return [settings];
    case 'deleteItems':
      return payload.itemIds.map((itemId) => items[itemId]);
    case 'restoreBackup':
      return [settings, ...payload.items.map(({ id }) => items[id])];
    default:
      return [items[payload.itemId]];
  }
}

/** Returns `nowMs`, or the earliest later time at which `mutation` supersedes `records`. */
export function calculateUpdatedAt(records, mutation, nowMs) {
  return listTargetRecords(records, mutation).reduce(
    (updatedAt, record) => Math.max(updatedAt, (record?.updatedAt ?? 0) + 1),
    nowMs,
  );
}
