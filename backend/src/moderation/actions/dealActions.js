import { z } from 'zod';
import { ingestPosts } from '../../collector/ingestPosts.js';
import { setDealPriceVoided } from '../../collector/prices/priceCorrections.js';
import { relinkDeal } from '../../collector/productCorrections.js';
import { NotFoundError } from '../../core/errors.js';
import { lockCatalog } from '../../core/locks.js';
import { closeReports } from '../reports.js';

/** Includes the cross-posts, since the feed would otherwise show one of them as on sale. */
async function applyEnding(context, { id: dealId, isEnded }, transaction) {
  await lockCatalog(context, transaction);
  const posts = await context.db.select(
    `UPDATE deals SET is_marked_ended = $isEnded FROM sources
     WHERE sources.id = source_id AND (
       deals.id = $dealId
       OR cross_post_group_id = (SELECT cross_post_group_id FROM deals WHERE id = $dealId)
     )
     RETURNING board, source_post_id AS post_id`,
    { dealId, isEnded },
    transaction,
  );
  if (posts.length === 0) throw new NotFoundError('핫딜을 찾을 수 없어요.');

  await ingestPosts(context, { posts }, transaction);
  if (isEnded) await closeReports(context, { dealId, reason: 'ended' }, transaction);
}

async function applyRelink(context, { id: dealId, productId }, transaction) {
  const productIds = await relinkDeal(context, { dealId, productId }, transaction);
  await closeReports(context, { dealId, reason: 'wrong_match' }, transaction);
  return { productIds };
}

async function applyPriceVoiding(context, { id: dealId, isVoided }, transaction) {
  await setDealPriceVoided(context, { dealId, isVoided }, transaction);
  if (isVoided) await closeReports(context, { dealId, reason: 'wrong_price' }, transaction);
}

export const dealActions = [
  {
    name: 'end_deal',
    path: '/deals/:id/end',
    inputShape: { isEnded: z.boolean().default(true) },
    apply: applyEnding,
  },
  {
    name: 'relink_deal',
    path: '/deals/:id/relink',
    inputShape: { productId: z.guid().nullable() },
    apply: applyRelink,
  },
  {
    name: 'void_deal_price',
    path: '/deals/:id/void-price',
    inputShape: { isVoided: z.boolean().default(true) },
    apply: applyPriceVoiding,
  },
];
