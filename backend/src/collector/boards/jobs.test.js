import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createSubscriber, runAlertJobs, setUpFakePushSender } from '../../../test/alerts.js';
import { completeFirstPoll, findDealOfPost } from '../../../test/collecting.js';
import { runPendingJobs } from '../../../test/jobs.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { BOARD_NAMES } from '../../boards/index.js';
import { URGENT_PRIORITY } from '../../core/urgentJobs.js';
import { enqueueSourcePolls } from './jobs.js';
import { pollSource } from './pollSource.js';

const context = await setUpTestContext();
const simulator = await setUpSimulator(context);
const pushes = setUpFakePushSender(context);
const { db } = context;
const { boards } = simulator;

const TITLE = '[G마켓] 농심 신라면 120g 20봉 (9,900원/무료)';

async function runPollCycle() {
  BOARD_NAMES.forEach((board) => boards.fillEmptySections(board));
  await enqueueSourcePolls(context);
  await runPendingJobs(context, { pools: ['polls', 'visits'] });
}

async function pollAndAlert() {
  await pollSource(context, 'ppomppu');
  await runAlertJobs(context);
}

async function listUncollectedBoards() {
  const sources = await db.Source.findAll({ where: { lastSucceededAt: null } });
  return sources.map((source) => source.board);
}

describe('board jobs', () => {
  it('poll the other sources although one is down', async () => {
    boards.breakBoard('arca', 'unavailable');
    await runPollCycle();
    assert.deepEqual(await listUncollectedBoards(), ['arca']);
  });

  it('skip an inactive source', async () => {
    await db.Source.update({ active: false }, { where: { board: 'clien' } });
    await runPollCycle();
    assert.deepEqual(await listUncollectedBoards(), ['clien']);
  });

  it('visit the posts that a poll found', async () => {
    const shopUrl = 'https://www.11st.co.kr/products/1234567';
    const post = boards.addPost({ board: 'ppomppu', title: TITLE, shopUrl });
    await runPollCycle();
    assert.equal((await findDealOfPost(context, post)).shopUrl, shopUrl);
  });

  it('C7: update the price of an edited post without a second keyword alert', async () => {
    await createSubscriber(context, { keywords: ['신라면'] });
    await completeFirstPoll(context, simulator, 'ppomppu');
    const post = boards.addPost({ board: 'ppomppu', title: TITLE });
    await pollAndAlert();
    const { id } = await findDealOfPost(context, post);

    boards.editPost(post, { title: TITLE.replace('9,900', '8,900') });
    await pollAndAlert();

    assert.equal((await db.Deal.findByPk(id)).price, 8900);
    assert.equal(pushes.length, 1);
  });
});

describe('enqueueSourcePolls', () => {
  it('marks the polls as urgent, so that bulk work yields to them', async () => {
    await enqueueSourcePolls(context);
    const priorities = await db.select('SELECT DISTINCT priority FROM graphile_worker.jobs');
    assert.deepEqual(priorities, [{ priority: URGENT_PRIORITY }]);
  });
});
