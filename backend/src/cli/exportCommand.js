import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { withContext } from './support.js';

const BATCH_SIZE = 2000;

function findDealsAfter({ db }, lastSequence) {
  return db.select(
    `SELECT sequence, board, source_post_id AS post_id, title, url, posted_at, status,
       board_category, board_price, board_mall, board_shipping, shop_url, image_url,
       upvotes, downvotes, source_comments, deals.id, deals.name, price, shipping_fee, mall_name,
       price_condition, category, tags, product_id
     FROM deals JOIN sources ON sources.id = source_id
     WHERE sequence > $lastSequence ORDER BY sequence LIMIT $batchSize`,
    { lastSequence, batchSize: BATCH_SIZE },
  );
}

async function* generateLines(context) {
  let deals = await findDealsAfter(context, 0);
  while (deals.length > 0) {
    yield deals.map(({ sequence, ...deal }) => `${JSON.stringify(deal)}\n`).join('');
    deals = await findDealsAfter(context, deals.at(-1).sequence);
  }
}

export function createExportCommand() {
  return new Command('export')
    .description('print every deal as one line of JSON, in a form that import accepts')
    .action(() => withContext((context) => pipeline(generateLines(context), process.stdout)));
}
