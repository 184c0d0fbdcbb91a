import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatKoreanTime } from '@salgak/common/koreanTime';
import { computeDueAt } from './schedule.js';

const NOW = new Date('2027-01-08T12:00:00+09:00');

describe('computeDueAt', () => {
  const cases = [
    [{ lastOutcome: 'ok', missCount: 0 }, '01-09 05:00'],
    [{ lastOutcome: 'ok', missCount: 0, isPriority: true }, '01-08 15:00'],
    [{ lastOutcome: 'sold-out', missCount: 9, isPriority: true }, '01-08 15:00'],
    [{ lastOutcome: 'failed', missCount: 1 }, '01-08 12:30'],
    [{ lastOutcome: 'failed', missCount: 3 }, '01-08 14:00'],
    [{ lastOutcome: 'failed', missCount: 4 }, '01-09 05:00'],
    [{ lastOutcome: 'failed', missCount: 5 }, '01-10 05:00'],
    [{ lastOutcome: 'blocked', missCount: 1, isPriority: true }, '01-09 05:00'],
    [{ lastOutcome: 'disallowed', missCount: 3 }, '01-12 05:00'],
    [{ lastOutcome: 'no-price', missCount: 2000 }, '01-15 05:00'],
    [{ lastOutcome: 'blocked', missCount: 9, isConfigured: true }, '01-09 05:00'],
  ];
  for (const [target, expected] of cases) {
    it(`is ${expected} after a check at noon on 01-08 for ${JSON.stringify(target)}`, () => {
      assert.equal(formatKoreanTime(computeDueAt(target, NOW), 'MM-dd HH:mm'), expected);
    });
  }
});
