import { PRICE_HISTORY_COLLECTION } from '../../core/account/documentPaths.js';
import { buildDailyUpdates } from '../../core/prices/historyUpdates.js';
import { INTRADAY_RETENTION_MS } from '../../core/prices/priceHistory.js';
import { upsertIfUnchanged } from '../jobs/conditionalWrites.js';
import { deleteMatches } from '../jobs/queryPages.js';

export function getHistoryStateReference(firestore) {
  return firestore.doc('jobState/history');
}

/** Makes `writer`, a batch or a transaction, merge `updates` into the stored buckets. */
export function addHistoryWrites({ firestore, clock }, writer, { historySnapshot, updates }) {
  const history = firestore.collection(PRICE_HISTORY_COLLECTION);
  // Apps fetch the buckets after the greatest `updatedAt` that they hold, so it must increase with
  // each commit, even when a backfill overlaps the job or runs on a computer with a slow clock.
  const updatedAt = Math.max(clock.now(), (historySnapshot.get('updatedAt') ?? 0) + 1);
  upsertIfUnchanged(writer, historySnapshot, { updatedAt });
  for (const [bucketId, update] of Object.entries(updates)) {
    writer.set(history.doc(bucketId), { ...update, updatedAt }, { merge: true });
  }
}

/**
 * Writes `rows` of `{ date, value }` into the daily history, all or nothing. A stored value is kept
 * unless `shouldOverwrite`. Resolves to `{ writtenCount, keptCount }`.
 */
export function backfillHistory(context, { seriesName, rows, shouldOverwrite }) {
  const history = context.firestore.collection(PRICE_HISTORY_COLLECTION);
  return context.firestore.runTransaction(async (transaction) => {
    const dailyBuckets = await transaction.get(history.where('kind', '==', 'daily'));
    const storedPoints = Object.assign(
      {},
      ...dailyBuckets.docs.map((bucket) => bucket.get('points')),
    );
    const newRows = rows.filter(({ date }) => shouldOverwrite || !storedPoints[date]?.[seriesName]);
    addHistoryWrites(context, transaction, {
      historySnapshot: await transaction.get(getHistoryStateReference(context.firestore)),
      updates: buildDailyUpdates(seriesName, newRows),
    });
    return { writtenCount: newRows.length, keptCount: rows.length - newRows.length };
  });
}

export function deleteExpiredHistory({ firestore, clock }) {
  return deleteMatches(
    firestore
      .collection(PRICE_HISTORY_COLLECTION)
      .where('kind', '==', 'intraday')
      .where('updatedAt', '<', clock.now() - INTRADAY_RETENTION_MS),
  );
}
