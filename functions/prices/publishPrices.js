import { randomUUID } from 'node:crypto';
import { LATEST_PRICES_PATH } from '../../core/account/documentPaths.js';
import { getLiveMarketPrices } from '../../core/alerts/alertPrices.js';
import { acceptQuotes } from '../../core/prices/acceptQuotes.js';
import { buildTickUpdates } from '../../core/prices/historyUpdates.js';
import { isStaleQuote } from '../../core/prices/quotes.js';
import { commitUnlessConflict, upsertIfUnchanged } from '../jobs/conditionalWrites.js';
import { addHistoryWrites, getHistoryStateReference } from './historyStore.js';
import { getJobStateReference, readJobState } from './priceJobState.js';

/** Publishes the series that the feed returned, then rejects if any other series failed. */
export async function publishPrices(context) {
  const { errors, ...tick } = await context.priceFeed.fetchQuotes();
  await writeTick(context, tick);
  if (errors.length > 0) {
    throw new Error(errors.map(({ message }) => message).join('; '));
  }
}

/** Writes nothing if an overlapping run or a backfill commits first. The next run catches up. */
async function writeTick(context, { quotes: fetchedQuotes, isSimulated = false }) {
  const { firestore } = context;
  const [latestSnapshot, stateSnapshot, historySnapshot] = await firestore.getAll(
    firestore.doc(LATEST_PRICES_PATH),
    getJobStateReference(firestore),
    getHistoryStateReference(firestore),
  );
  const publishedQuotes = latestSnapshot.get('quotes') ?? {};
  const state = readJobState(stateSnapshot);
  const nowMs = context.clock.now();

  const { acceptedQuotes, unconfirmedQuotes } = acceptQuotes({
    fetchedQuotes,
    publishedQuotes,
    unconfirmedQuotes: state.unconfirmedQuotes,
    nowMs,
  });
  // Dropping stale ticks bounds the list if their evaluation keeps failing.
  const pendingTicks = state.pendingTicks.filter((tick) => !isStaleQuote(tick.publishedAt, nowMs));

  const batch = firestore.batch();
  if (Object.keys(acceptedQuotes).length > 0) {
    const quotes = { ...publishedQuotes, ...acceptedQuotes };
    const updates = buildTickUpdates(acceptedQuotes, quotes.eurUsd?.value);
    addHistoryWrites(context, batch, { historySnapshot, updates });
    batch.set(latestSnapshot.ref, { quotes, isSimulated });
    const prices = getLiveMarketPrices(quotes, nowMs);
    pendingTicks.push({ id: randomUUID(), publishedAt: nowMs, prices });
  }
  upsertIfUnchanged(batch, stateSnapshot, { ...state, unconfirmedQuotes, pendingTicks });
  await commitUnlessConflict(batch);
}
