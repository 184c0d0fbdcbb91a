import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { renderListPage, renderPostPage } from '../../test/boardPages.js';
import { runCli, writeTemporaryFile } from '../../test/cli.js';

async function runOnPage(test, args, body) {
  const { stdout } = await runCli([...args, await writeTemporaryFile(test, body)]);
  return JSON.parse(stdout);
}

describe('read-list', () => {
  it('prints the posts of a page, dated by --at, with no configuration', async (test) => {
    const args = ['read-list', '--at', '2026-03-01T12:00:00+09:00', 'ruliweb'];
    const { posts } = await runOnPage(test, args, renderListPage('ruliweb').body);
    assert.deepEqual([posts[0].postId, posts[0].postedAt], ['7001', '2026-03-01T02:37:00.000Z']);
  });

  it('reports a challenge page as blocked', async (test) => {
    const output = await runOnPage(test, ['read-list', 'arca'], '<title>Just a moment...</title>');
    assert.deepEqual(output, { outcome: 'blocked', posts: [] });
  });

  it('rejects a malformed --at', async () => {
    const { exitCode, stderr } = await runCli(['read-list', 'arca', 'page.html', '--at', 'noon']);
    assert.equal(exitCode, 1);
    assert.match(stderr, /Expected an ISO 8601 time/);
  });
});

describe('read-post', () => {
  it('prints the status, the shop link and the number of comments', async (test) => {
    const { body } = renderPostPage('ppomppu', { shopUrl: 'https://shop.example/1' });
    const { status, shopUrl, comments } = await runOnPage(test, ['read-post', 'ppomppu'], body);
    assert.deepEqual([status, shopUrl, comments], ['active', 'https://shop.example/1', 2]);
  });

  it('takes the HTTP status from --status', async (test) => {
    const output = await runOnPage(test, ['read-post', '--status', '404', 'clien'], '<p>없음</p>');
    assert.equal(output.status, 'deleted');
  });
});
