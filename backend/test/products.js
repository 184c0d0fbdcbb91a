import { groupBy } from 'es-toolkit';
import { lockCatalog } from '../src/core/locks.js';
import { matchMallItems } from '../src/products/matchMallItems.js';
import { createDeals } from './deals.js';

export function buildTitle(name, price = 10_000) {
  return `[G마켓] ${name} (${price.toLocaleString('en-US')}원/무료)`;
}

/** Ingests one post per name, all at one price, and returns the stored deals. */
export function createNamedDeals(context, names) {
  return createDeals(
    context,
    names.map((name) => ({ title: buildTitle(name) })),
  );
}

/** Matches one mall item per item of `fieldsList`, and returns their product ids. */
export function matchItems(context, fieldsList) {
  const defaults = { itemKey: 'gmarket:1', mallName: 'G마켓', price: 10_000, imageUrl: null };
  const items = fieldsList.map((fields) => ({ ...defaults, ...fields }));
  return context.db.runTransaction(async (transaction) => {
    await lockCatalog(context, transaction);
    return matchMallItems(context, items, transaction);
  });
}

export async function getProductId({ db }, deal) {
  return (await db.Deal.findByPk(deal.id)).productId;
}

/** Returns the names of the linked deals, grouped by product, in the order they were stored. */
export async function listProductGroups({ db }) {
  const deals = await db.select(
    'SELECT name, product_id FROM deals WHERE product_id IS NOT NULL ORDER BY sequence',
  );
  const groups = Object.values(groupBy(deals, (deal) => deal.productId));
  return groups.map((group) => group.map((deal) => deal.name));
}
