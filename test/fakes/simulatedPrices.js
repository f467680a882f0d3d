// Invented prices for development and tests: a deterministic function of time.
import { DAY_MS, HOUR_MS, MINUTE_MS, getUtcDate } from '../../core/dates/calendarDate.js';
import { createRandom } from '../support/random.js';

const YEAR_MS = 365.25 * DAY_MS;
const HISTORY_START_MS = Date.parse('1999-01-04');
const ANCHOR_YEARS = [1995, 2001, 2011.7, 2016, 2020.6, 2023.8, 2025.6, 2026.15, 2027];
const ANCHOR_VALUES = {
  gold: [385, 270, 1770, 1100, 1950, 1930, 3380, 4950, 3820],
  silver: [5, 4.5, 40, 14, 26, 23, 38, 84, 47],
  platinum: [420, 600, 1750, 860, 940, 900, 1340, 2200, 1420],
  palladium: [150, 900, 720, 510, 2150, 1120, 1130, 1700, 1000],
  bitcoin: [1, 1, 6, 430, 11_500, 33_000, 112_000, 72_000, 49_000],
  eurUsd: [1.3, 0.92, 1.38, 1.09, 1.18, 1.06, 1.16, 1.18, 1.06],
};
const VOLATILITY = { gold: 1, silver: 1.8, platinum: 1.4, palladium: 2, bitcoin: 3, eurUsd: 0.3 };
const NOISE_PERIODS_MS = [
  2 * MINUTE_MS,
  30 * MINUTE_MS,
  5 * HOUR_MS,
  2 * DAY_MS,
  12 * DAY_MS,
  70 * DAY_MS,
];

function interpolateAnchors(values, year) {
  const nextIndex = ANCHOR_YEARS.findIndex((anchorYear) => anchorYear > year);
  if (nextIndex <= 0) {
    return values.at(nextIndex);
  }
  const fraction =
    (year - ANCHOR_YEARS[nextIndex - 1]) / (ANCHOR_YEARS[nextIndex] - ANCHOR_YEARS[nextIndex - 1]);
  return values[nextIndex - 1] * (values[nextIndex] / values[nextIndex - 1]) ** fraction;
}

function calculateNoise(timeMs, seed) {
  return NOISE_PERIODS_MS.reduce((sum, periodMs) => {
    const step = Math.floor(timeMs / periodMs);
    const [start, end] = [step, step + 1].map((index) => createRandom(index * 7 + seed)() - 0.5);
    return (
      sum +
      (start + (end - start) * (timeMs / periodMs - step)) * 0.01 * Math.sqrt(periodMs / DAY_MS)
    );
  }, 0);
}

/** Returns `{ [seriesName]: value }` at `timeMs`. */
export function getSimulatedValues(timeMs) {
  return Object.fromEntries(
    Object.entries(ANCHOR_VALUES).map(([seriesName, values], seed) => {
      const trend = interpolateAnchors(values, 1970 + timeMs / YEAR_MS);
      const value = trend * (1 + calculateNoise(timeMs, seed) * VOLATILITY[seriesName]);
      return [seriesName, Number(value.toPrecision(6))];
    }),
  );
}

/** Returns history buckets by id: weekly from 1999, daily for 400 days, and a week of intraday. */
export function buildSimulatedHistory(nowMs) {
  const buckets = {};

  function addPoint(kind, period, key, timeMs) {
    buckets[`${kind}-${period}`] ??= { kind, points: {}, updatedAt: nowMs };
    buckets[`${kind}-${period}`].points[key] = getSimulatedValues(timeMs);
  }

  let dayMs = HISTORY_START_MS;
  while (dayMs + DAY_MS < nowMs) {
    const date = getUtcDate(dayMs);
    addPoint('daily', date.slice(0, 4), date, dayMs + DAY_MS);
    dayMs += nowMs - dayMs > 400 * DAY_MS ? 7 * DAY_MS : DAY_MS;
  }
  for (let timeMs = nowMs - 7 * DAY_MS; timeMs < nowMs; timeMs += 20 * MINUTE_MS) {
    addPoint('intraday', getUtcDate(timeMs), timeMs, timeMs);
  }
  return buckets;
}
