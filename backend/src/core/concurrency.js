import { range } from 'es-toolkit';

/**
 * Calls `action` for each item of an async `generator`, up to `concurrency` at a time. An error
 * ends the iteration, and is thrown once the calls in progress have settled.
 */
export async function forEachConcurrently(generator, concurrency, action) {
  async function consumeItems() {
    for await (const item of generator) await action(item);
  }
  const consumers = range(concurrency).map(consumeItems);
  await Promise.allSettled(consumers);
  await Promise.all(consumers);
}
