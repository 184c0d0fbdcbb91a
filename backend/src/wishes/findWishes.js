import { compact } from 'es-toolkit';
import { buildSequencePage } from '../core/sequencePages.js';

export async function findWishedIds({ db }, userId) {
  const wishes = await db.Wish.findAll({
    attributes: ['dealId', 'productId'],
    where: { userId },
    order: ['sequence'],
    raw: true,
  });
  return {
    dealIds: compact(wishes.map((wish) => wish.dealId)),
    productIds: compact(wishes.map((wish) => wish.productId)),
  };
}

export async function findWishPage({ db }, { userId, cursor, limit }) {
  const rows = await db.select(
    `SELECT wishes.*, deals.status AS deal_status, deals.mall_name,
       coalesce(deals.name, products.name) AS name,
       coalesce(deals.image_url, products.image_url) AS image_url,
       coalesce(deals.category, products.category) AS category,
       coalesce(deals.price, products.current_lowest) AS price
     FROM wishes
     LEFT JOIN deals ON deals.id = wishes.deal_id
     LEFT JOIN products ON products.id = wishes.product_id
     WHERE user_id = $userId AND wishes.sequence < $cursor
     ORDER BY wishes.sequence DESC LIMIT $limit + 1`,
    { userId, cursor, limit },
  );
  return { ...buildSequencePage(rows, limit), total: await db.Wish.count({ where: { userId } }) };
}
