import { after, beforeEach } from 'node:test';
import { createDevConfig } from '../../dev/config.js';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/core/migrations.js';
import { resetDatabase } from './resetDatabase.js';

export const TEST_START_TIME = '2027-01-08T12:00:00+09:00';

/**
 * Gives a test file its own migrated database and a fake clock, and resets both before each test.
 * Call it once, at the top level. `environment` overrides configuration variables.
 */
export async function setUpTestContext(environment = {}) {
  const database = await createTemporaryDatabase();
  const config = createDevConfig({
    DATABASE_URL: database.url,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  const context = createContext(config, { clock: createFakeClock(TEST_START_TIME) });

  after(async () => {
    await context.db.close();
    await database.drop();
  });
  await migrateDatabase(context);

  beforeEach(async () => {
    context.clock.set(TEST_START_TIME);
    await resetDatabase(context);
  });
  return context;
}
