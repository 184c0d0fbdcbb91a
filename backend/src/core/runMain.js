import { ConnectionError } from 'sequelize';
import { OperatorError } from './errors.js';

function describeFailure(error) {
  if (error instanceof OperatorError) return error.message;
  if (error instanceof ConnectionError) {
    return `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.parent.code}`;
  }
  return error;
}

/** Runs a process's entry function, and exits with status 1 and a readable message if it fails. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
