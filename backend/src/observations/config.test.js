import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { z } from 'zod';
import { parseConfig } from '../core/config.js';
import { observationConfigShape } from './config.js';

const FEED = { mallName: '하이마트', url: 'https://shop.example/ep.txt', format: 'naver-ep' };

const parseVariables = (variables) => parseConfig(z.object(observationConfigShape), variables);
const parseFeeds = (fields) =>
  parseVariables({ MALL_FEEDS: JSON.stringify([{ ...FEED, ...fields }]) }).MALL_FEEDS;

describe('observation config', () => {
  it('has a parser for every default listing', () => {
    const { MALL_LISTING_URLS } = parseVariables({});
    assert.doesNotThrow(() => parseVariables({ MALL_LISTING_URLS: MALL_LISTING_URLS.join(' ') }));
  });

  it('turns listings off with "none"', () => {
    assert.deepEqual(parseVariables({ MALL_LISTING_URLS: 'none' }).MALL_LISTING_URLS, []);
  });

  for (const url of ['https://shop.example/best', 'best']) {
    it(`rejects the listing ${url}`, () => {
      assert.throws(
        () => parseVariables({ MALL_LISTING_URLS: url }),
        /MALL_LISTING_URLS.0: expected/,
      );
    });
  }

  it('takes a feed as a full feed in UTF-8 by default', () => {
    assert.deepEqual(parseFeeds({}), [{ ...FEED, encoding: 'utf-8', isSummary: false }]);
  });

  it('rejects an unknown encoding', () => {
    assert.throws(() => parseFeeds({ encoding: 'hangul' }), /MALL_FEEDS.0.encoding: expected/);
  });

  it('rejects a misspelled feed option', () => {
    assert.throws(() => parseFeeds({ summary: true }), /"summary"/);
  });

  it('rejects feeds that are not JSON', () => {
    assert.throws(
      () => parseVariables({ MALL_FEEDS: FEED.url }),
      /MALL_FEEDS: expected valid JSON/,
    );
  });
});
