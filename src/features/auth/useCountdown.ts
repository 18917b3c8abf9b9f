import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

type Countdown = { remainingSeconds: number; restartCountdown: () => void };

/** Counts down from mount by the clock, so that time spent in the e-mail app counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.round((now - startedAt) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
