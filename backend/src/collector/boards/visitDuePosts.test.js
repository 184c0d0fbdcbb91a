import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { subDays } from 'date-fns';
import { addPosts, findDealOfPost, pollAndVisit } from '../../../test/collecting.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { pollSource } from './pollSource.js';
import { visitDuePosts } from './visitDuePosts.js';

const context = await setUpTestContext();
const simulator = await setUpSimulator(context);
const { clock } = context;
const { boards } = simulator;

const addPost = (postId, fields) =>
  boards.addPost({ board: 'clien', postId, title: '포인트 적립 이벤트', ...fields });

const listVisitedIds = () => simulator.requests.flatMap(({ path }) => path.match(/\d+$/) ?? []);

describe('visitDuePosts', () => {
  it('visits a new post at once, and not again before it is due', async () => {
    addPost('11');
    await pollAndVisit(context, 'clien');
    clock.advance({ minutes: 5 });
    await pollAndVisit(context, 'clien');
    assert.deepEqual(listVisitedIds(), ['11']);
  });

  it('visits new posts before revisits', async () => {
    addPost('11');
    await pollAndVisit(context, 'clien');
    addPost('12', { postedAt: subDays(clock.now(), 1) });
    clock.advance({ minutes: 10 });
    await pollAndVisit(context, 'clien');
    assert.deepEqual(listVisitedIds(), ['11', '12', '11']);
  });

  it('never visits a post that is over three days old when first seen', async () => {
    addPost('11', { postedAt: subDays(clock.now(), 4) });
    await pollAndVisit(context, 'clien');
    assert.deepEqual(listVisitedIds(), []);
  });

  it('finds a deletion in the poll cycle in which the post leaves the list', async () => {
    const [post] = addPosts(simulator, 2, { board: 'clien' });
    await pollAndVisit(context, 'clien');
    boards.deletePost(post);
    await pollAndVisit(context, 'clien');
    assert.equal((await findDealOfPost(context, post)).status, 'deleted');
  });

  it('continues after a post whose page fails', async () => {
    addPost('11', { postedAt: subDays(clock.now(), 1) });
    addPost('12');
    boards.breakBoard('clien', 'forbidden', (route) => route.postId === '12');
    await pollAndVisit(context, 'clien');
    assert.deepEqual(listVisitedIds(), ['12', '11']);
  });

  it('stops while the host is in back-off, and resumes afterwards', async () => {
    addPost('11', { postedAt: subDays(clock.now(), 1) });
    addPost('12');
    boards.breakBoard('clien', 'challenge', (route) => route.postId === '12');
    await pollAndVisit(context, 'clien');
    assert.deepEqual(listVisitedIds(), ['12']);

    clock.advance({ minutes: 5 });
    await pollAndVisit(context, 'clien');
    assert.deepEqual(listVisitedIds(), ['12', '11']);
  });

  it('visits each post once when two workers run at the same time', async () => {
    ['11', '12', '13', '14'].forEach((postId) => addPost(postId));
    await pollSource(context, 'clien');
    await Promise.all([visitDuePosts(context, 'clien'), visitDuePosts(context, 'clien')]);
    assert.deepEqual(listVisitedIds().sort(), ['11', '12', '13', '14']);
  });

  it('stops when the worker shuts down', async () => {
    addPost('11');
    await pollSource(context, 'clien');
    await visitDuePosts(context, 'clien', AbortSignal.abort());
    assert.deepEqual(listVisitedIds(), []);
  });
});
