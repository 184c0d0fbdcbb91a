import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { codeConfigShape } from './config.js';

const parseUrls = (text) => codeConfigShape.OFFER_PAGE_URLS.parse(text);

describe('OFFER_PAGE_URLS', () => {
  it('is a comma-separated list', () => {
    assert.deepEqual(parseUrls('https://kr.trip.com/a, https://www.klook.com/b'), [
      'https://kr.trip.com/a',
      'https://www.klook.com/b',
    ]);
  });

  it('is emptied by "none"', () => {
    assert.deepEqual(parseUrls('none'), []);
  });

  it('rejects a page of an unknown site', () => {
    assert.throws(() => parseUrls('https://site.example/deals'), /expected the URL of a site/);
  });
});
