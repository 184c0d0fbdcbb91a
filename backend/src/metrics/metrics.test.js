import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import supertest from 'supertest';
import {
  AIRPODS_TITLE,
  createSubscriber,
  runAlertJobs,
  runMatchingJobs,
  setUpFakePushSender,
} from '../../test/alerts.js';
import { createApiClient } from '../../test/api.js';
import { createDeal } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';
import { jobs } from '../collector/jobs.js';
import { enqueueJobs } from '../core/jobs.js';
import { recordOutcomes } from '../observations/mallHealth.js';
import { registerDatabaseGauges } from './databaseGauges.js';
import { startMetricsServer } from './metricsServer.js';

const context = await setUpTestContext({ METRICS_PORT: '0' });
const { config, db, clock, metrics } = context;
const api = createApiClient(context);
setUpFakePushSender(context);
registerDatabaseGauges(context, jobs);
beforeEach(() => metrics.registry.resetMetrics());

/** Returns the value that a scrape gives for `series`, as text. */
async function readSeries(series) {
  const lines = (await metrics.registry.metrics()).split('\n');
  return lines.find((line) => line.startsWith(`${series} `))?.slice(series.length + 1);
}

async function startServer(test, port = 0) {
  const server = await startMetricsServer({ metrics, config: { ...config, METRICS_PORT: port } });
  test.after(server.stop);
  return server;
}

describe('the metrics server', () => {
  it('serves the metrics on loopback', async (test) => {
    const { origin } = await startServer(test);
    assert.match(origin, /^http:\/\/127\.0\.0\.1:/);
    await supertest(origin)
      .get('/metrics')
      .expect(200, /^salgak_queue_lag_seconds/m);
  });

  it('takes another port when another process has METRICS_PORT', async (test) => {
    const first = await startServer(test);
    const second = await startServer(test, first.port);
    assert.notEqual(second.port, first.port);
  });

  it('is not part of the public API', async () => {
    await api.get('/metrics').expect(404);
  });
});

describe('database gauges', () => {
  it('give the time since the last successful poll', async () => {
    await db.Source.update({ lastSucceededAt: clock.now() }, { where: { board: 'clien' } });
    clock.advance({ minutes: 7 });
    assert.equal(await readSeries('salgak_poll_age_seconds{source="clien"}'), '420');
  });

  it('give an infinite age for a source that has never succeeded', async () => {
    assert.equal(await readSeries('salgak_poll_age_seconds{source="clien"}'), '+Inf');
  });

  it("give the wait of a pool's oldest due job", async () => {
    await enqueueJobs(context, [
      { name: 'send_deal_alerts', delayMs: -7_200_000 },
      { name: 'send_watch_alerts' },
    ]);
    const lagSeconds = await readSeries('salgak_queue_lag_seconds{pool="alerts"}');
    assert.equal(Math.floor(lagSeconds / 3600), 2);
  });

  it('do not count a job that is not due yet', async () => {
    await enqueueJobs(context, [{ name: 'send_deal_alerts', delayMs: 3_600_000 }]);
    assert.equal(await readSeries('salgak_queue_waiting_jobs{pool="alerts"}'), '0');
  });

  it("give today's outcomes per mall", async () => {
    await recordOutcomes(context, { mallName: 'SSG', counts: { ok: 40, blocked: 2 } });
    assert.equal(await readSeries('salgak_mall_outcomes_today{mall="SSG",outcome="blocked"}'), '2');
  });

  it('are left out while the database is unavailable', async (test) => {
    await metrics.registry.metrics();
    test.mock.method(db, 'select', () => Promise.reject(new Error('connection lost')));
    assert.equal(await readSeries('salgak_poll_age_seconds{source="clien"}'), undefined);
  });
});

describe('process metrics', () => {
  it('label a request with the pattern of its route', async () => {
    await api.get(`/deals/${randomUUID()}`).expect(404);
    const labels = 'method="GET",route="/deals/:id",status="404"';
    assert.equal(await readSeries(`salgak_http_request_duration_seconds_count{${labels}}`), '1');
  });

  it('record the delay from logging an alert to its push', async () => {
    await createSubscriber(context, { keywords: ['에어팟'] });
    await createDeal(context, { title: AIRPODS_TITLE });
    await runMatchingJobs(context);
    clock.advance({ seconds: 3 });
    await runAlertJobs(context);
    assert.equal(await readSeries('salgak_alert_delay_seconds_sum{platform="ios"}'), '3');
  });

  it('count a failed attempt of a job', async () => {
    await enqueueJobs(context, [{ name: 'send_ios_pushes', payload: {} }]);
    await assert.rejects(runAlertJobs(context));
    const labels = 'task="send_ios_pushes",outcome="failure"';
    assert.equal(await readSeries(`salgak_job_duration_seconds_count{${labels}}`), '1');
  });
});
