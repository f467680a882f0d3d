import { shallowEqual } from 'react-redux';
import { getUtcDate } from '../../core/dates/calendarDate.js';
import {
  createPricePoint,
  listHistoryRows,
  listPricePoints,
} from '../../core/prices/priceHistory.js';
import { SERIES_NAMES, getMetalPrice, getQuoteStatus } from '../../core/prices/quotes.js';
import { createSelector } from './createSelector.js';
import { selectIsOnline, selectNowMs } from './deviceSlice.js';

export const selectPrices = (state) => state.prices;
export const selectQuotes = (state) => state.prices.quotes;

export function selectGoldEurPerGram(state) {
  return getMetalPrice(selectQuotes(state), 'gold')?.eurPerGram ?? null;
}

/** Returns the status of a quote (see getQuoteStatus), or 'loading' or 'unavailable' without one. */
export function selectQuoteStatus(state, seriesName) {
  const quote = selectQuotes(state)[seriesName];
  const isOnline = selectIsOnline(state) && !state.prices.hasRefreshFailed;
  if (!quote) {
    const hasOtherQuotes = Object.keys(selectQuotes(state)).length > 0;
    return isOnline && !hasOtherQuotes ? 'loading' : 'unavailable';
  }
  return getQuoteStatus({ quotedAt: quote.quotedAt, nowMs: selectNowMs(state), isOnline });
}

function createRowsSelector(kind) {
  const selectBuckets = createSelector(
    [(state) => state.prices.historyBuckets],
    (bucketsById) => Object.values(bucketsById).filter((bucket) => bucket.kind === kind),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector([selectBuckets], (buckets) => listHistoryRows(buckets));
}

export const selectDailyRows = createRowsSelector('daily');
const selectIntradayRows = createRowsSelector('intraday');

function createSeriesSelector(seriesName) {
  return createSelector(
    [
      createSelector([selectDailyRows], (rows) => listPricePoints(rows, seriesName)),
      createSelector([selectIntradayRows], (rows) => listPricePoints(rows, seriesName)),
      selectQuotes,
    ],
    (dailyPoints, intradayPoints, quotes) => ({
      dailyPoints,
      intradayPoints,
      latestPoint: getLatestPoint(quotes[seriesName], quotes.eurUsd),
    }),
  );
}

function getLatestPoint(quote, rateQuote) {
  if (!quote || !rateQuote) {
    return null;
  }
  const time = { date: getUtcDate(quote.quotedAt), timeMs: quote.quotedAt };
  return createPricePoint(time, quote.value, rateQuote.value);
}

const SERIES_SELECTORS = Object.fromEntries(
  SERIES_NAMES.map((seriesName) => [seriesName, createSeriesSelector(seriesName)]),
);

/** Returns `{ dailyPoints, intradayPoints, latestPoint }`, the input of listRangePoints. */
export function selectPriceSeries(state, seriesName) {
  return SERIES_SELECTORS[seriesName](state);
}
