import { camelCase, memoize } from 'es-toolkit';
import pg from 'pg';
import { ConnectionError, DatabaseError, Sequelize } from 'sequelize';
import { createConnectionOptions } from './connectionOptions.js';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;
// SQLSTATEs: connection exception, insufficient resources, operator intervention (which includes a
// statement timeout), a read-only standby and an idle-in-transaction timeout.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57|25006|25P03)/;

const toFieldName = memoize(camelCase);

function renameColumns(rows) {
  const columns = Object.keys(rows[0] ?? {});
  const fields = columns.map((column) => toFieldName(column));
  const emptyRecord = Object.fromEntries(fields.map((field) => [field, null]));
  return rows.map((row) => {
    // V8 stores an object as a slow hash table once many computed keys have been added to it.
    const record = { ...emptyRecord };
    columns.forEach((column, index) => {
      record[fields[index]] = row[column];
    });
    return record;
  });
}

/** Tells an outage or an overload of the database from a defect in a query. */
export function isDatabaseUnavailable(error) {
  if (!(error instanceof DatabaseError)) return error instanceof ConnectionError;
  const isServerReply = error.parent instanceof pg.DatabaseError;
  return !isServerReply || UNAVAILABLE_STATE_PATTERN.test(error.parent.code);
}

/** Opens a connection pool. `defineModels(sequelize)` returns the models to expose by name. */
export function createDatabase(config, defineModels) {
  const timeoutMs = config.DATABASE_TIMEOUT_MS ?? 0;
  const sequelize = new Sequelize(config.DATABASE_URL, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: config.DATABASE_POOL_SIZE, ...(timeoutMs > 0 && { acquire: timeoutMs }) },
    dialectOptions: createConnectionOptions(timeoutMs),
  });

  /** Runs SQL with named `$bind` parameters and returns its rows with camelCase keys. */
  async function select(sql, bind, transaction) {
    const [rows] = await sequelize.query(sql, { bind, transaction });
    return renameColumns(rows);
  }

  async function execute(sql, bind, transaction) {
    await sequelize.query(sql, { bind, transaction });
  }

  /** Runs `callback` in a transaction, and again if PostgreSQL aborts it to break a deadlock. */
  async function runTransaction(callback) {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await sequelize.transaction(callback);
      } catch (error) {
        const isDeadlock = error.parent?.code === DEADLOCK_DETECTED;
        if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  }

  /** Opens the same database on connections of its own. `overrides` replaces config values. */
  function openSeparatePool(overrides) {
    return createDatabase({ ...config, ...overrides }, defineModels);
  }

  return {
    ...defineModels(sequelize),
    sequelize,
    select,
    execute,
    runTransaction,
    openSeparatePool,
    close: () => sequelize.close(),
  };
}
