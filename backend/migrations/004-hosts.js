export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE hosts (
      name                 text PRIMARY KEY,
      lease_id             uuid,
      available_at         timestamptz NOT NULL,
      reserved_until       timestamptz,
      consecutive_failures integer NOT NULL DEFAULT 0,
      backoff_until        timestamptz,
      robots_body          bytea,
      robots_fetched_at    timestamptz
    );

    CREATE TABLE cached_pages (
      url           text PRIMARY KEY,
      etag          text,
      last_modified text,
      charset       text,
      body          bytea NOT NULL
    );
  `);
