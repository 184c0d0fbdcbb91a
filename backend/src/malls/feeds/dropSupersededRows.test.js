import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { dropSupersededRows } from './dropSupersededRows.js';
import { FeedError } from './feedError.js';

const collectRows = (rows) => Readable.from(dropSupersededRows(rows)).toArray();

describe('dropSupersededRows', () => {
  it('keeps every invalid row', async () => {
    const rows = [{ error: 'first' }, { error: 'second' }];
    assert.deepEqual(await collectRows(rows), rows);
  });

  it('keeps every item of a feed that is longer than its buffer', async () => {
    const rows = range(60_000).map((id) => ({ id }));
    assert.deepEqual(await collectRows(rows), rows);
  });

  it('yields no row that the lost part of a cut-off feed could supersede', async () => {
    async function* readCutOffFeed() {
      yield { id: 1 };
      throw new FeedError('the feed is cut off inside a row');
    }
    await assert.rejects(dropSupersededRows(readCutOffFeed()).next(), FeedError);
  });
});
