import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** Counts down by the clock, because timers stop while the user reads their mail in another app. */
export function useCountdown() {
  const { clock } = useServices();
  const [endMs, setEndMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timerId = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endMs - clock.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timerId);
  }, [clock, endMs, isRunning]);

  function startCountdown(durationSeconds) {
    setEndMs(clock.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, startCountdown };
}
