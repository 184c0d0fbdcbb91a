import { randomUUID } from 'node:crypto';
import { toKoreanDay } from '@salgak/common/koreanTime';
import { keyBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { upsertRows } from '../core/bulkWrites.js';
import { acquireLock } from '../core/locks.js';
import { canReplaceCode, getRetentionStart, isCodeValid, isPostCurrent } from './validity.js';

/** Serializes writers, which read a code's row before they decide to insert or replace it. */
export function lockCodes(context, transaction) {
  return acquireLock(context, 'discount_codes', transaction);
}

/**
 * Stores the `offers` (`{ code, benefit, startsAt, expiresAt, isEnded }`) that `source`
 * (`{ sourceType, sourceUrl, dealId }`) publishes today for `site`.
 */
export async function storeOffers(context, { site, source, offers }, transaction) {
  if (offers.length === 0) return;
  const { db, clock } = context;
  const today = toKoreanDay(clock.now());

  await lockCodes(context, transaction);
  const where = { site: site.name, code: offers.map((offer) => offer.code) };
  const storedRows = await db.DiscountCode.findAll({ where, raw: true, transaction });
  const storedByCode = keyBy(storedRows, (row) => row.code);

  const rows = offers
    .map(({ isEnded, ...offer }) => ({
      id: storedByCode[offer.code]?.id ?? randomUUID(),
      kind: site.kind,
      site: site.name,
      siteUrl: site.url,
      ...offer,
      ...source,
      lastCheckedAt: today,
      valid: !isEnded,
    }))
    .filter(({ code }) => !storedByCode[code] || canReplaceCode(storedByCode[code], source, today))
    .map((row) => ({ ...row, valid: isCodeValid(row, today) }));
  await upsertRows(db.DiscountCode, rows, transaction);
}

/** Marks as invalid the codes that have expired, gone unconfirmed, or lost their post. */
export async function invalidateLapsedCodes(context, transaction) {
  const { db, clock } = context;
  const today = toKoreanDay(clock.now());

  await lockCodes(context, transaction);
  const codes = await db.select(
    `SELECT discount_codes.*, deals.status AS deal_status, deals.posted_at
     FROM discount_codes LEFT JOIN deals ON deals.id = deal_id WHERE valid`,
    {},
    transaction,
  );
  const lapsedIds = codes
    .filter((code) => !isCodeValid(code, today) || (code.dealId && !isPostCurrent(code, today)))
    .map((code) => code.id);
  await db.DiscountCode.update({ valid: false }, { where: { id: lapsedIds }, transaction });
}

/** Hidden codes stay, since their rows are what keeps them from being discovered again. */
export async function deleteOldCodes({ db, clock }) {
  const retentionStart = getRetentionStart(toKoreanDay(clock.now()));
  const isOld = { [Op.lt]: retentionStart };
  await db.DiscountCode.destroy({ where: { isHidden: false, lastCheckedAt: isOld } });
  await db.CodePageCheck.destroy({ where: { attemptedAt: isOld } });
}
