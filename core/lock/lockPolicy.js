import { MINUTE_MS } from '../dates/calendarDate.js';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const LOCK_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Takes the time spent in the background by two clocks. Neither is enough alone: the user can set
 * the wall clock, and the monotonic clock can pause while the device sleeps.
 */
export function isLockDue({ wallElapsedMs, monotonicElapsedMs }) {
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
