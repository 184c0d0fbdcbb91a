async function listWritableColumns(db) {
  const rows = await db.select(
    `SELECT table_name, string_agg(quote_ident(column_name), ', ') AS column_list
     FROM information_schema.columns
     WHERE table_schema = 'public' AND is_generated = 'NEVER' GROUP BY table_name`,
  );
  return new Map(rows.map((row) => [row.tableName, row.columnList]));
}

/** Copies the rows of every model, and returns a function that restores them. */
export async function createSnapshot({ db }) {
  const tables = Object.values(db.sequelize.models).map((model) => model.tableName);
  await db.execute('CREATE SCHEMA snapshot');
  for (const table of tables) await db.execute(`CREATE TABLE snapshot.${table} AS TABLE ${table}`);
  const columnLists = await listWritableColumns(db);

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  function executeForAllTables(buildSql) {
    const steps = tables.map((table) => `step_${table} AS (${buildSql(table)})`);
    return db.execute(`WITH ${steps.join(', ')} SELECT`);
  }

  return async () => {
    await executeForAllTables((table) => `DELETE FROM ${table}`);
    await executeForAllTables((table) => {
      const columns = columnLists.get(table);
      return `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM snapshot.${table}`;
    });
  };
}
