import { DAY_MS, HOUR_MS, MINUTE_MS } from './calendarDate.js';

const MAX_ELAPSED_DAYS = 7;

/** Returns `{ unit, count }` for "3 hours ago", or null past a week, when a date reads better. */
export function describeElapsedTime(elapsedMs) {
  if (elapsedMs < MINUTE_MS) return { unit: 'now', count: 0 };
  if (elapsedMs < HOUR_MS) return { unit: 'minutes', count: Math.floor(elapsedMs / MINUTE_MS) };
  if (elapsedMs < DAY_MS) return { unit: 'hours', count: Math.floor(elapsedMs / HOUR_MS) };
  const dayCount = Math.floor(elapsedMs / DAY_MS);
  return dayCount <= MAX_ELAPSED_DAYS ? { unit: 'days', count: dayCount } : null;
}
