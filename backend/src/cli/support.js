import { open } from 'node:fs/promises';
import path from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { cliConfigSchema } from '../config.js';
import { createContext } from '../context.js';
import { parseConfig } from '../core/config.js';
import { OperatorError } from '../core/errors.js';
import { createLogger } from '../core/logger.js';
import { assertMigrated } from '../core/migrations.js';

const LOG_PROGRESS_INTERVAL_MS = 5000;

/** Runs `action` with a database connection. Logs go to standard error, leaving the output clean. */
export async function withContext(action, { requireMigrated = true } = {}) {
  const config = parseConfig(cliConfigSchema, process.env);
  const context = createContext(config, { logger: createLogger(config, process.stderr) });
  try {
    if (requireMigrated) await assertMigrated(context);
    return await action(context);
  } finally {
    await context.db.close();
  }
}

export function printJson(value) {
  console.log(JSON.stringify(value, null, 2));
}

export async function openInputFile(filePath) {
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const file = await open(path.resolve(process.env.INIT_CWD ?? '', filePath)).catch((error) => {
    throw new OperatorError(`Cannot open ${filePath}: ${error.message}`, { cause: error });
  });
  if ((await file.stat()).isDirectory()) {
    await file.close();
    throw new OperatorError(`Cannot open ${filePath}: it is a directory`);
  }
  return file;
}

/** Returns the file's bytes. */
export async function readInputFile(filePath) {
  const file = await openInputFile(filePath);
  return file.readFile().finally(() => file.close());
}

/** Starts a cli-progress bar on standard error. */
export function createProgressBar(label, total) {
  const options = {
    format: `${label} {bar} {percentage}% | {duration_formatted} elapsed`,
    noTTYOutput: true,
    notTTYSchedule: LOG_PROGRESS_INTERVAL_MS,
    linewrap: true,
  };
  const progressBar = new SingleBar(options, Presets.shades_classic);
  progressBar.start(total, 0);
  return progressBar;
}
