import { milliseconds } from 'date-fns';

/** A clock that moves only when told to. `advance` takes a date-fns duration. */
export function createFakeClock(startTime) {
  let timeMs = new Date(startTime).getTime();
  return {
    now: () => new Date(timeMs),
    set(time) {
      timeMs = new Date(time).getTime();
    },
    advance(duration) {
      timeMs += milliseconds(duration);
    },
  };
}
