import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { load } from 'cheerio';
import { isChallengePage } from './isChallengePage.js';

describe('isChallengePage', () => {
  const challengePages = [
    '<title>Just a moment...</title>',
    '<title>잠시만 기다리십시오…</title>',
    '<script>window._cf_chl_opt = {};</script>',
    '<div id="sec-if-cpt-container"></div>',
    '<title>Access Denied</title><p>errors&#46;edgesuite&#46;net</p>',
  ];
  for (const html of challengePages) {
    it(`recognizes ${html}`, () => assert.equal(isChallengePage(load(html)), true));
  }

  it("ignores Cloudflare's script on an ordinary page", () => {
    const html = '<script src="/cdn-cgi/challenge-platform/scripts/jsd/main.js"></script>';
    assert.equal(isChallengePage(load(html)), false);
  });

  it('ignores a post that quotes a challenge page', () => {
    assert.equal(isChallengePage(load('<p>Just a moment... _cf_chl_opt</p>')), false);
  });
});
