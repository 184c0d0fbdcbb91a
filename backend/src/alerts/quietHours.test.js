import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fromKoreanTime } from '@salgak/common/koreanTime';
import { getQuietEnd, isQuietTime } from './quietHours.js';

const OVERNIGHT = { quietStart: '23:00', quietEnd: '07:00' };
const DAYTIME = { quietStart: '09:00', quietEnd: '18:00' };

describe('isQuietTime', () => {
  const cases = [
    [OVERNIGHT, '22:59:59', false],
    [OVERNIGHT, '23:00:00', true],
    [OVERNIGHT, '00:00:00', true],
    [OVERNIGHT, '06:59:59', true],
    [OVERNIGHT, '07:00:00', false],
    [DAYTIME, '08:59:59', false],
    [DAYTIME, '09:00:00', true],
    [DAYTIME, '18:00:00', false],
    [{ quietStart: '23:00', quietEnd: '23:00' }, '23:00:00', false],
    [{ quietStart: null, quietEnd: null }, '03:00:00', false],
  ];
  for (const [quietHours, clockTime, expected] of cases) {
    it(`is ${expected} at ${clockTime} for ${quietHours.quietStart}-${quietHours.quietEnd}`, () => {
      assert.equal(isQuietTime(quietHours, fromKoreanTime('2027-01-08', clockTime)), expected);
    });
  }
});

describe('getQuietEnd', () => {
  it('is the next morning before midnight', () => {
    const quietEnd = getQuietEnd(OVERNIGHT, new Date('2026-12-31T23:30+09:00'));
    assert.deepEqual(quietEnd, new Date('2027-01-01T07:00+09:00'));
  });

  it('is the same morning after midnight', () => {
    const quietEnd = getQuietEnd(OVERNIGHT, new Date('2027-01-01T00:30+09:00'));
    assert.deepEqual(quietEnd, new Date('2027-01-01T07:00+09:00'));
  });
});
