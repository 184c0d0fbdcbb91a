import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { differenceInMinutes } from 'date-fns';
import { computeNextVisitTime } from './visitSchedule.js';

const POSTED_AT = new Date('2027-01-08T12:00:00+09:00');

describe('computeNextVisitTime', () => {
  it('spaces visits at growing intervals for three days', () => {
    const ages = [];
    let visitTime = computeNextVisitTime(POSTED_AT, POSTED_AT);
    while (visitTime) {
      ages.push(differenceInMinutes(visitTime, POSTED_AT));
      visitTime = computeNextVisitTime(POSTED_AT, visitTime);
    }
    assert.deepEqual(ages, [10, 30, 60, 180, 480, 1440, 2880, 4320]);
  });

  it('skips the visits that were missed during an outage', () => {
    const now = new Date('2027-01-08T16:00:00+09:00');
    assert.deepEqual(computeNextVisitTime(POSTED_AT, now), new Date('2027-01-08T20:00:00+09:00'));
  });
});
