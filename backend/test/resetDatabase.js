/** Restores the state of a freshly migrated database. */
export async function resetDatabase({ db }) {
  const deletions = Object.values(db.sequelize.models)
    .map((model) => model.tableName)
    .filter((table) => table !== 'sources')
    .map((table) => `deleted_${table} AS (DELETE FROM ${table})`);

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  await db.execute(`
    WITH ${deletions.join(', ')}
    UPDATE sources SET active = true, last_polled_at = NULL, last_succeeded_at = NULL,
      last_error = NULL, consecutive_failures = 0`);
  await db.execute(
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
}
