import { DAY_MS, MINUTE_MS } from '../dates/calendarDate.js';
import { MAX_EXCHANGE_RATE_AGE_DAYS } from './priceHistory.js';
import { WEEKEND_DAY_INDEXES } from './quotes.js';

const MAX_UNCONFIRMED_CHANGE = 0.2;

// A quote from the future would make every later, correct quote look out of order.
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export function isValidQuote({ value, quotedAt }, nowMs) {
  return (
    Number.isFinite(value) && value > 0 && quotedAt > 0 && quotedAt <= nowMs + MAX_CLOCK_SKEW_MS
  );
}

/**
 * Splits `fetchedQuotes` into the `acceptedQuotes` to publish and the `unconfirmedQuotes` to pass to
 * the next call. A jump of over 20% is accepted only once a later quote agrees with it.
 */
export function acceptQuotes({ fetchedQuotes, publishedQuotes, unconfirmedQuotes, nowMs }) {
  const result = { acceptedQuotes: {}, unconfirmedQuotes: { ...unconfirmedQuotes } };
  for (const [seriesName, quote] of Object.entries(fetchedQuotes)) {
    const publishedQuote = publishedQuotes[seriesName];
    if (!isValidQuote(quote, nowMs) || (publishedQuote && !isUpdate(quote, publishedQuote))) {
      continue;
    }
    const needsConfirmation = publishedQuote && isJump(publishedQuote, quote);
    if (needsConfirmation && !isConfirmation(quote, unconfirmedQuotes[seriesName])) {
      result.unconfirmedQuotes[seriesName] = quote;
    } else {
      result.acceptedQuotes[seriesName] = quote;
      delete result.unconfirmedQuotes[seriesName];
    }
  }
  const rateQuote = result.acceptedQuotes.eurUsd ?? publishedQuotes.eurUsd;
  return isExpiredRate(rateQuote, nowMs) ? { ...result, acceptedQuotes: {} } : result;
}

// A new dollar price at an old rate would be a wrong euro price labelled as live.
function isExpiredRate(rateQuote, nowMs) {
  return (
    rateQuote !== undefined && nowMs - rateQuote.quotedAt > MAX_EXCHANGE_RATE_AGE_DAYS * DAY_MS
  );
}

// Some sources repeat a closed market's last price with the current time. Publishing that would
// label it live and fill the history with a flat line.
function isUpdate(quote, publishedQuote) {
  const isWeekend = WEEKEND_DAY_INDEXES.includes(new Date(quote.quotedAt).getUTCDay());
  const isRepeatedClose = isWeekend && quote.value === publishedQuote.value;
  return isNewerQuote(quote, publishedQuote) && !isRepeatedClose;
}

// A source that gives only a date can revise its value without changing `quotedAt`.
function isNewerQuote(quote, previousQuote) {
  return quote.quotedAt === previousQuote.quotedAt
    ? quote.value !== previousQuote.value
    : quote.quotedAt > previousQuote.quotedAt;
}

function isJump(previousQuote, quote) {
  return Math.abs(quote.value / previousQuote.value - 1) > MAX_UNCONFIRMED_CHANGE;
}

function isConfirmation(quote, unconfirmedQuote) {
  return (
    unconfirmedQuote !== undefined &&
    isNewerQuote(quote, unconfirmedQuote) &&
    !isJump(unconfirmedQuote, quote)
  );
}
