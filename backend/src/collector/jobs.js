/** @type {import('../core/jobs.js').Job[]} */
export const jobs = [];
