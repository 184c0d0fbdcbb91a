import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { load } from 'cheerio';
import { findScriptValue, parseLiteral } from './pageData.js';

describe('parseLiteral', () => {
  it('accepts the syntax that JSON does not', () => {
    const source = `{ name: 'undefined', fee: -1, sku: undefined, /* note */ tags: [1,], }`;
    assert.deepEqual(parseLiteral(source), {
      name: 'undefined',
      fee: -1,
      sku: undefined,
      tags: [1],
    });
  });

  it('does not evaluate code', () => {
    assert.deepEqual(parseLiteral('{ price: process.exit(1), id: 7 }'), {
      price: undefined,
      id: 7,
    });
  });

  it('returns undefined for a cut-off literal', () => {
    assert.equal(parseLiteral('{ "price": 19'), undefined);
  });

  it('returns undefined for nesting that overflows the stack', () => {
    assert.equal(parseLiteral('['.repeat(100_000)), undefined);
  });
});

describe('findScriptValue', () => {
  it('finds one of several declarations', () => {
    const $ = load(`<script>var old_code = 'A', code = 'B', next = 'C';</script>`);
    assert.equal(findScriptValue($, 'code'), 'B');
  });

  it('skips a comparison', () => {
    const $ = load(`<script>if (code == 'A') run();</script><script>var code = 'B';</script>`);
    assert.equal(findScriptValue($, 'code'), 'B');
  });
});
