// A worker process that is killed at the moment it would send its first push.
import { createDevConfig } from '../../dev/config.js';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { alertJobs } from '../src/collector/alerts/jobs.js';
import { createContext } from '../src/context.js';
import { startJobRunner } from '../src/core/jobRunner.js';

const [databaseUrl, time] = process.argv.slice(2);

const config = createDevConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' });
const pushSender = { send: () => process.kill(process.pid, 'SIGKILL') };
await startJobRunner(
  createContext(config, { clock: createFakeClock(time), pushSender }),
  alertJobs,
);
process.send('started');
