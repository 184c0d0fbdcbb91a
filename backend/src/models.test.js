import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpTestContext } from '../test/testContext.js';

const { db } = await setUpTestContext();

const describeColumn = ({ table, column, type, isRequired }) =>
  `${table}.${column} ${type.toLowerCase()}${isRequired ? ' not null' : ''}`;

function listModelColumns() {
  return Object.values(db.sequelize.models).flatMap((model) =>
    Object.values(model.getAttributes()).map((attribute) => ({
      table: model.tableName,
      column: attribute.field,
      type: attribute.type.toSql(),
      isRequired: attribute.primaryKey || attribute.allowNull === false,
    })),
  );
}

function listDatabaseColumns() {
  return db.select(`
    SELECT relname AS table, attname AS column,
      replace(format_type(atttypid, NULL), ' without time zone', '') AS type,
      attnotnull AS is_required
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'migrations'
      AND attnum > 0 AND NOT attisdropped`);
}

describe('models', () => {
  it('declare exactly the columns that the migrations create', async () => {
    const expected = (await listDatabaseColumns()).map(describeColumn).sort();
    assert.deepEqual(listModelColumns().map(describeColumn).sort(), expected);
  });
});
