import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { loadHtml } from './loadHtml.js';

const CP949_BYTES = Buffer.from('8c63bee4b2e1', 'hex');

describe('loadHtml', () => {
  it('C1: decodes CP949-only syllables in a page that declares EUC-KR', () => {
    const body = Buffer.concat([Buffer.from('<meta charset="euc-kr">'), CP949_BYTES]);
    assert.equal(loadHtml(body).text(), '똠얌꿍');
  });

  it('C1: takes the charset from the Content-Type header', () => {
    assert.equal(loadHtml(CP949_BYTES, 'EUC-KR').text(), '똠얌꿍');
  });

  it('returns an empty document for nesting over the depth limit', () => {
    assert.equal(loadHtml(Buffer.from('<div>a'.repeat(100_000))).text(), '');
  });

  it('returns an empty document for an element with too many children', () => {
    assert.equal(loadHtml(Buffer.from('a<br>'.repeat(100_000))).text(), '');
  });

  it('does not count closed elements toward the depth', () => {
    assert.equal(loadHtml(Buffer.from('<p><b>a<i>b</b></i>'.repeat(1000)))('p').length, 1000);
  });

  it('decodes a page that declares no charset as UTF-8', () => {
    assert.equal(loadHtml(Buffer.from('똠얌꿍')).text(), '똠얌꿍');
  });
});
