import { accountJobs } from './accounts/jobs.js';
import { alertJobs } from './alerts/jobs.js';
import { priceJobs } from './prices/jobs.js';

/** @type {import('../core/jobs.js').Job[]} */
export const jobs = [...accountJobs, ...alertJobs, ...priceJobs];
