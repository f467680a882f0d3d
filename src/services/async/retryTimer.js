const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Schedules `callback` with exponential backoff. `reset` cancels it and restores the first delay. */
export function createRetryTimer(callback) {
  let delayMs = INITIAL_DELAY_MS;
  let timerId;
  return {
    schedule() {
      clearTimeout(timerId);
      timerId = setTimeout(callback, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timerId);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
