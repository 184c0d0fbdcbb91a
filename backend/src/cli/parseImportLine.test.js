import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { parseImportLine } from './parseImportLine.js';

const FIELDS = { board: 'clien', postId: '15', title: '감귤', postedAt: '2026-12-01T00:30:00Z' };

const parseFields = (fields) =>
  parseImportLine(Buffer.from(JSON.stringify({ ...FIELDS, ...fields })));

describe('parseImportLine', () => {
  it('builds the address of the post', () => {
    assert.equal(parseFields().post.url, 'https://www.clien.net/service/board/jirum/15');
  });

  it('accepts a numeric post id', () => {
    assert.equal(parseFields({ postId: 15 }).post.postId, '15');
  });

  it('ignores case and spaces in the board name', () => {
    assert.equal(parseFields({ board: ' Clien ' }).post.board, 'clien');
  });

  it('takes a time without an offset as Korean time', () => {
    const { post } = parseFields({ postedAt: '2026-12-01 09:30' });
    assert.equal(post.postedAt.toISOString(), '2026-12-01T00:30:00.000Z');
  });

  it('accepts an offset without a colon', () => {
    const { post } = parseFields({ postedAt: '2026-12-01T09:30:00+0900' });
    assert.equal(post.postedAt.toISOString(), '2026-12-01T00:30:00.000Z');
  });

  it('rejects an ambiguous date', () => {
    assert.match(parseFields({ postedAt: '01/02/2026' }).error, /^postedAt: expected an ISO 8601/);
  });

  it('rejects a blank title', () => {
    assert.equal(parseFields({ title: '  ' }).error, 'title: must not be blank');
  });

  it('drops a shop link that is not a web address', () => {
    assert.equal(parseFields({ shopUrl: 'javascript:alert(1)' }).post.shopUrl, undefined);
  });

  it('rejects a line in another encoding', () => {
    assert.match(parseImportLine(iconv.encode(JSON.stringify(FIELDS), 'cp949')).error, /UTF-8/);
  });
});
