// A calendar date is a `YYYY-MM-DD` string. It has no time zone and sorts lexicographically.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_PATTERN = /^(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function buildCalendarDate(year, month, day) {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function isCalendarDate(value) {
  const match = typeof value === 'string' && CALENDAR_DATE_PATTERN.exec(value);
  if (!match) {
    return false;
  }
  const daysInMonth = new Date(Date.UTC(Number(match[1]), Number(match[2]), 0)).getUTCDate();
  return Number(match[3]) <= daysInMonth;
}

/** Returns the date that the device's calendar shows at `timeMs`. */
export function getLocalDate(timeMs) {
  const date = new Date(timeMs);
  return buildCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function getUtcDate(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the latest date in effect in any time zone, for validation without the user's zone. */
export function getLatestCurrentDate(timeMs) {
  return getUtcDate(timeMs + 14 * HOUR_MS);
}

export function getUtcMidnightMs(date) {
  return Date.parse(date);
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function addDays(date, dayCount) {
  return getUtcDate(getUtcMidnightMs(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate, endDate) {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / DAY_MS;
}
