import { NotFoundError } from '../core/errors.js';

export const DEAL_NOT_FOUND_MESSAGE = '삭제되었거나 없는 핫딜이에요.';

/** Loads the deal that a user's action refers to. One deleted at its source counts as missing. */
export async function getVisibleDeal({ db }, dealId, transaction) {
  const deal = await db.Deal.findByPk(dealId, { raw: true, transaction });
  if (!deal || deal.status === 'deleted') throw new NotFoundError(DEAL_NOT_FOUND_MESSAGE);
  return deal;
}
