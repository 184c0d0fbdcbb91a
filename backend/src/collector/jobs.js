import { accountJobs } from './accounts/jobs.js';
import { alertJobs } from './alerts/jobs.js';
import { boardJobs } from './boards/jobs.js';
import { codeJobs } from './codes/jobs.js';
import { maintenanceJobs } from './maintenance/jobs.js';
import { mallJobs } from './malls/jobs.js';
import { priceJobs } from './prices/jobs.js';

/** @type {import('../core/jobs.js').Job[]} */
export const jobs = [
  ...accountJobs,
  ...boardJobs,
  ...codeJobs,
  ...alertJobs,
  ...mallJobs,
  ...priceJobs,
  ...maintenanceJobs,
];
