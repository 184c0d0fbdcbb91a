export const up = ({ context: transaction }) =>
  transaction.query(`
    -- A coarse form of the search order. As an index expression it would make every price change
    -- rewrite the index. As a column it does so only when its value changes.
    ALTER TABLE products ADD search_rank integer GENERATED ALWAYS AS (
      CASE
        WHEN current_lowest IS NOT NULL THEN least(length(name) / 3, 14)
        WHEN lowest_ever IS NOT NULL THEN least(length(name) / 3, 14) + 15
        ELSE 30
      END
    ) STORED;

    -- Appends the rank to each gram, so that a lookup reads only the products of that rank.
    CREATE FUNCTION add_rank_to_grams(grams integer[], rank integer) RETURNS bigint[]
      LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN ARRAY(SELECT unnest(grams)::bigint * 100 + rank);

    DROP INDEX products_by_text;
    CREATE INDEX products_by_text ON products
      USING gin (add_rank_to_grams(search_grams, search_rank)) WITH (fastupdate = off);
  `);
