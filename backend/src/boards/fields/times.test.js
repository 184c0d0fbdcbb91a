import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parsePostTime } from './times.js';

const NEW_YEAR = new Date('2027-01-01T00:03:00+09:00');

describe('parsePostTime', () => {
  it('C2: dates 23:58 five minutes before 00:03 Korean time', () => {
    assert.deepEqual(parsePostTime('23:58', NEW_YEAR), new Date('2026-12-31T14:58:00Z'));
  });

  it('C2: dates 12-31 in the previous year on 1 January', () => {
    assert.deepEqual(parsePostTime('12-31', NEW_YEAR), new Date('2026-12-31T23:59:59+09:00'));
  });

  const expectedTimes = {
    '26.07.04 21:03:32': '2026-07-04T21:03:32+09:00',
    '2026-10-23 16:12:27': '2026-10-23T16:12:27+09:00',
    '2026.08.04 (00:56:00)': '2026-08-04T00:56:00+09:00',
    '2026-07-03T01:12:52.000Z': '2026-07-03T10:12:52+09:00',
    '26/07/03': '2026-07-03T23:59:59+09:00',
    '27.01.01': '2027-01-01T00:03:00+09:00',
    '22분 전': '2026-12-31T23:41:00+09:00',
    '11시간 전': '2026-12-31T13:03:00+09:00',
    방금: '2027-01-01T00:03:00+09:00',
  };
  for (const [text, expected] of Object.entries(expectedTimes)) {
    it(`parses ${text}`, () => assert.deepEqual(parsePostTime(text, NEW_YEAR), new Date(expected)));
  }

  it("allows for a board's clock running ahead across midnight", () => {
    const now = new Date('2026-12-31T23:59:50+09:00');
    assert.deepEqual(parsePostTime('00:00', now), new Date('2027-01-01T00:00:00+09:00'));
  });

  for (const text of [undefined, '', '어느 날', '13-45', '25:61']) {
    it(`returns undefined for "${text}"`, () =>
      assert.equal(parsePostTime(text, NEW_YEAR), undefined));
  }
});
