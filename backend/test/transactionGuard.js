import { AsyncLocalStorage } from 'node:async_hooks';

/**
 * Makes a query fail if it runs inside `db.runTransaction` without that transaction. Such a query
 * needs a second connection, and deadlocks once transactions hold the whole pool.
 */
export function installTransactionGuard({ db }) {
  const currentTransaction = new AsyncLocalStorage();
  const { runTransaction } = db;
  db.runTransaction = (callback) =>
    runTransaction((transaction) => currentTransaction.run(transaction, callback, transaction));
  db.sequelize.addHook('beforePoolAcquire', () => {
    if (currentTransaction.getStore()) throw new Error('A query was not given its transaction');
  });
}
