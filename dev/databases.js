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
const getIdentifier = (databaseUrl) => pg.escapeIdentifier(getDatabaseName(databaseUrl));

export function replaceDatabaseName(databaseUrl, name) {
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

export async function hasDatabase(databaseUrl) {
  const lookupSql = 'SELECT FROM pg_database WHERE datname = $1';
  const { rowCount } = await queryServer(databaseUrl, lookupSql, [getDatabaseName(databaseUrl)]);
  return rowCount > 0;
}

async function createDatabase(databaseUrl, templateUrl) {
  const template = templateUrl ? `${getIdentifier(templateUrl)} STRATEGY FILE_COPY` : 'template0';
  await queryServer(
    databaseUrl,
    `CREATE DATABASE ${getIdentifier(databaseUrl)} ENCODING 'UTF8' TEMPLATE ${template}`,
  );
}

export async function ensureDatabase(databaseUrl) {
  if (!(await hasDatabase(databaseUrl))) await createDatabase(databaseUrl);
}

export async function renameDatabase(databaseUrl, newUrl) {
  await queryServer(
    databaseUrl,
    `ALTER DATABASE ${getIdentifier(databaseUrl)} RENAME TO ${getIdentifier(newUrl)}`,
  );
}

/**
 * Creates a database with a random name, on the server of the development database. It is empty,
 * or a copy of the database at `templateUrl`.
 */
export async function createTemporaryDatabase(templateUrl) {
  const name = `salgak_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(url, templateUrl);
  return { url, drop: () => queryServer(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
}
