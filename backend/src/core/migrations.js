import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { Umzug } from 'umzug';
import { OperatorError } from './errors.js';
import { createQueueOptions } from './jobs.js';
import { acquireLock } from './locks.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

// Umzug's SequelizeStorage cannot join a transaction, so it records a migration after its commit.
function createStorage({ db }, transaction) {
  async function listAppliedNames() {
    const [table] = await db.select("SELECT to_regclass('migrations') AS id", {}, transaction);
    const rows = table.id ? await db.select('SELECT name FROM migrations', {}, transaction) : [];
    return rows.map((row) => row.name);
  }

  return {
    executed: listAppliedNames,
    logMigration: ({ name }) =>
      db.execute('INSERT INTO migrations VALUES ($name)', { name }, transaction),
    unlogMigration: ({ name }) =>
      db.execute('DELETE FROM migrations WHERE name = $name', { name }, transaction),
  };
}

/** A migration receives `{ query(sql) }`, which runs in `transaction`, as its context. */
function createMigrator(context, transaction) {
  return new Umzug({
    migrations: { glob: ['*.js', { cwd: MIGRATIONS_DIRECTORY }] },
    context: { query: (sql) => context.db.sequelize.query(sql, { transaction }) },
    storage: createStorage(context, transaction),
  });
}

/**
 * Brings the job queue's schema and ours up to date, and returns the names of applied migrations.
 * Ours commit together with their records or not at all, and concurrent runs take turns.
 */
export function migrateDatabase(context) {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    await acquireLock(context, 'migrations', transaction);
    await runMigrations(createQueueOptions(context));
    await db.execute(
      'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
      {},
      transaction,
    );
    const migrations = await createMigrator(context, transaction).up();
    return migrations.map(({ name }) => name);
  });
}

export async function assertMigrated(context) {
  const pending = await createMigrator(context).pending();
  if (pending.length > 0) {
    throw new OperatorError(
      `The database has ${pending.length} pending migration(s). Run: npm run cli -- migrate`,
    );
  }
}
