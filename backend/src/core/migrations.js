import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import { OperatorError } from './errors.js';
import { createQueueOptions } from './jobs.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function createMigrator({ db }) {
  return new Umzug({
    migrations: { glob: ['*.js', { cwd: MIGRATIONS_DIRECTORY }] },
    context: db.sequelize,
    storage: new SequelizeStorage({ sequelize: db.sequelize, tableName: 'migrations' }),
  });
}

/** Brings the job queue's schema and ours up to date. Returns the names of applied migrations. */
export async function migrateDatabase(context) {
  await context.db.sequelize.authenticate();
  await runMigrations(createQueueOptions(context));
  const migrations = await createMigrator(context).up();
  return migrations.map(({ name }) => name);
}

export async function assertMigrated(context) {
  const pending = await createMigrator(context).pending();
  if (pending.length > 0) {
    throw new OperatorError(
      `The database has ${pending.length} pending migration(s). Run: npm run cli -- migrate`,
    );
  }
}
