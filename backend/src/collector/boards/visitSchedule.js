import { addMinutes } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

const VISIT_AGES_IN_MINUTES = [
  10,
  30,
  ...[1, 3, 8].map((hours) => hours * minutesInHour),
  ...[1, 2, 3].map((days) => days * minutesInDay),
];

/** Returns the first scheduled visit after `now`, or null once the post is three days old. */
export function computeNextVisitTime(postedAt, now) {
  const visitTimes = VISIT_AGES_IN_MINUTES.map((age) => addMinutes(postedAt, age));
  return visitTimes.find((time) => time > now) ?? null;
}

/** A newly listed post is visited at once, unless its whole schedule is already in the past. */
export function computeFirstVisitTime(postedAt, now) {
  return computeNextVisitTime(postedAt, now) === null ? null : now;
}
