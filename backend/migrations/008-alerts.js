export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE keywords (
      id             uuid PRIMARY KEY,
      user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      text           text NOT NULL,
      normalized     text COLLATE "C" NOT NULL,
      first_prefix   text COLLATE "C" NOT NULL,
      second_prefix  text COLLATE "C" NOT NULL,
      excluded_words text[] NOT NULL,
      max_price      integer CHECK (max_price > 0),
      enabled        boolean NOT NULL,
      created_at     timestamptz NOT NULL,
      updated_at     timestamptz NOT NULL,
      UNIQUE (user_id, normalized)
    );

    -- Covers the whole matching query, which therefore reads no table page.
    CREATE INDEX keywords_by_prefix ON keywords (first_prefix)
      INCLUDE (second_prefix, max_price, updated_at, id, user_id, text, excluded_words)
      WHERE enabled;

    CREATE TABLE price_watches (
      id                  uuid PRIMARY KEY,
      user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      product_id          uuid NOT NULL REFERENCES products,
      baseline_price      integer NOT NULL CHECK (baseline_price > 0),
      last_notified_price integer,
      last_checked_price  integer,
      created_at          timestamptz NOT NULL,
      UNIQUE (user_id, product_id)
    );

    CREATE INDEX price_watches_by_product ON price_watches (product_id);

    CREATE TABLE alert_logs (
      id            uuid PRIMARY KEY,
      user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind          text NOT NULL CHECK (kind IN ('keyword', 'price')),
      deal_id       uuid REFERENCES deals,
      product_id    uuid REFERENCES products,
      -- No foreign key: the history outlives a deleted keyword.
      keyword_id    uuid,
      price         integer,
      title         text NOT NULL,
      summary       text NOT NULL,
      reason        text NOT NULL,
      sent_at       timestamptz(3) NOT NULL,
      deferred      boolean NOT NULL,
      digest_due_at timestamptz,
      CHECK (num_nonnulls(deal_id, product_id) = 1),
      UNIQUE (deal_id, user_id)
    );

    CREATE INDEX alert_logs_by_user ON alert_logs (user_id, sent_at, id);
    CREATE INDEX alert_logs_by_age ON alert_logs (sent_at);
    CREATE INDEX alert_logs_awaiting_digest ON alert_logs (digest_due_at, user_id)
      WHERE digest_due_at IS NOT NULL;

    CREATE TABLE devices (
      id               uuid PRIMARY KEY,
      user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      session_id       uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
      push_interest_id text NOT NULL UNIQUE,
      platform         text NOT NULL CHECK (platform IN ('ios', 'android')),
      last_seen        timestamptz NOT NULL
    );

    CREATE INDEX devices_by_user ON devices (user_id);
  `);
