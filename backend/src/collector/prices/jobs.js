import { refreshDueProducts } from './refreshDueProducts.js';

/** @type {import('../../core/jobs.js').Job[]} */
export const priceJobs = [
  {
    name: 'refresh_due_products',
    pool: 'maintenance',
    cron: '* * * * *',
    maxAttempts: 1,
    run: (context, payload, { abortSignal }) => refreshDueProducts(context, abortSignal),
  },
];
