import { randomUUID } from 'node:crypto';
import { LATEST_PRICES_PATH } from '../../core/account/documentPaths.js';
import { getLiveMarketPrices } from '../../core/alerts/alertPrices.js';
import { acceptQuotes } from '../../core/prices/acceptQuotes.js';
import { buildTickUpdates } from '../../core/prices/historyUpdates.js';
import { isStaleQuote } from '../../core/prices/quotes.js';
import { writeHistory } from './historyStore.js';
import { getJobStateReference, readJobState } from './priceJobState.js';

/** Publishes the series that the feed returned, then rejects if any other series failed. */
export async function publishPrices(context) {
  const { errors, ...tick } = await context.priceFeed.fetchQuotes();
  await context.firestore.runTransaction((transaction) => writeTick(context, transaction, tick));
  if (errors.length > 0) {
    throw new Error(errors.map(({ message }) => message).join('; '));
  }
}

async function writeTick(context, transaction, { quotes: fetchedQuotes, isSimulated = false }) {
  const latestReference = context.firestore.doc(LATEST_PRICES_PATH);
  const stateReference = getJobStateReference(context.firestore);
  const [latestSnapshot, stateSnapshot] = await transaction.getAll(latestReference, stateReference);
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

  if (Object.keys(acceptedQuotes).length > 0) {
    const quotes = { ...publishedQuotes, ...acceptedQuotes };
    await writeHistory(
      context,
      transaction,
      buildTickUpdates(acceptedQuotes, quotes.eurUsd?.value),
    );
    transaction.set(latestReference, { quotes, isSimulated });
    const prices = getLiveMarketPrices(quotes, nowMs);
    pendingTicks.push({ id: randomUUID(), publishedAt: nowMs, prices });
  }
  transaction.set(stateReference, { ...state, unconfirmedQuotes, pendingTicks });
}
