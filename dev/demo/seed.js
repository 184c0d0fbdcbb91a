import { chunk, compact, uniq } from 'es-toolkit';
import { ingestPosts } from '../../backend/src/collector/ingestPosts.js';
import { propagateDealChanges } from '../../backend/src/collector/propagateChanges.js';
import { OperatorError } from '../../backend/src/core/errors.js';
import { lockCatalog } from '../../backend/src/core/locks.js';
import { identifyMallItem } from '../../backend/src/malls/links/identifyMallItem.js';
import { recordObservations } from '../../backend/src/prices/recordObservations.js';
import { matchMallItems } from '../../backend/src/products/matchMallItems.js';
import { seedAccounts } from './accounts.js';
import { CATALOG } from './catalog/index.js';
import { generatePastPosts, generatePastPrices } from './history.js';
import { listOffers } from './mallOffers.js';
import { createRandom } from './random.js';

// An empty schema marks a database as seeded. It is created in the transaction that seeds it.
const MARKER_SCHEMA = 'demo';
const POST_BATCH_SIZE = 1000;

/** @returns {Promise<'empty' | 'demo' | 'real'>} */
export async function classifyDatabase({ db }, transaction) {
  const [{ hasMarker, hasRows }] = await db.select(
    `SELECT to_regnamespace($schema) IS NOT NULL AS has_marker,
       EXISTS (SELECT FROM deals) OR EXISTS (SELECT FROM products)
         OR EXISTS (SELECT FROM users) OR EXISTS (SELECT FROM discount_codes) AS has_rows`,
    { schema: MARKER_SCHEMA },
    transaction,
  );
  if (hasMarker) return 'demo';
  return hasRows ? 'real' : 'empty';
}

async function seedMallPrices(context, transaction) {
  const offers = CATALOG.flatMap(listOffers).map((offer) => ({
    ...offer,
    itemKey: identifyMallItem(offer.url).itemKey,
    price: offer.item.listPrice,
    category: offer.item.category,
    inStock: true,
  }));
  const productIds = await matchMallItems(context, offers, transaction);
  const observations = offers
    .map((offer, index) => ({ ...offer, productId: productIds[index] }))
    .filter((offer) => offer.productId)
    .flatMap((offer) =>
      generatePastPrices(offer, context.clock.now()).map((price) => ({ ...offer, ...price })),
    );
  await recordObservations(context, observations, transaction);
  const changes = { productIds: uniq(compact(productIds)), isSilent: true };
  await propagateDealChanges(context, changes, transaction);
}

async function seedDeals(context, transaction) {
  const pastPosts = generatePastPosts(context.clock.now(), createRandom('salgak'));
  for (const posts of chunk(pastPosts, POST_BATCH_SIZE)) {
    await ingestPosts(context, { posts, isSilent: true }, transaction);
  }
}

/** Fills an empty database with a year of demo data, through the collector's own pipeline. */
export async function seedDemoData(context) {
  await context.db.runTransaction(async (transaction) => {
    await lockCatalog(context, transaction);
    const content = await classifyDatabase(context, transaction);
    if (content !== 'empty') {
      throw new OperatorError(`Refusing to seed a database that holds ${content} data.`);
    }
    await context.db.execute(`CREATE SCHEMA ${MARKER_SCHEMA}`, {}, transaction);
    await seedMallPrices(context, transaction);
    await seedDeals(context, transaction);
    await seedAccounts(context, transaction);
  });
  await context.db.execute('ANALYZE');
}
