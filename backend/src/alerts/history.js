import { ALERT_HISTORY_DAYS } from '@salgak/common/alerts';
import { subDays } from 'date-fns';
import { Op } from 'sequelize';
import { buildPage } from '../core/pagination.js';

const DELETION_BATCH_SIZE = 10_000;

const ALERTS_WITH_SUBJECTS = `
  alert_logs AS alert
  LEFT JOIN deals AS deal ON deal.id = alert.deal_id
  LEFT JOIN products AS product ON product.id = alert.product_id`;

const getHistoryStart = (now) => subDays(now, ALERT_HISTORY_DAYS);

export async function findHistoryPage({ db, clock }, userId, { cursor, limit }) {
  const afterCursor = cursor ? '(sent_at, alert.id) < ($sentAt, $id)' : 'true';
  const rows = await db.select(
    `SELECT alert.*, deal.status AS deal_status,
       coalesce(deal.image_url, product.image_url) AS image_url,
       coalesce(deal.category, product.category) AS category
     FROM ${ALERTS_WITH_SUBJECTS}
     WHERE user_id = $userId AND sent_at >= $historyStart AND ${afterCursor}
     ORDER BY sent_at DESC, alert.id DESC LIMIT $rowCount`,
    { ...cursor, userId, historyStart: getHistoryStart(clock.now()), rowCount: limit + 1 },
  );
  return buildPage(rows, limit, ({ sentAt, id }) => ({ sentAt, id }));
}

/** Loads alerts with their offers' present state, except those that have moved to a digest. */
export function findAlertsToPush({ db }, alertIds) {
  return db.select(
    `SELECT alert.id, user_id, deal_id, alert.product_id, alert.title, summary, reason, sent_at,
       coalesce(deal.price, alert.price) AS price, price_exclusion, price_note,
       coalesce(deal.status = 'active', product.current_lowest <= alert.price, false) AS is_on_sale
     FROM ${ALERTS_WITH_SUBJECTS}
     WHERE alert.id = ANY($alertIds::uuid[]) AND digest_due_at IS NULL`,
    { alertIds },
  );
}

export async function deleteExpiredAlerts({ db, clock }) {
  const where = { sentAt: { [Op.lt]: getHistoryStart(clock.now()) } };
  let deletedCount;
  do {
    deletedCount = await db.AlertLog.destroy({ where, limit: DELETION_BATCH_SIZE });
  } while (deletedCount === DELETION_BATCH_SIZE);
}
