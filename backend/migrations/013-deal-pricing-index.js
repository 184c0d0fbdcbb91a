export const up = ({ context: transaction }) =>
  transaction.query(`
    DROP INDEX deals_by_product;

    -- A product's deals are scattered over the table. This index holds all that pricing reads.
    -- In return a change of votes writes to every index, but only recent deals have those.
    CREATE INDEX deals_by_product ON deals (product_id, posted_at, sequence)
      INCLUDE (
        id, source_id, cross_post_group_id, status, mall_name, price, foreign_price,
        price_condition, shipping_fee, is_used, is_price_voided, upvotes, downvotes,
        comment_summary, verdict_level, low_badge, price_exclusion
      )
      WHERE product_id IS NOT NULL;
  `);
