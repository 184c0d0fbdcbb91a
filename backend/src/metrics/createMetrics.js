import { Counter, Histogram, Registry } from 'prom-client';

/** Creates the metrics that a process records about its own work. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'salgak_http_request_duration_seconds',
      help: 'Time to answer an API request',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    jobDuration: new Histogram({
      name: 'salgak_job_duration_seconds',
      help: 'Time to run one attempt of a job',
      labelNames: ['task', 'outcome'],
      buckets: [0.01, 0.1, 1, 10, 60, 600],
      registers,
    }),
    queueRestarts: new Counter({
      name: 'salgak_queue_restarts_total',
      help: 'Attempts to restart the job pools after a queue failure',
      registers,
    }),
    pushes: new Counter({
      name: 'salgak_pushes_total',
      help: 'Push requests by outcome',
      labelNames: ['platform', 'outcome'],
      registers,
    }),
    alertDelay: new Histogram({
      name: 'salgak_alert_delay_seconds',
      help: 'Time from logging an alert until a provider accepts its push, without digests',
      labelNames: ['platform'],
      buckets: [0.1, 0.25, 0.5, 1, 2.5, 10, 60, 600, 3600],
      registers,
    }),
  };
}
