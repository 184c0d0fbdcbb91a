/**
 * Upserts `points`, and deletes the other points of the products in `rewrittenIds`. Rows that are
 * already right are not written.
 */
export async function storePricePoints({ db }, { points, rewrittenIds }, transaction) {
  if (points.length === 0 && rewrittenIds.length === 0) return;
  await db.execute(
    `WITH input (product_id, observed_at, mall_name, price) AS (
       SELECT * FROM json_to_recordset($points)
         AS point("productId" uuid, "observedAt" date, "mallName" text, price integer)
     ), stored AS (
       SELECT product_id, observed_at, mall_name, price FROM price_points
       WHERE product_id = ANY($rewrittenIds::uuid[])
     ), obsolete AS (
       SELECT product_id, observed_at, mall_name FROM stored
       EXCEPT SELECT product_id, observed_at, mall_name FROM input
     ), deleted AS (
       DELETE FROM price_points WHERE (product_id, observed_at, mall_name) IN (TABLE obsolete)
     )
     INSERT INTO price_points (product_id, observed_at, mall_name, price)
     SELECT * FROM input EXCEPT SELECT * FROM stored
     ON CONFLICT (product_id, observed_at, mall_name)
     DO UPDATE SET price = excluded.price WHERE price_points.price <> excluded.price`,
    { points: JSON.stringify(points), rewrittenIds },
    transaction,
  );
}
