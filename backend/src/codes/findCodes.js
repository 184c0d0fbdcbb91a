import { toKoreanDay } from '@salgak/common/koreanTime';
import { orderBy, partition } from 'es-toolkit';
import { getRetentionStart, hasStarted, isCodeValid } from './validity.js';

const MAX_INVALID_CODE_COUNT = 50;

/** Loads every stored code, hidden ones too, soonest expiry first and with today's validity. */
export async function findAllCodes({ db, clock }, { kind = null }) {
  const rows = await db.select(
    `SELECT discount_codes.*, sources.name AS community_name
     FROM discount_codes
     LEFT JOIN deals ON deals.id = deal_id
     LEFT JOIN sources ON sources.id = deals.source_id
     WHERE kind = coalesce($kind, kind)
     ORDER BY expires_at NULLS LAST, site, code`,
    { kind },
  );
  const today = toKoreanDay(clock.now());
  return rows.map((row) => ({ ...row, valid: isCodeValid(row, today) }));
}

/** Loads the codes that users see: the valid ones, then the most recently confirmed others. */
export async function findListedCodes(context, { kind }) {
  const today = toKoreanDay(context.clock.now());
  const retentionStart = getRetentionStart(today);
  const codes = (await findAllCodes(context, { kind })).filter(
    (code) => !code.isHidden && hasStarted(code, today) && code.lastCheckedAt >= retentionStart,
  );
  const [validCodes, invalidCodes] = partition(codes, (code) => code.valid);
  return [
    ...validCodes,
    ...orderBy(invalidCodes, ['lastCheckedAt'], ['desc']).slice(0, MAX_INVALID_CODE_COUNT),
  ];
}
