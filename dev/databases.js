import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { OperatorError } from '../backend/src/core/errors.js';

/** Returns `DATABASE_URL`, or by default the local development database. */
export function getDevDatabaseUrl() {
  const user = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@localhost:5432/salgak_dev`;
}

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function queryServer(databaseUrl, sql, values) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error) => {
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${error.message || error.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const lookupSql = 'SELECT FROM pg_database WHERE datname = $1';
  const { rowCount } = await queryServer(databaseUrl, lookupSql, [name]);
  if (rowCount > 0) return;
  const identifier = pg.escapeIdentifier(name);
  await queryServer(
    databaseUrl,
    `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates an empty database with a random name, on the server of the development database. */
export async function createTemporaryDatabase() {
  const name = `salgak_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await ensureDatabase(url);
  return { url, drop: () => queryServer(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
