import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { createApiClient } from '../../../test/api.js';
import { completeFirstPoll } from '../../../test/collecting.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { pollSource } from './pollSource.js';

const context = await setUpTestContext();
const simulator = await setUpSimulator(context);
const api = createApiClient(context);
const { db, clock } = context;
const { boards } = simulator;

async function pollRepeatedly(pollCount) {
  for (let count = 0; count < pollCount; count += 1) {
    await pollSource(context, 'ppomppu');
    clock.advance({ minutes: 5 });
  }
}

async function listDelayedSources() {
  const { body } = await api.get('/sources');
  return body.items.filter((source) => source.isDelayed).map((source) => source.name);
}

const findSource = () => db.Source.findOne({ where: { board: 'ppomppu' }, raw: true });
const countActiveDeals = () => db.Deal.count({ where: { status: 'active' } });

describe('source health', () => {
  beforeEach(async () => {
    boards.addPost({ board: 'ppomppu', title: '[G마켓] 농심 신라면 120g 20봉 (9,900원/무료)' });
    await completeFirstPoll(context, simulator, 'ppomppu');
  });

  it('C3: fails a poll whose row class was renamed, and deletes nothing', async () => {
    boards.breakBoard('ppomppu', 'renamed-rows');
    await pollRepeatedly(1);
    assert.match((await findSource()).lastError, /^unrecognized: .* has no deal rows/);
    assert.equal(await countActiveDeals(), 1);
  });

  it('C3: reports the source as delayed on the third failure and no earlier', async () => {
    boards.breakBoard('ppomppu', 'renamed-rows');
    await pollRepeatedly(2);
    assert.deepEqual(await listDelayedSources(), []);
    await pollRepeatedly(1);
    assert.deepEqual(await listDelayedSources(), ['뽐뿌']);
  });

  it('C4: records a challenge page as blocked and keeps the deals', async () => {
    boards.breakBoard('ppomppu', 'challenge');
    await pollRepeatedly(1);
    assert.match((await findSource()).lastError, /^blocked/);
    assert.equal(await countActiveDeals(), 1);
  });

  it('C4: requests a blocked list less and less often', async () => {
    boards.breakBoard('ppomppu', 'challenge');
    await pollRepeatedly(12);
    assert.equal(simulator.requests.length, 5);
  });

  it('C5: flags a source after three 503 answers and clears it on the next 200', async () => {
    boards.breakBoard('ppomppu', 'unavailable');
    await pollRepeatedly(3);
    assert.deepEqual(await listDelayedSources(), ['뽐뿌']);

    boards.repairBoard('ppomppu');
    await pollRepeatedly(1);
    assert.deepEqual(await listDelayedSources(), []);
    assert.equal((await findSource()).lastError, null);
  });

  it('keeps the time of the last success when a poll fails', async () => {
    boards.breakBoard('ppomppu', 'connection-reset');
    await pollRepeatedly(1);
    const { lastSucceededAt, lastPolledAt } = await findSource();
    assert.deepEqual(lastSucceededAt, new Date('2027-01-08T12:00:00+09:00'));
    assert.deepEqual(lastPolledAt, new Date('2027-01-08T12:05:00+09:00'));
  });

  it('counts an unexpected error as a failed poll and rethrows it', async () => {
    context.fetcher = { fetchPage: () => Promise.reject(new TypeError('defect')) };
    await assert.rejects(pollSource(context, 'ppomppu'), TypeError);
    assert.equal((await findSource()).consecutiveFailures, 1);
  });
});
