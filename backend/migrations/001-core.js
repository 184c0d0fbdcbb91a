export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE worker_heartbeats (
      pool_id    text PRIMARY KEY,
      updated_at timestamptz NOT NULL
    );

    -- rate-limiter-flexible requires these columns, in this order.
    CREATE TABLE rate_limits (
      key    text PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
