import { subHours } from 'date-fns';
import { Op } from 'sequelize';
import { findDealSite, parsePostOffers } from '../../codes/extraction/parsePostOffers.js';
import { storeOffers } from '../../codes/storeCodes.js';

const TITLE_SCAN_HOURS = 24;

async function storePostOffers(context, { deal, postPage }, transaction) {
  const site = findDealSite(deal);
  const offers = site && deal.status === 'active' ? parsePostOffers(deal, postPage) : [];
  const source = { sourceType: 'community', sourceUrl: deal.url, dealId: deal.id };
  await storeOffers(context, { site, source, offers }, transaction);
  return offers;
}

/** Stores the codes on an ingested post's page, and invalidates those that it no longer states. */
export async function recordPostCodes(context, { board, postId, ...postPage }, transaction) {
  const { db } = context;
  const [deal] = await db.select(
    `SELECT deals.* FROM deals JOIN sources ON sources.id = source_id
     WHERE board = $board AND source_post_id = $postId`,
    { board, postId },
    transaction,
  );
  const isPageIncomplete = deal.status === 'active' && postPage.bodyText === undefined;
  if (isPageIncomplete) return;

  const offers = await storePostOffers(context, { deal, postPage }, transaction);
  const where = { dealId: deal.id, code: { [Op.notIn]: offers.map((offer) => offer.code) } };
  await db.DiscountCode.update({ valid: false }, { where, transaction });
}

/** Finds codes in recent titles, which is all that we see of a post whose page is unreadable. */
export async function discoverTitleCodes(context) {
  const { db, clock } = context;
  const deals = await db.select(
    `SELECT * FROM deals
     WHERE posted_at > $postedAfter AND status = 'active' AND title ~* '코드|code'
       AND NOT EXISTS (SELECT FROM discount_codes WHERE deal_id = deals.id)
     ORDER BY posted_at, sequence`,
    { postedAfter: subHours(clock.now(), TITLE_SCAN_HOURS) },
  );
  await db.runTransaction(async (transaction) => {
    for (const deal of deals) await storePostOffers(context, { deal }, transaction);
  });
}
