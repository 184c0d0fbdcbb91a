import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { createSimulatorFetcher } from '../../../../dev/simulator/transport.js';
import { AIRPODS_TITLE, createSubscriber, runAlertJobs } from '../../../test/alerts.js';
import { addPosts, completeFirstPoll } from '../../../test/collecting.js';
import { setUpPushProviders } from '../../../test/pushProviders.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { BOARD_NAMES } from '../../boards/index.js';
import { createContext } from '../../context.js';
import { pollSource } from '../boards/pollSource.js';

const context = await setUpTestContext();
const simulator = await setUpSimulator(context);
const { listPushes } = await setUpPushProviders(context);
const { boards } = simulator;

beforeEach(() => createSubscriber(context, { keywords: ['에어팟 프로'] }));

async function pollAndAlert(workerContext, board) {
  await pollSource(workerContext, board);
  await runAlertJobs(workerContext);
}

function restartWorker(test) {
  const { config, clock, pushSender } = context;
  const restarted = createContext(config, { clock, pushSender });
  restarted.fetcher = createSimulatorFetcher(restarted, simulator.transport);
  test.after(() => restarted.db.close());
  return restarted;
}

describe('alerts from polling', () => {
  it("A3: a source's first poll stores 20 matching posts and pushes none", async () => {
    addPosts(simulator, 20, { board: 'ppomppu', title: AIRPODS_TITLE });
    await pollAndAlert(context, 'ppomppu');
    assert.deepEqual([await context.db.Deal.count(), listPushes().length], [20, 0]);
  });

  it('A4: polling the same page after a restart sends no new push', async (test) => {
    await completeFirstPoll(context, simulator, 'ppomppu');
    boards.addPost({ board: 'ppomppu', title: AIRPODS_TITLE });
    await pollAndAlert(context, 'ppomppu');

    await pollAndAlert(restartWorker(test), 'ppomppu');
    assert.equal(listPushes().length, 1);
  });

  it('a deal that is posted on all seven sources is one push', async () => {
    for (const board of BOARD_NAMES) {
      await completeFirstPoll(context, simulator, board);
      boards.addPost({ board, title: AIRPODS_TITLE });
      await pollAndAlert(context, board);
    }
    assert.equal(listPushes().length, 1);
  });
});
