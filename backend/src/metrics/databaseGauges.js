import { toKoreanDay } from '@salgak/common/koreanTime';
import { Gauge } from 'prom-client';

function selectPollAges({ db, clock }) {
  return db.select(
    `SELECT board AS source,
       coalesce(extract(epoch FROM $now - last_succeeded_at)::float, 'Infinity') AS value
     FROM sources WHERE active`,
    { now: clock.now() },
  );
}

function selectPollFailures({ db }) {
  return db.select(
    'SELECT board AS source, consecutive_failures AS value FROM sources WHERE active',
  );
}

/** Computes the SQL expression `aggregate` over each pool's jobs that are due and unclaimed. */
function selectFromWaitingJobs({ db }, jobs, aggregate) {
  return db.select(
    `SELECT task.pool, coalesce(${aggregate}, 0)::float AS value
     FROM unnest($names::text[], $pools::text[]) AS task(name, pool)
     LEFT JOIN graphile_worker.jobs ON task_identifier = task.name
       AND run_at <= now() AND locked_at IS NULL AND attempts < max_attempts
     GROUP BY task.pool`,
    { names: jobs.map((job) => job.name), pools: jobs.map((job) => job.pool) },
  );
}

function selectMallOutcomes({ db, clock }) {
  return db.select(
    'SELECT mall_name AS mall, outcome, count AS value FROM mall_outcomes WHERE day = $today',
    { today: toKoreanDay(clock.now()) },
  );
}

/** `selectRows(context, jobs)` resolves with one `{ ...labels, value }` per time series. */
const GAUGES = [
  {
    name: 'salgak_poll_age_seconds',
    help: 'Time since the last successful poll of an active source',
    labelNames: ['source'],
    selectRows: selectPollAges,
  },
  {
    name: 'salgak_poll_consecutive_failures',
    help: 'Failed polls of an active source since its last successful one',
    labelNames: ['source'],
    selectRows: selectPollFailures,
  },
  {
    name: 'salgak_queue_lag_seconds',
    help: 'Time that the oldest due job has waited for a slot',
    labelNames: ['pool'],
    selectRows: (context, jobs) =>
      selectFromWaitingJobs(context, jobs, 'extract(epoch FROM now() - min(run_at))'),
  },
  {
    name: 'salgak_queue_waiting_jobs',
    help: 'Due jobs that wait for a slot',
    labelNames: ['pool'],
    selectRows: (context, jobs) => selectFromWaitingJobs(context, jobs, 'count(id)'),
  },
  {
    name: 'salgak_mall_outcomes_today',
    help: 'Observed items and failed requests on the current Korean day',
    labelNames: ['mall', 'outcome'],
    selectRows: selectMallOutcomes,
  },
];

function registerGauge(context, jobs, { selectRows, ...options }) {
  const { logger, metrics } = context;
  const gauge = new Gauge({ ...options, registers: [metrics.registry], collect: updateGauge });

  async function updateGauge() {
    // Reporting no series keeps the process's other metrics available during an outage.
    const rows = await selectRows(context, jobs).catch((error) => {
      logger.warn({ err: error, metric: options.name }, 'metric query failed');
      return [];
    });
    gauge.reset();
    rows.forEach(({ value, ...labels }) => gauge.set(labels, value));
  }
}

/** Registers the gauges that are read from the database on each scrape. */
export function registerDatabaseGauges(context, jobs) {
  GAUGES.forEach((definition) => registerGauge(context, jobs, definition));
}
