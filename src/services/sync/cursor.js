// Covers the skew between the functions' clock, a write's timestamp and its commit.
export const CURSOR_OVERLAP_MS = 5000;

/** Returns the server time after which items and sales must be read again. */
export function getCursorMs({ lastSyncedAt }) {
  return lastSyncedAt === null ? 0 : lastSyncedAt - CURSOR_OVERLAP_MS;
}

/** An update is a consistent state, so it holds every write up to its latest `syncedAt`. */
export function getLatestSyncedAt({ changes, replacements: { snapshots = {} } }) {
  return [...changes.items, ...changes.sales, ...Object.values(snapshots)].reduce(
    (latestMs, record) => Math.max(latestMs, record.syncedAt ?? 0),
    0,
  );
}
