import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDevConfig } from '../../../dev/config.js';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { withLockHeld } from '../../test/locks.js';
import { createProxiedContext } from '../../test/proxiedContext.js';
import { createContext } from '../context.js';
import { assertMigrated, migrateDatabase } from './migrations.js';

async function createUnmigratedContext(test) {
  const database = await createTemporaryDatabase();
  const context = createContext(
    createDevConfig({ DATABASE_URL: database.url, LOG_LEVEL: 'silent' }),
  );
  test.after(() => context.db.close().then(database.drop));
  return context;
}

describe('migrateDatabase', () => {
  it('applies the migrations in only one of two concurrent runs', async (test) => {
    const context = await createUnmigratedContext(test);
    const results = await Promise.all([migrateDatabase(context), migrateDatabase(context)]);
    assert.deepEqual(results.map((names) => names.length > 0).sort(), [false, true]);
  });

  it('can be repeated after a failure between a migration and its record', async (test) => {
    const context = await createUnmigratedContext(test);
    const { proxiedContext, proxy, close } = await createProxiedContext(context);
    test.after(close);
    await context.db.execute('CREATE TABLE migrations (name text PRIMARY KEY)');
    await withLockHeld(context, 'LOCK migrations IN SHARE MODE', (waitForBlockedSession) =>
      Promise.all([
        assert.rejects(migrateDatabase(proxiedContext)),
        waitForBlockedSession().then(proxy.dropConnections),
      ]),
    );

    const names = await migrateDatabase(context);
    assert.equal(names[0], '001-core.js');
  });
});

describe('assertMigrated', () => {
  it('names the command to run', async (test) => {
    const context = await createUnmigratedContext(test);
    await assert.rejects(assertMigrated(context), /Run: npm run cli -- migrate$/);
  });
});
