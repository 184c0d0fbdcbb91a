import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addKoreanDays,
  countDaysBetween,
  formatKoreanTime,
  fromKoreanTime,
  toKoreanDay,
} from './koreanTime.js';

describe('Korean time', () => {
  it('starts a new day at 15:00 UTC', () => {
    assert.equal(toKoreanDay(new Date('2026-12-31T14:59:59Z')), '2026-12-31');
    assert.equal(toKoreanDay(new Date('2026-12-31T15:00:00Z')), '2027-01-01');
  });

  it('converts a Korean clock time to an instant', () => {
    assert.equal(fromKoreanTime('2027-01-01', '07:00').toISOString(), '2026-12-31T22:00:00.000Z');
  });

  it('adds days across a leap day', () => {
    assert.equal(addKoreanDays('2028-03-01', -1), '2028-02-29');
  });

  it('counts days across a year boundary', () => {
    assert.equal(countDaysBetween('2026-12-30', '2027-01-02'), 3);
  });

  it('formats an ISO string on the Korean clock', () => {
    assert.equal(formatKoreanTime('2026-12-31T15:03:00Z', 'M월 d일 HH:mm'), '1월 1일 00:03');
  });
});
