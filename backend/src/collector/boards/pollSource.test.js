import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addPosts, completeFirstPoll, findDealOfPost } from '../../../test/collecting.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { pollSource } from './pollSource.js';

const context = await setUpTestContext();
const simulator = await setUpSimulator(context);
const { db, clock } = context;
const { boards } = simulator;

const TITLE = '[G마켓] 농심 신라면 120g 20봉 (9,900원/무료)';
const LONG_TITLE = '[네이버] 스틸시리즈 아크티스 노바 5 무선 게이밍 헤드셋 블랙 (139,460원/무료)';

const listRequestedPages = () =>
  simulator.requests.map(({ path }) => Number(path.match(/page=(\d+)/)?.[1] ?? 1));

describe('pollSource', () => {
  it('stores the first poll of a source silently', async () => {
    const post = boards.addPost({ board: 'ppomppu', title: TITLE });
    await pollSource(context, 'ppomppu');
    assert.equal((await findDealOfPost(context, post)).isSilent, true);
  });

  it('stores later posts as eligible for alerts', async () => {
    await completeFirstPoll(context, simulator, 'ppomppu');
    const post = boards.addPost({ board: 'ppomppu', title: TITLE });
    await pollSource(context, 'ppomppu');
    assert.equal((await findDealOfPost(context, post)).isSilent, false);
  });

  it('stops being silent although one section has never loaded', async () => {
    boards.breakBoard('dealbada', 'not-found', (route) => route.section === 'deal_oversea');
    await completeFirstPoll(context, simulator, 'dealbada');
    const post = boards.addPost({ board: 'dealbada', title: TITLE });
    await pollSource(context, 'dealbada');
    assert.equal((await findDealOfPost(context, post)).isSilent, false);
  });

  it('requests no post page', async () => {
    await completeFirstPoll(context, simulator, 'ppomppu');
    boards.addPost({ board: 'ppomppu', title: TITLE });
    await pollSource(context, 'ppomppu');
    const paths = simulator.requests.map(({ path }) => path);
    assert.deepEqual(paths, ['/zboard/zboard.php?id=ppomppu']);
  });

  it('follows votes and the comment count', async () => {
    const post = boards.addPost({ board: 'ppomppu', title: TITLE });
    await pollSource(context, 'ppomppu');
    boards.editPost(post, { upvotes: 7, downvotes: 2, comments: ['탑승'] });
    await pollSource(context, 'ppomppu');
    const { upvotes, downvotes, sourceComments } = await findDealOfPost(context, post);
    assert.deepEqual([upvotes, downvotes, sourceComments], [7, 2, 1]);
  });

  it('ends a deal that the list marks as ended', async () => {
    const post = boards.addPost({ board: 'ppomppu', title: TITLE });
    await pollSource(context, 'ppomppu');
    boards.endPost(post);
    await pollSource(context, 'ppomppu');
    assert.equal((await findDealOfPost(context, post)).status, 'ended');
  });

  it('does not delete a deal that is missing from the list', async () => {
    const [post] = addPosts(simulator, 2, { board: 'ppomppu' });
    await pollSource(context, 'ppomppu');
    boards.deletePost(post);
    await pollSource(context, 'ppomppu');
    assert.equal((await findDealOfPost(context, post)).status, 'active');
  });

  it('ends a blinded post and keeps its title', async () => {
    const post = boards.addPost({ board: 'quasarzone', title: TITLE });
    await pollSource(context, 'quasarzone');
    boards.editPost(post, { title: '블라인드 처리된 글입니다.' });
    await pollSource(context, 'quasarzone');
    const { status, title } = await findDealOfPost(context, post);
    assert.deepEqual({ status, title }, { status: 'ended', title: TITLE });
  });

  it('skips a post that was blinded before it was seen', async () => {
    boards.addPost({ board: 'quasarzone', title: '블라인드 처리된 글입니다.' });
    await pollSource(context, 'quasarzone');
    assert.equal(await db.Deal.count(), 0);
  });

  it('does not date a deal in the future', async () => {
    const post = boards.addPost({ board: 'clien', title: TITLE, postedAt: new Date('2030-01-01') });
    await pollSource(context, 'clien');
    assert.deepEqual((await findDealOfPost(context, post)).postedAt, clock.now());
  });
});

describe('pollSource paging', () => {
  it('reads one page on the first poll', async () => {
    addPosts(simulator, 25, { board: 'ppomppu' });
    await pollSource(context, 'ppomppu');
    assert.equal(await db.Deal.count(), 20);
  });

  it('pages back until it reaches known posts', async () => {
    addPosts(simulator, 40, { board: 'ppomppu' });
    await completeFirstPoll(context, simulator, 'ppomppu');
    addPosts(simulator, 45, { board: 'ppomppu' });
    await pollSource(context, 'ppomppu');
    assert.deepEqual(listRequestedPages(), [1, 2, 3]);
  });

  it('pages past a known post that is pinned to the top', async () => {
    boards.addPost({ board: 'ppomppu', title: TITLE, isPinned: true });
    await completeFirstPoll(context, simulator, 'ppomppu');
    addPosts(simulator, 25, { board: 'ppomppu' });
    await pollSource(context, 'ppomppu');
    assert.equal(await db.Deal.count(), 26);
  });

  it('stops after five pages', async () => {
    await completeFirstPoll(context, simulator, 'ppomppu');
    addPosts(simulator, 130, { board: 'ppomppu' });
    await pollSource(context, 'ppomppu');
    assert.deepEqual(listRequestedPages(), [1, 2, 3, 4, 5]);
  });

  it('fills the gap that a failed second page left', async () => {
    await completeFirstPoll(context, simulator, 'ppomppu');
    addPosts(simulator, 25, { board: 'ppomppu' });
    boards.breakBoard('ppomppu', 'unavailable', (route) => route.page === '2');
    await pollSource(context, 'ppomppu');
    assert.equal(await db.Deal.count(), 21);

    boards.repairBoard('ppomppu');
    await pollSource(context, 'ppomppu');
    assert.equal(await db.Deal.count(), 26);
  });

  it('C6: stores one deal for a post seen on page 1 and then on page 2', async () => {
    boards.addPost({ board: 'ppomppu', postId: '7', title: TITLE });
    await completeFirstPoll(context, simulator, 'ppomppu');
    addPosts(simulator, 20, { board: 'ppomppu' });
    await pollSource(context, 'ppomppu');
    assert.deepEqual(listRequestedPages(), [1, 2]);
    assert.equal(await db.Deal.count({ where: { title: TITLE } }), 1);
  });
});

describe('pollSource with a feed', () => {
  it('completes a truncated title', async () => {
    const post = boards.addPost({ board: 'ruliweb', title: LONG_TITLE });
    await pollSource(context, 'ruliweb');
    assert.equal((await findDealOfPost(context, post)).title, LONG_TITLE);
  });

  it('stores a post with a whole title before it requests the feed', async () => {
    await completeFirstPoll(context, simulator, 'ruliweb');
    const post = boards.addPost({ board: 'ruliweb', title: '[옥션] 감귤 (9,900원/무료)' });
    const pricesBeforeRequests = [];
    async function fetchPage(url, options) {
      pricesBeforeRequests.push((await findDealOfPost(context, post))?.price);
      return context.fetcher.fetchPage(url, options);
    }
    await pollSource({ ...context, fetcher: { fetchPage } }, 'ruliweb');
    assert.deepEqual(pricesBeforeRequests, [undefined, 9900]);
  });

  it('keeps the full title while the feed is unavailable', async () => {
    const post = boards.addPost({ board: 'ruliweb', title: LONG_TITLE });
    await pollSource(context, 'ruliweb');
    boards.breakBoard('ruliweb', 'unavailable', (route) => route.kind === 'feed');
    await pollSource(context, 'ruliweb');
    assert.equal((await findDealOfPost(context, post)).title, LONG_TITLE);
  });

  it('succeeds in every section although the feeds are blocked', async () => {
    boards.fillEmptySections('eomisae');
    boards.breakBoard('eomisae', 'challenge', (route) => route.kind === 'feed');
    assert.deepEqual(await pollSource(context, 'eomisae'), { postCount: 3, error: undefined });
  });
});
