import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FeedError } from '../../malls/feeds/feedError.js';
import { HOST_LEASE_TIMEOUT_MS } from './fetchMallPage.js';

// A chunk is parsed without a pause, so a large one would delay the process's other jobs.
const CHUNK_BYTES = 8192;

/** The file is unlinked at once, so its space is freed even if the process is killed. */
async function openTemporaryFile() {
  const filePath = path.join(tmpdir(), `salgak-feed-${randomUUID()}`);
  const file = await open(filePath, 'wx+');
  await unlink(filePath);
  return file;
}

/**
 * Downloads a feed to disk and resolves with the result of `consume(stream)`. Matching new items
 * is far slower than the network, and servers drop a connection that is read slowly.
 */
export async function downloadFeed({ fetcher }, { url, host }, consume) {
  const file = await openTemporaryFile();
  async function saveResponse({ status, body }) {
    if (status !== 200) throw new FeedError(`${host} answered status=${status}`);
    await file.writeFile(body);
  }

  try {
    await fetcher.fetchStream(url, saveResponse, { leaseTimeoutMs: HOST_LEASE_TIMEOUT_MS });
    return await consume(file.createReadStream({ start: 0, highWaterMark: CHUNK_BYTES }));
  } finally {
    await file.close();
  }
}
