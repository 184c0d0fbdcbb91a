import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getMultilineText, loadFragment, parseCount } from './text.js';

describe('parseCount', () => {
  it('parses brackets, separators and abbreviations', () => {
    const texts = ['(12)', '[38]', '1,204', '2.9천', '12.1 k'];
    assert.deepEqual(texts.map(parseCount), [12, 38, 1204, 2900, 12_100]);
  });

  it('returns undefined for a number that no post could reach', () => {
    assert.equal(parseCount('99999999999'), undefined);
  });
});

describe('getMultilineText', () => {
  it('breaks lines at paragraphs and <br>, and drops scripts', () => {
    const body = loadFragment('코드<br>SAVE10<p>오늘<b>만</b></p><script>track()</script>');
    assert.equal(getMultilineText(body), '코드\nSAVE10\n오늘만');
  });
});
