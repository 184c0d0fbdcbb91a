export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE products (
      id             uuid PRIMARY KEY,
      name           text NOT NULL,
      normalized_key text NOT NULL,
      image_url      text,
      category       text NOT NULL DEFAULT 'etc',
      tags           text[] NOT NULL DEFAULT '{}',
      pack           jsonb,
      search_text    text NOT NULL DEFAULT '',
      search_grams   integer[] NOT NULL DEFAULT '{}',
      merged_into_id uuid REFERENCES products,
      lowest_ever    integer,
      lowest_ever_at date,
      current_lowest integer,
      tracked        boolean NOT NULL DEFAULT true
    ) WITH (fillfactor = 85);

    CREATE INDEX products_by_text ON products USING gin (search_grams)
      WITH (gin_pending_list_limit = 512);
    CREATE INDEX products_by_merge_target ON products (merged_into_id)
      WHERE merged_into_id IS NOT NULL;
  `);
