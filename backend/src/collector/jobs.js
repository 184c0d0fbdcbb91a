import { accountJobs } from './accounts/jobs.js';

/** @type {import('../core/jobs.js').Job[]} */
export const jobs = [...accountJobs];
