import { NotFoundError } from '../core/errors.js';

/** Loads the deal that a user's action refers to. One deleted at its source counts as missing. */
export async function getVisibleDeal({ db }, dealId, transaction) {
  const deal = await db.Deal.findByPk(dealId, { raw: true, transaction });
  if (!deal || deal.status === 'deleted') throw new NotFoundError('삭제되었거나 없는 핫딜이에요.');
  return deal;
}
