import { workerData } from 'piscina';
import { createDatabase } from './core/database.js';
import { defineModels } from './models.js';

const db = createDatabase(workerData.databaseConfig, defineModels);

/** The copy of an error keeps its message and stack, but not the driver's error in `parent`. */
function describeDatabaseError(error) {
  if (!error.parent?.code) return error;
  return new Error(`${error.parent.message} (code=${error.parent.code})`, { cause: error });
}

/** Runs one call of a function that `offloadToThread` has wrapped. */
export default async function runTask({
  moduleUrl,
  exportName,
  parameters,
  config,
  clockOffsetMs,
}) {
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const taskModule = await import(moduleUrl);
  try {
    return await taskModule[exportName]({ config, db, clock }, ...parameters);
  } catch (error) {
    throw describeDatabaseError(error);
  }
}
