// A history bucket is `{ kind, points, updatedAt }`. A 'daily' bucket holds one year, keyed by UTC
// date; an 'intraday' bucket holds one UTC day, keyed by epoch ms. A point is
// `{ [seriesName]: value }` in the units of quotes.js, and may lack any series.
import { DAY_MS, countDaysBetween, getUtcDate, getUtcMidnightMs } from '../dates/calendarDate.js';
import { convertToEurPerGram } from './quotes.js';

export const CHART_RANGES = ['1D', '1W', '1M', '1Y', 'All'];

const RANGE_DAY_COUNTS = { '1D': 1, '1W': 7, '1M': 31, '1Y': 366, All: Infinity };
const INTRADAY_RANGES = ['1D', '1W'];

// Covers weekends and bank holidays, on which no exchange rate is published.
export const MAX_EXCHANGE_RATE_AGE_DAYS = 7;
const MAX_MARKET_CLOSURE_DAYS = 4;

export const INTRADAY_RETENTION_MS = 10 * DAY_MS;

/** Removes the intraday buckets that are past retention, measured from the newest bucket. */
export function omitExpiredBuckets(bucketsById) {
  const entries = Object.entries(bucketsById);
  const expiryMs =
    Math.max(...entries.map(([, bucket]) => bucket.updatedAt)) - INTRADAY_RETENTION_MS;
  return Object.fromEntries(
    entries.filter(([, bucket]) => bucket.kind === 'daily' || bucket.updatedAt > expiryMs),
  );
}

/** Flattens `buckets` into ascending rows of `{ date, timeMs, values }`. */
export function listHistoryRows(buckets) {
  const rows = [];
  for (const bucket of buckets) {
    for (const [key, values] of Object.entries(bucket.points)) {
      rows.push(
        bucket.kind === 'daily'
          ? { date: key, timeMs: getUtcMidnightMs(key), values }
          : { date: getUtcDate(Number(key)), timeMs: Number(key), values },
      );
    }
  }
  return rows.sort((left, right) => left.timeMs - right.timeMs);
}

/** `eurPerGram` is meaningful for metals only; `eurValue` is the quoted unit's price in EUR. */
export function createPricePoint({ date, timeMs }, usdValue, eurUsd) {
  return {
    date,
    timeMs,
    usdValue,
    eurValue: usdValue / eurUsd,
    eurPerGram: convertToEurPerGram(usdValue, eurUsd),
  };
}

/** Returns a price point for each row that has `seriesName` and a recent EUR/USD rate. */
export function listPricePoints(rows, seriesName) {
  const points = [];
  let rateRow = null;
  for (const row of rows) {
    if (row.values.eurUsd) {
      rateRow = row;
    }
    const hasRecentRate =
      rateRow && row.timeMs - rateRow.timeMs <= MAX_EXCHANGE_RATE_AGE_DAYS * DAY_MS;
    if (row.values[seriesName] && hasRecentRate) {
      points.push(createPricePoint(row, row.values[seriesName], rateRow.values.eurUsd));
    }
  }
  return points;
}

/** Returns the last entry dated `date` or up to `maxAgeDays` before it, or null. */
export function findEntryOnDate(entries, date, maxAgeDays) {
  const entry = entries.findLast((candidate) => candidate.date <= date);
  return entry && countDaysBetween(entry.date, date) <= maxAgeDays ? entry : null;
}

/** Returns USD per EUR on `date`, or null if history lacks it. */
export function findExchangeRate(dailyRows, date) {
  const rateRows = dailyRows.filter((row) => row.values.eurUsd);
  return findEntryOnDate(rateRows, date, MAX_EXCHANGE_RATE_AGE_DAYS)?.values.eurUsd ?? null;
}

/**
 * Returns the points of a chart range, ending with `latestPoint`. The range is measured back from
 * `endMs`, by default that quote's time, so 1D shows the last trading day while the market is closed.
 */
export function listRangePoints({
  dailyPoints,
  intradayPoints,
  latestPoint,
  range,
  endMs = latestPoint?.timeMs,
}) {
  if (!latestPoint) {
    return [];
  }
  const startMs = endMs - RANGE_DAY_COUNTS[range] * DAY_MS;
  const recentPoints = INTRADAY_RANGES.includes(range)
    ? intradayPoints.filter(({ timeMs }) => timeMs >= startMs && timeMs < latestPoint.timeMs)
    : [];
  const startDate = Number.isFinite(startMs) ? getUtcDate(startMs) : '';
  const endDate = (recentPoints[0] ?? latestPoint).date;
  const earlierPoints = dailyPoints.filter(({ date }) => date >= startDate && date < endDate);
  return [...earlierPoints, ...recentPoints, latestPoint];
}

/** Returns the change in EUR since the previous daily close, or null if history lacks that close. */
export function calculateDayChangePct(dailyPoints, latestPoint) {
  if (!latestPoint) {
    return null;
  }
  const previousDate = getUtcDate(latestPoint.timeMs - DAY_MS);
  const previousClose = findEntryOnDate(dailyPoints, previousDate, MAX_MARKET_CLOSURE_DAYS);
  return previousClose && (latestPoint.eurValue / previousClose.eurValue - 1) * 100;
}
