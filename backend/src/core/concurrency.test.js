import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { forEachConcurrently } from './concurrency.js';

async function* generateNumbers(count, finalError) {
  yield* range(count);
  if (finalError) throw finalError;
}

function createRecorder() {
  const recorder = { finishedItems: [], runningCount: 0, maxRunningCount: 0 };
  recorder.recordItem = async (item) => {
    recorder.runningCount += 1;
    recorder.maxRunningCount = Math.max(recorder.maxRunningCount, recorder.runningCount);
    await setImmediate();
    recorder.runningCount -= 1;
    recorder.finishedItems.push(item);
  };
  return recorder;
}

describe('forEachConcurrently', () => {
  it('calls the action once for each item', async () => {
    const { recordItem, finishedItems } = createRecorder();
    await forEachConcurrently(generateNumbers(7), 3, recordItem);
    assert.deepEqual(finishedItems, range(7));
  });

  it('overlaps as many calls as its concurrency', async () => {
    const recorder = createRecorder();
    await forEachConcurrently(generateNumbers(7), 3, recorder.recordItem);
    assert.equal(recorder.maxRunningCount, 3);
  });

  it("finishes the calls in progress before it throws the generator's error", async () => {
    const { recordItem, finishedItems } = createRecorder();
    const generator = generateNumbers(2, new Error('cut off'));
    await assert.rejects(forEachConcurrently(generator, 3, recordItem), /cut off/);
    assert.deepEqual(finishedItems, [0, 1]);
  });

  it('takes no further item after a call has failed', async () => {
    const { recordItem, finishedItems } = createRecorder();
    const action = (item) => (item === 1 ? Promise.reject(new Error('failed')) : recordItem(item));
    await assert.rejects(forEachConcurrently(generateNumbers(7), 2, action), /failed/);
    assert.deepEqual(finishedItems, [0]);
  });
});
