import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startCluster } from './support/cluster.js';
import { assertRecovered } from './support/recovery.js';
import { collectSecondDay } from './support/workload.js';

const FAULTS_BY_BOARD = {
  ppomppu: 'hang',
  ruliweb: 'drip',
  clien: 'redirect-loop',
  quasarzone: 'endless-body',
  arca: 'compression-bomb',
};
const HEALTHY_BOARDS_STATE = { dealCount: 2, keywordAlertCount: 40, notificationCount: 41 };

async function collectFromBrokenBoards(test) {
  const options = { subscriberCount: 20, fetcherOptions: { timeoutMs: 5000 } };
  const cluster = await startCluster(test, options);
  for (const [board, fault] of Object.entries(FAULTS_BY_BOARD)) {
    cluster.simulator.boards.breakBoard(board, fault);
  }
  await collectSecondDay(cluster);
  await assertRecovered(cluster, HEALTHY_BOARDS_STATE);
  return cluster;
}

async function listErrorCodes({ db }) {
  const sources = await db.Source.findAll({ order: ['id'] });
  return sources.flatMap(({ lastError }) => lastError?.split(':')[0] ?? []);
}

describe('boards that hang, drip, redirect for ever or send an unbounded body', () => {
  it('fail their own polls only, each with its reason', async (test) => {
    const { context } = await collectFromBrokenBoards(test);
    const expected = ['timeout', 'timeout', 'too_many_redirects', 'too_large', 'too_large'];
    assert.deepEqual(await listErrorCodes(context), expected);
  });

  it('lose nothing once they are repaired', async (test) => {
    const cluster = await collectFromBrokenBoards(test);
    Object.keys(FAULTS_BY_BOARD).forEach(cluster.simulator.boards.repairBoard);
    await cluster.triggerSchedule();
    await assertRecovered(cluster);
  });
});
