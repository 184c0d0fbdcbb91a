import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves with the first truthy result of `getResult`. */
export async function waitUntil(getResult, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within timeoutMs=${timeoutMs}: ${getResult}`);
}
