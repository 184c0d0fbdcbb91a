export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE seller_offers (
      product_id      uuid NOT NULL REFERENCES products ON DELETE CASCADE,
      item_key        text NOT NULL,
      mall_name       text NOT NULL,
      url             text NOT NULL,
      price           integer CHECK (price >= 0),
      shipping_fee    integer CHECK (shipping_fee >= 0),
      price_exclusion text,
      checked_at      timestamptz NOT NULL,
      voided_prices   integer[] NOT NULL DEFAULT '{}',

      -- Every eligible observation, in parallel arrays, so that a history is read from one row.
      observed_unix_minutes  integer[] NOT NULL DEFAULT '{}',
      observed_prices        integer[] NOT NULL DEFAULT '{}',
      observed_shipping_fees integer[] NOT NULL DEFAULT '{}',

      PRIMARY KEY (product_id, item_key)
    );

    CREATE TABLE price_points (
      product_id  uuid NOT NULL REFERENCES products ON DELETE CASCADE,
      observed_at date NOT NULL,
      mall_name   text NOT NULL,
      price       integer NOT NULL CHECK (price > 0),
      PRIMARY KEY (product_id, observed_at, mall_name)
    );

    CREATE TABLE verdicts (
      product_id  uuid PRIMARY KEY REFERENCES products ON DELETE CASCADE,
      level       text NOT NULL CHECK (level IN ('good', 'fair', 'wait')),
      line        text NOT NULL CHECK (char_length(line) <= 60),
      computed_at timestamptz NOT NULL
    ) WITH (fillfactor = 70);

    CREATE TABLE price_drops (
      product_id   uuid PRIMARY KEY REFERENCES products ON DELETE CASCADE,
      old_price    integer NOT NULL,
      new_price    integer NOT NULL,
      basis_points integer NOT NULL,
      mall_name    text NOT NULL,
      low_badge    text CHECK (low_badge IN ('new', 'tie')),
      dropped_at   timestamptz NOT NULL
    );
    CREATE INDEX price_drops_largest ON price_drops (basis_points, product_id);

    CREATE TABLE price_refreshes (
      product_id      uuid PRIMARY KEY REFERENCES products ON DELETE CASCADE,
      point_count     integer NOT NULL,
      points_checksum integer NOT NULL,
      next_refresh_at timestamptz
    );
    CREATE INDEX price_refreshes_due ON price_refreshes (next_refresh_at)
      WHERE next_refresh_at IS NOT NULL;
  `);
