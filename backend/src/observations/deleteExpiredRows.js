import { toKoreanDay } from '@salgak/common/koreanTime';
import { subDays } from 'date-fns';
import { Op } from 'sequelize';
import { RETENTION_DAYS } from './targets.js';

/** Deletes bookkeeping only. Products, offers and price history stay. */
export async function deleteExpiredRows({ db, clock }) {
  const now = clock.now();
  const cutoff = subDays(now, RETENTION_DAYS);
  await db.ObservationTarget.destroy({
    where: { isConfigured: false, expiresAt: { [Op.lt]: now } },
  });
  await db.ObservedItem.destroy({ where: { seenAt: { [Op.lt]: cutoff } } });
  await db.MallOutcome.destroy({ where: { day: { [Op.lt]: toKoreanDay(cutoff) } } });
}
