// `quotes` is `{ [seriesName]: { value, quotedAt } }`, as stored in `prices/latest`. A series that
// was never quoted is absent. Metals are in USD per troy ounce, `bitcoin` is in USD, and `eurUsd`
// is in USD per EUR.
import { MINUTE_MS } from '../dates/calendarDate.js';
import { GRAMS_PER_TROY_OUNCE } from '../units/weight.js';

export const METALS = ['gold', 'silver', 'platinum', 'palladium'];
export const SERIES_NAMES = [...METALS, 'bitcoin', 'eurUsd'];
export const WEEKEND_DAY_INDEXES = [0, 6];

const STALE_AFTER_MS = 15 * MINUTE_MS;

export function convertToEurPerGram(usdPerOz, eurUsd) {
  return usdPerOz / GRAMS_PER_TROY_OUNCE / eurUsd;
}

export function convertToUsdPerOz(eurPerGram, eurUsd) {
  return eurPerGram * GRAMS_PER_TROY_OUNCE * eurUsd;
}

/** Returns `{ eurPerGram, usdPerOz, eurUsd, quotedAt }`, or null while either quote is missing. */
export function getMetalPrice(quotes, metal) {
  if (!quotes[metal] || !quotes.eurUsd) {
    return null;
  }
  const { value: usdPerOz, quotedAt } = quotes[metal];
  const eurUsd = quotes.eurUsd.value;
  return { eurPerGram: convertToEurPerGram(usdPerOz, eurUsd), usdPerOz, eurUsd, quotedAt };
}

export function isStaleQuote(quotedAt, nowMs) {
  return nowMs - quotedAt > STALE_AFTER_MS;
}

/** Returns 'live', 'stale', 'marketClosed' or 'offline'. */
export function getQuoteStatus({ quotedAt, nowMs, isOnline }) {
  if (!isOnline) {
    return 'offline';
  }
  if (!isStaleQuote(quotedAt, nowMs)) {
    return 'live';
  }
  const isWeekend = WEEKEND_DAY_INDEXES.includes(new Date(nowMs).getDay());
  return isWeekend ? 'marketClosed' : 'stale';
}
