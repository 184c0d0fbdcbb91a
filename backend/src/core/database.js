import { camelCase, mapKeys, memoize } from 'es-toolkit';
import { QueryTypes, Sequelize } from 'sequelize';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;
const CONNECTION_TIMEOUT_MS = 10_000;

const toFieldName = memoize(camelCase);

/** Opens a connection pool. `defineModels(sequelize)` returns the models to expose by name. */
export function createDatabase(config, defineModels) {
  const sequelize = new Sequelize(config.DATABASE_URL, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: config.DATABASE_POOL_SIZE },
    dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, keepAlive: true },
  });

  /** Runs SQL with named `$bind` parameters and returns its rows with camelCase keys. */
  async function select(sql, bind, transaction) {
    const rows = await sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });
    return rows.map((row) => mapKeys(row, (value, column) => toFieldName(column)));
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

  const close = () => sequelize.close();
  return { ...defineModels(sequelize), sequelize, select, execute, runTransaction, close };
}
