// Builds partial history buckets, keyed by id, to merge into the stored ones. priceHistory.js
// describes the format.
import { MINUTE_MS, getUtcDate, getYear } from '../dates/calendarDate.js';

const INTRADAY_INTERVAL_MS = 5 * MINUTE_MS;

export function getDailyBucketId(year) {
  return `daily-${year}`;
}

/** `rows` is `[{ date, value }]`. */
export function buildDailyUpdates(seriesName, rows) {
  const updates = {};
  for (const { date, value } of rows) {
    addDailyValues(updates, date, { [seriesName]: value });
  }
  return updates;
}

/** Each quote replaces its series' value for its day and its interval, so both end as the close. */
export function buildTickUpdates(quotes, eurUsd) {
  const updates = {};
  for (const [seriesName, { value, quotedAt }] of Object.entries(quotes)) {
    const intervalEndMs = Math.ceil(quotedAt / INTRADAY_INTERVAL_MS) * INTRADAY_INTERVAL_MS;
    addDailyValues(updates, getUtcDate(quotedAt), { [seriesName]: value });
    // The rate may be quoted only once a day, so each intraday point carries the current one.
    addIntradayValues(updates, intervalEndMs, { ...(eurUsd && { eurUsd }), [seriesName]: value });
  }
  return updates;
}

function addDailyValues(updates, date, values) {
  const bucket = (updates[getDailyBucketId(getYear(date))] ??= { kind: 'daily', points: {} });
  bucket.points[date] = { ...bucket.points[date], ...values };
}

function addIntradayValues(updates, timeMs, values) {
  const bucket = (updates[`intraday-${getUtcDate(timeMs)}`] ??= { kind: 'intraday', points: {} });
  bucket.points[timeMs] = { ...bucket.points[timeMs], ...values };
}
