import { Command } from 'commander';
import { countRematchRows, rematchDeals } from '../collector/rematchDeals.js';
import { createProgressBar, printJson, withContext } from './support.js';

async function countLinks({ db }) {
  const [counts] = await db.select(`
    SELECT count(product_id)::integer AS linked_deals,
      (SELECT count(*)::integer FROM products WHERE merged_into_id IS NULL) AS products
    FROM deals`);
  return counts;
}

async function rematchWithProgress(context) {
  const before = await countLinks(context);
  const progressBar = createProgressBar('Matching', await countRematchRows(context));
  try {
    await rematchDeals(context, (rowCount) => progressBar.increment(rowCount));
    progressBar.update(progressBar.getTotal());
  } finally {
    progressBar.stop();
  }
  return { before, after: await countLinks(context) };
}

export function createRematchCommand() {
  return new Command('rematch')
    .description('parse and match stored deals again, with no alert; safe to interrupt')
    .action(async () => printJson(await withContext(rematchWithProgress)));
}
