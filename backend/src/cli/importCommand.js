import { Command } from 'commander';
import { ingestPosts } from '../collector/ingestPosts.js';
import { parseImportLine } from './parseImportLine.js';
import { createProgressBar, openInputFile, printJson, withContext } from './support.js';

// Polls wait for the catalog lock while a batch is stored, so batches stay small.
const BATCH_SIZE = 200;
const FIRST_ANALYZE_DEAL_COUNT = 1000;

async function* readPostBatches(file, { onLine, onError }) {
  let lineNumber = 0;
  let posts = [];
  // latin1 passes the bytes through, so that invalid UTF-8 fails its own line only.
  for await (const line of file.readLines({ encoding: 'latin1' })) {
    lineNumber += 1;
    const { post, error } = parseImportLine(Buffer.from(line, 'latin1'));
    if (error) onError(`line ${lineNumber}: ${error}`);
    if (post) posts.push(post);
    onLine(line);
    if (posts.length === BATCH_SIZE) {
      yield posts;
      posts = [];
    }
  }
  if (posts.length > 0) yield posts;
}

async function importFile(context, filePath) {
  const file = await openInputFile(filePath);
  const progressBar = createProgressBar('Importing', (await file.stat()).size);
  const counts = { created: 0, updated: 0, unchanged: 0, rejected: 0 };
  const batches = readPostBatches(file, {
    onLine: (line) => progressBar.increment(line.length + 1),
    onError(message) {
      counts.rejected += 1;
      console.error(message);
    },
  });

  let nextAnalyzeDealCount = FIRST_ANALYZE_DEAL_COUNT;
  try {
    for await (const posts of batches) {
      const changes = await context.db.runTransaction((transaction) =>
        ingestPosts(context, { posts, isSilent: true }, transaction),
      );
      const updatedCount = changes.filter(({ previous }) => previous).length;
      counts.created += changes.length - updatedCount;
      counts.updated += updatedCount;
      counts.unchanged += posts.length - changes.length;

      // The tables grow faster than autovacuum updates the statistics that keep queries indexed.
      if (counts.created >= nextAnalyzeDealCount) {
        await context.db.execute('ANALYZE');
        nextAnalyzeDealCount *= 8;
      }
    }
  } finally {
    progressBar.stop();
  }
  return counts;
}

export function createImportCommand() {
  return new Command('import')
    .description('store past posts as deals, with no alert and no request; safe to repeat')
    .argument('<file>', 'one JSON object a line, with at least board, postId, title and postedAt')
    .action(async (filePath) => {
      const counts = await withContext((context) => importFile(context, filePath));
      printJson(counts);
      if (counts.rejected > 0) process.exitCode = 1;
    });
}
