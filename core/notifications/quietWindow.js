import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '../dates/calendarDate.js';

/** Returns the `HH:MM` that clocks in `timeZone` show at `timeMs`. */
function getTimeOfDay(timeMs, timeZone) {
  const offsetMs = tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
  return new Date(timeMs + offsetMs).toISOString().slice(11, 16);
}

function isQuietTime(timeOfDay, { quietStart, quietEnd }) {
  return quietStart <= quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}

/** Returns when the quiet window that contains `nowMs` ends, or null if none contains it. */
export function findQuietWindowEnd(settings, nowMs) {
  if (settings.quietStart === null) {
    return null;
  }
  // Stepping by minutes stays correct when a clock change skips or repeats `quietEnd`.
  let endMs = nowMs - (nowMs % MINUTE_MS);
  while (isQuietTime(getTimeOfDay(endMs, settings.timezone), settings)) {
    endMs += MINUTE_MS;
  }
  return endMs > nowMs ? endMs : null;
}
