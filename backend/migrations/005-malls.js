export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE observation_targets (
      id              uuid PRIMARY KEY,
      url             text NOT NULL UNIQUE,
      host            text NOT NULL,
      kind            text NOT NULL CHECK (kind IN ('page', 'listing', 'feed')),
      mall_name       text NOT NULL,
      item_key        text,
      feed_options    jsonb,
      feed_extent     jsonb,
      is_configured   boolean NOT NULL DEFAULT false,
      is_priority     boolean NOT NULL DEFAULT false,
      due_at          timestamptz NOT NULL,
      leased_until    timestamptz,
      expires_at      timestamptz NOT NULL,
      miss_count      integer NOT NULL DEFAULT 0,
      last_checked_at timestamptz,
      last_outcome    text,
      last_error      text
    );

    CREATE INDEX observation_targets_due ON observation_targets (host, due_at);
    CREATE INDEX observation_targets_leased ON observation_targets (host)
      WHERE leased_until IS NOT NULL;
    CREATE INDEX observation_targets_by_item ON observation_targets (item_key);

    -- Every row is updated daily. Free space and no index on seen_at keep those updates in place.
    CREATE TABLE observed_items (
      item_key   text NOT NULL,
      name       text NOT NULL,
      is_used    boolean NOT NULL,
      product_id uuid REFERENCES products,
      feed_id    uuid REFERENCES observation_targets ON DELETE SET NULL,
      seen_at    timestamptz NOT NULL,
      PRIMARY KEY (item_key, name, is_used)
    ) WITH (fillfactor = 50);

    CREATE INDEX observed_items_by_product ON observed_items (product_id);
    CREATE INDEX observed_items_by_feed ON observed_items (feed_id) WHERE feed_id IS NOT NULL;

    CREATE TABLE mall_outcomes (
      day       date NOT NULL,
      mall_name text NOT NULL,
      outcome   text NOT NULL,
      count     integer NOT NULL,
      PRIMARY KEY (day, mall_name, outcome)
    );

    CREATE INDEX deals_by_mall_item ON deals (mall_item_key, posted_at)
      WHERE mall_item_key IS NOT NULL;
    -- A hash index, because a URL can exceed the size limit of a B-tree entry.
    CREATE INDEX deals_by_short_link ON deals USING hash (shop_url)
      WHERE resolved_shop_url IS NOT NULL;
  `);
