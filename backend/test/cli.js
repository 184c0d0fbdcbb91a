import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execaNode } from 'execa';

const CLI_URL = new URL('../src/cli/index.js', import.meta.url);

/** Runs the command line with only `env` set. Resolves with `exitCode`, `stdout` and `stderr`. */
export function runCli(args, env = {}) {
  return execaNode(CLI_URL, args, { env, extendEnv: false, nodeOptions: [], reject: false });
}

/** Writes `content` to a file that is removed when `test` ends, and returns its path. */
export async function writeTemporaryFile(test, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'salgak-'));
  test.after(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'input');
  await writeFile(filePath, content);
  return filePath;
}
