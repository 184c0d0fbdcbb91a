import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick) {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Counts down to `timestamp`. It reads the clock, so time spent in another app counts too. */
export function useSecondsUntil(timestamp) {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((timestamp - Date.now()) / millisecondsInSecond)),
  );
}
