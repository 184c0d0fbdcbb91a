import { systemClock } from './core/clock.js';
import { createDatabase } from './core/database.js';
import { createLogger } from './core/logger.js';
import { createThreadPool } from './core/threadPool.js';
import { createMetrics } from './metrics/createMetrics.js';
import { defineModels } from './models.js';

/** Builds the dependencies that every process has. `services` adds to them or replaces them. */
export function createContext(config, services = {}) {
  const logger = services.logger ?? createLogger(config);
  return {
    config,
    db: createDatabase(config, defineModels),
    threadPool: createThreadPool({ config, logger }, new URL('./thread.js', import.meta.url)),
    clock: systemClock,
    logger,
    metrics: createMetrics(),
    ...services,
  };
}
