import { enqueueSourcePolls } from '../../backend/src/collector/boards/jobs.js';
import { jobs } from '../../backend/src/collector/jobs.js';
import { startJobRunner } from '../../backend/src/core/jobRunner.js';
import { createDemoActivity } from './activity.js';

const ACTIVITY_INTERVAL_MS = 20_000;

/** Keeps the simulated sites changing, and runs the worker's jobs against them. */
export async function startDemoCollector({ context, simulator }) {
  const advanceActivity = createDemoActivity({ simulator, clock: context.clock });
  const timer = setInterval(async () => {
    advanceActivity();
    // In addition to the five-minute schedule, so that the feed visibly moves.
    await enqueueSourcePolls(context);
  }, ACTIVITY_INTERVAL_MS);
  const runner = await startJobRunner(context, jobs);

  async function stop() {
    clearInterval(timer);
    await runner.stop();
  }

  return { stop };
}
