import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { formatAge } from '../utils/formatTime';

const TICK_INTERVAL_MS = 20_000;

function subscribeToClock(onTick) {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers are suspended in the background, so a return to the foreground also counts as a tick.
  const unsubscribe = focusManager.subscribe(onTick);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

/** Returns the age of `time` ("3분 전"), or null without one. Re-renders when the text changes. */
export function useAge(time) {
  return useSyncExternalStore(subscribeToClock, () => (time ? formatAge(time, Date.now()) : null));
}
