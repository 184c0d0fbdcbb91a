import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseExpiry, parseFutureStart } from './offerPeriod.js';

describe('parseExpiry', () => {
  const cases = [
    ['(~1/31)', '2027-01-31'],
    ['1/8~2/3', '2027-02-03'],
    ['(1/18~22)', '2027-01-22'],
    ['1월 8일부터 14일까지', '2027-01-14'],
    ['1월 6일(수) ～ 1월 19일(화)', '2027-01-19'],
    ['2027.01.01 - 2027.03.31', '2027-03-31'],
    ['27.02.28까지', '2027-02-28'],
    ['1월 10일(일) 23:59까지', '2027-01-10'],
    ['만료일: 2027년 2월 1일', '2027-02-01'],
    ['2027년 1월 14일 오전 3:00에 만료', '2027-01-14'],
    ['Expires January 31, 2027', '2027-01-31'],
    ['~12/31', '2026-12-31'],
    ['숙박 기간: ~6/30, 예약 기간: ~1/20', '2027-01-20'],
    ['투숙 기간 2027.06.30까지', null],
    ['소비기한 8.4까지', null],
    ['1월 8일부터', null],
    ['~2/30', null],
    ['5~7.5% 할인', null],
    ['고등어 1.4~1.6kg', null],
    ['잘린 제목 (~1/2...', null],
  ];
  for (const [text, expected] of cases) {
    it(`parses "${text}" as ${expected}`, () => {
      assert.equal(parseExpiry(text, '2027-01-08'), expected);
    });
  }

  it('places a January date that was written in December in the next year', () => {
    assert.equal(parseExpiry('~1/5', '2026-12-28'), '2027-01-05');
  });
});

describe('parseFutureStart', () => {
  const cases = [
    ['(1/18~22)', '2027-01-18'],
    ['1월 18일(월) 17시부터', '2027-01-18'],
    ['2027.02.01 - 2027.03.31', '2027-02-01'],
    ['Starts January 18', '2027-01-18'],
    ['1/8~2/3', null],
    ['10/1~1/31', null],
    ['(~1/31)', null],
    ['~1/31 - 20% 할인', null],
    ['숙박 기간: 2/1~6/30, 예약 기간: ~1/20', null],
    ['고등어 1.9~2.1kg', null],
    ['1월 20일부터 순차 배송', null],
  ];
  for (const [text, expected] of cases) {
    it(`parses "${text}" as ${expected}`, () => {
      assert.equal(parseFutureStart(text, '2027-01-08'), expected);
    });
  }
});
