import supertest from 'supertest';
import { createDevConfig } from '../../../../dev/config.js';
import { createFakeClock } from '../../../../dev/fakes/fakeClock.js';
import { createSimulatorFetcher } from '../../../../dev/simulator/transport.js';
import { jobs } from '../../../src/collector/jobs.js';
import { createContext } from '../../../src/context.js';
import { enqueueScheduledJobs } from '../../../src/core/jobRunner.js';
import { migrateDatabase } from '../../../src/core/migrations.js';
import { TEST_START_TIME } from '../../testContext.js';
import { startExternalServices } from './externalServices.js';
import { waitForEmptyQueue } from './recovery.js';
import { forkService } from './serviceProcess.js';
import { seedWorkload, WORKLOAD_ENVIRONMENT } from './workload.js';

const ROLES = ['api', 'api', 'worker', 'worker'];

// Production's timeouts would make each test wait for minutes.
export const HEARTBEAT_TIMEOUT_MS = 9000;
const SERVICE_ENVIRONMENT = {
  PORT: '0',
  METRICS_PORT: '0',
  // Black-holed connections and their replacements must fit the default max_connections.
  DATABASE_POOL_SIZE: '4',
  DATABASE_TIMEOUT_MS: '8000',
  HEARTBEAT_TIMEOUT_MS: String(HEARTBEAT_TIMEOUT_MS),
  PUSH_TIMEOUT_MS: '8000',
};

function createDirectContext({ database, simulator }, clock) {
  const environment = { ...WORKLOAD_ENVIRONMENT, DATABASE_URL: database.url, LOG_LEVEL: 'silent' };
  const context = createContext(createDevConfig(environment), { clock });
  return { ...context, fetcher: createSimulatorFetcher(context, simulator.transport) };
}

/**
 * Starts two API and two worker processes over a seeded database, for the duration of `test`.
 * `context` is the test's own, and bypasses the proxies. Other options go to `seedWorkload`.
 */
export async function startCluster(test, { environment, fetcherOptions, ...workloadOptions } = {}) {
  const clock = createFakeClock(TEST_START_TIME);
  const external = await startExternalServices(clock);
  const { simulator, inbox, providers, proxies } = external;
  const context = createDirectContext(external, clock);
  const services = [];
  test.after(async () => {
    await Promise.all(services.map((service) => service.kill('SIGKILL')));
    await context.db.close();
    await external.stop();
  });

  /** Resolves with the started process. An API's `client` is a supertest client for it. */
  async function startService(role) {
    const service = forkService({
      role,
      name: `${role}-${services.length}`,
      environment: {
        ...external.environment,
        ...WORKLOAD_ENVIRONMENT,
        ...SERVICE_ENVIRONMENT,
        ...environment,
      },
      fakes: { ...external.fakes, fetcherOptions, time: clock.now() },
    });
    services.push(service);
    const { origin, metricsOrigin } = await service.waitForLog('started');
    return { ...service, client: origin && supertest(origin), metricsOrigin };
  }

  async function advanceClock(duration) {
    clock.advance(duration);
    const liveServices = services.filter((service) => service.isRunning() && !service.wasKilled());
    await Promise.all(liveServices.map((service) => service.setClock(clock.now())));
  }

  await migrateDatabase(context);
  const workload = await seedWorkload(context, simulator, workloadOptions);
  const startedServices = await Promise.all(ROLES.map(startService));
  await waitForEmptyQueue(context);

  return {
    context,
    simulator,
    inbox,
    providers,
    proxies,
    workload,
    services,
    apis: startedServices.filter(({ role }) => role === 'api'),
    workers: startedServices.filter(({ role }) => role === 'worker'),
    findService: (name) => services.find((service) => service.name === name),
    startService,
    advanceClock,
    /** Does what cron does when it is due, since cron follows the real clock. */
    triggerSchedule: () => enqueueScheduledJobs(context, jobs),
  };
}
