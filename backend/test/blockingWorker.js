// A worker process whose only job never finishes. Usage: node blockingWorker.js DATABASE_URL
import { createDevConfig } from '../../dev/config.js';
import { createContext } from '../src/context.js';
import { startJobRunner } from '../src/core/jobRunner.js';

const config = createDevConfig({ DATABASE_URL: process.argv[2], LOG_LEVEL: 'silent' });
const job = { name: 'sample', pool: 'maintenance', run: () => new Promise(() => {}) };
await startJobRunner(createContext(config), [job]);
console.log('started');
