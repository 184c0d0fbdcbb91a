/** Copies the rows of every model, and returns a function that restores them. */
export async function createSnapshot({ db }) {
  const tables = Object.values(db.sequelize.models).map((model) => model.tableName);
  await db.execute('CREATE SCHEMA snapshot');
  for (const table of tables) await db.execute(`CREATE TABLE snapshot.${table} AS TABLE ${table}`);

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  function executeForAllTables(buildSql) {
    const steps = tables.map((table) => `step_${table} AS (${buildSql(table)})`);
    return db.execute(`WITH ${steps.join(', ')} SELECT`);
  }

  return async () => {
    await executeForAllTables((table) => `DELETE FROM ${table}`);
    await executeForAllTables((table) => `INSERT INTO ${table} TABLE snapshot.${table}`);
  };
}
