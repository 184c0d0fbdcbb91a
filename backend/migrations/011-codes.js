export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE discount_codes (
      id              uuid PRIMARY KEY,
      kind            text NOT NULL CHECK (kind IN ('travel', 'overseas')),
      site            text NOT NULL,
      site_url        text NOT NULL,
      code            text NOT NULL,
      benefit         text NOT NULL,
      starts_at       date,
      expires_at      date,
      last_checked_at date NOT NULL,
      valid           boolean NOT NULL,
      is_hidden       boolean NOT NULL DEFAULT false,
      source_type     text NOT NULL CHECK (source_type IN ('community', 'official', 'moderator')),
      source_url      text,
      deal_id         uuid REFERENCES deals ON DELETE CASCADE,
      CHECK ((deal_id IS NOT NULL) = (source_type = 'community')),
      UNIQUE (site, code)
    );

    -- A B-tree rejects a value over 2,704 bytes.
    CREATE INDEX discount_codes_by_source_url ON discount_codes USING hash (source_url);
    CREATE INDEX discount_codes_by_deal ON discount_codes (deal_id);

    CREATE TABLE code_page_checks (
      url          text PRIMARY KEY,
      attempted_at timestamptz NOT NULL,
      succeeded_at timestamptz,
      last_error   text
    );
  `);
