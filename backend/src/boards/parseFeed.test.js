import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildPage } from '../../test/boardPages.js';
import { applyFeedItem, parseFeed } from './parseFeed.js';

const parseItem = (xml) =>
  parseFeed(buildPage(`<rss><channel><item>${xml}</item></channel></rss>`));

describe('parseFeed', () => {
  it('parses an item whose title is escaped twice', () => {
    const items = parseItem(`<title>M&amp;amp;M 초콜릿</title>
      <link>https://bbs.ruliweb.com/market/board/1020/read/106481</link>
      <description><![CDATA[<img src="//cdn.example/a.webp">]]></description>
      <pubDate>Fri, 08 Jan 2027 11:37:25 +0900</pubDate>`);
    assert.deepEqual(items, [
      {
        postId: '106481',
        title: 'M&M 초콜릿',
        postedAt: new Date('2027-01-08T02:37:25Z'),
        imageUrl: 'https://cdn.example/a.webp',
      },
    ]);
  });

  it('skips an item whose link has no post id', () => {
    assert.deepEqual(parseItem('<title>공지</title><link>https://eomisae.co.kr/fs</link>'), []);
  });
});

describe('applyFeedItem', () => {
  const post = { title: '키보드 (8,9...', isTitleTruncated: true };

  it('completes a truncated title', () => {
    assert.equal(applyFeedItem(post, { title: '키보드 (8,900원)' }).title, '키보드 (8,900원)');
  });

  it('ignores a feed title from before an edit', () => {
    assert.equal(applyFeedItem(post, { title: '키보드 (9,900원)' }).title, '키보드 (8,9...');
  });
});
