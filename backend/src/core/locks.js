/** Blocks until this transaction holds the named lock. PostgreSQL releases it when it ends. */
export async function acquireLock({ db }, name, transaction) {
  await db.execute(
    'SELECT pg_advisory_xact_lock(hashtextextended($name, 0))',
    { name },
    transaction,
  );
}

/**
 * Serializes changes to which deals exist and which product each belongs to. Holding it makes
 * two workers agree on one product, and makes `deals.sequence` grow in commit order.
 */
export function lockCatalog(context, transaction) {
  return acquireLock(context, 'catalog', transaction);
}
