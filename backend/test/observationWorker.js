// A worker process that only observes simulated malls, for tests that kill it.

import { createDevConfig } from '../../dev/config.js';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { createSimulatorFetcher, createSimulatorTransport } from '../../dev/simulator/transport.js';
import { planObservations } from '../src/collector/malls/planObservations.js';
import { createContext } from '../src/context.js';
import { runPendingJobs } from './jobs.js';

const { SIMULATOR_ORIGIN, CLOCK_TIME } = process.env;
const context = createContext(createDevConfig(process.env), { clock: createFakeClock(CLOCK_TIME) });
const transport = createSimulatorTransport(SIMULATOR_ORIGIN);
context.fetcher = createSimulatorFetcher(context, transport);

await planObservations(context);
await runPendingJobs(context, { pools: ['observations'] });
await Promise.all([transport.close(), context.db.close()]);
