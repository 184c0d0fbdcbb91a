import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { waitUntil } from '../../waitUntil.js';

const ENTRY_URL = new URL('serviceEntry.js', import.meta.url);
const START_TIMEOUT_MS = 90_000;

/** Forks an API or a worker process. `name` is also its application name in PostgreSQL. */
export function forkService({ role, name, environment, fakes }) {
  const env = { ...environment, PGAPPNAME: name, FAKES: JSON.stringify(fakes) };
  const child = fork(ENTRY_URL, [role], { env, execArgv: [], silent: true });
  const exit = once(child, 'exit');

  const logLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => logLines.push(line));
  }

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  /** Resolves with the first log record whose message ends with `suffix`. */
  async function waitForLog(suffix) {
    const findLine = () => logLines.find((line) => line.endsWith(`${suffix}"}`));
    await waitUntil(() => findLine() || !isRunning(), START_TIMEOUT_MS);
    if (!findLine()) throw new Error(`${name} exited:\n${logLines.join('\n')}`);
    return JSON.parse(findLine());
  }

  async function setClock(time) {
    child.send(time);
    await Promise.race([once(child, 'message'), exit]);
  }

  /** Sends `signal`, and resolves with the exit code. */
  async function kill(signal) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return {
    name,
    role,
    logLines,
    isRunning,
    waitForLog,
    setClock,
    kill,
    wasKilled: () => child.killed,
  };
}
