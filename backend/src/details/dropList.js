import { buildPage } from '../core/pagination.js';
import { DROP_LIFETIME_MS } from '../prices/drops.js';

/** Returns a page of drops, the largest first. An expired drop is left out before its refresh. */
export async function findDropPage({ db, clock }, { cursor, limit }) {
  const droppedAfter = new Date(clock.now() - DROP_LIFETIME_MS);
  const afterCursor = cursor ? '(basis_points, product_id) < ($basisPoints, $id)' : 'true';
  const [rows, [{ total }]] = await Promise.all([
    db.select(
      `SELECT price_drops.*, id, name, image_url, category, tags, pack, lowest_ever, lowest_ever_at,
         current_lowest
       FROM price_drops JOIN products ON id = product_id
       WHERE dropped_at > $droppedAfter AND ${afterCursor}
       ORDER BY basis_points DESC, product_id DESC LIMIT $rowCount`,
      { ...cursor, droppedAfter, rowCount: limit + 1 },
    ),
    db.select(
      'SELECT count(*)::integer AS total FROM price_drops WHERE dropped_at > $droppedAfter',
      { droppedAfter },
    ),
  ]);
  return { ...buildPage(rows, limit, ({ basisPoints, id }) => ({ basisPoints, id })), total };
}
