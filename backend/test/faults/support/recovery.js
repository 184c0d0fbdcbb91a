import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isEqual, noop, uniq } from 'es-toolkit';
import { BOARD_NAMES } from '../../../src/boards/index.js';
import { POOL_CONCURRENCY } from '../../../src/core/jobs.js';
import { waitUntil } from '../../waitUntil.js';
import { KEYWORD, SECOND_DAY_PRICE } from './workload.js';

const SCHEDULE_INTERVAL_MS = 8000;
const STATE_CHECK_INTERVAL_MS = 300;
// A post that is first seen after two hours, or 24 schedules, causes no alert.
const MAX_SCHEDULE_COUNT = 22;
const REPORTED_LOG_LINE_COUNT = 20;

const STATE_SQL = `SELECT
  (SELECT count(*)::int FROM deals WHERE strpos(title, $keyword) > 0) AS deal_count,
  (SELECT count(*)::int FROM price_points WHERE price = $price) AS price_point_count,
  (SELECT count(*)::int FROM alert_logs WHERE kind = 'keyword') AS keyword_alert_count,
  (SELECT count(*)::int FROM alert_logs WHERE kind = 'price') AS price_alert_count,
  (SELECT count(*)::int FROM worker_heartbeats) AS heartbeat_count,
  ARRAY(SELECT task_identifier FROM graphile_worker.jobs) AS remaining_jobs,
  ARRAY(
    SELECT name FROM hosts WHERE lease_id IS NOT NULL
    UNION SELECT host FROM observation_targets WHERE leased_until IS NOT NULL
  ) AS leased_hosts,
  ARRAY(
    SELECT query FROM pg_stat_activity
    WHERE datname = current_database() AND state LIKE 'idle in transaction%'
  ) AS open_transactions`;

export function waitForEmptyQueue({ db }) {
  return waitUntil(async () => (await db.select('SELECT FROM graphile_worker.jobs')).length === 0);
}

/** Counts what phones show: a repeated push with the same collapse id replaces the first. */
function countNotifications({ apns, fcm }) {
  return uniq([
    ...apns.requests.map(({ token, headers }) => `${token} ${headers['apns-collapse-id']}`),
    ...fcm.requests.map(({ token, message }) => `${token} ${message.android.notification.tag}`),
  ]).length;
}

async function readState({ context, providers, services }) {
  const [state] = await context.db.select(STATE_SQL, { keyword: KEYWORD, price: SECOND_DAY_PRICE });
  const crashed = services.filter((service) => !service.isRunning() && !service.wasKilled());
  return {
    ...state,
    notificationCount: countNotifications(providers),
    crashedServices: crashed.map((service) => service.name),
  };
}

function buildExpectedState({ workload, services }) {
  const keywordAlertCount = workload.subscriberCount * BOARD_NAMES.length;
  const workers = services.filter((service) => service.role === 'worker' && !service.wasKilled());
  return {
    dealCount: BOARD_NAMES.length,
    pricePointCount: workload.itemUrls.length,
    keywordAlertCount,
    priceAlertCount: 1,
    notificationCount: keywordAlertCount + 1,
    heartbeatCount: workers.length * Object.keys(POOL_CONCURRENCY).length,
    remainingJobs: [],
    leasedHosts: [],
    openTransactions: [],
    crashedServices: [],
  };
}

function printLogs(services) {
  for (const { name, logLines } of services) {
    console.error([`${name}:`, ...logLines.slice(-REPORTED_LOG_LINE_COUNT)].join('\n'));
  }
}

/**
 * Asserts that the second day's deals, prices and alerts all arrive once, that nothing stays
 * locked and that no process has crashed. Meanwhile the five-minute schedule runs, sped up.
 */
export async function assertRecovered(cluster, expectedOverrides) {
  const expected = { ...buildExpectedState(cluster), ...expectedOverrides };
  let actual;
  async function hasRecovered() {
    await sleep(STATE_CHECK_INTERVAL_MS);
    actual = await readState(cluster);
    return isEqual(actual, expected);
  }

  for (let count = 0; count < MAX_SCHEDULE_COUNT; count += 1) {
    if (await waitUntil(hasRecovered, SCHEDULE_INTERVAL_MS).catch(noop)) return;
    await cluster.advanceClock({ minutes: 5 });
    await cluster.triggerSchedule();
  }
  printLogs(cluster.services);
  assert.deepEqual(actual, expected);
}
