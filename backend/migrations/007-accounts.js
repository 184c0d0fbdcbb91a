export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE users (
      id            uuid PRIMARY KEY,
      auth_sub      text NOT NULL UNIQUE,
      email         text UNIQUE,
      password_hash text,
      nickname      text NOT NULL,
      role          text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
      quiet_start   time,
      quiet_end     time,
      push_enabled  boolean NOT NULL DEFAULT true,
      created_at    timestamptz NOT NULL,
      deleted_at    timestamptz,
      CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
    );

    CREATE TABLE sessions (
      id                   uuid PRIMARY KEY,
      user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      generation           integer NOT NULL DEFAULT 0,
      confirmed_generation integer NOT NULL DEFAULT 0,
      rotated_at           timestamptz NOT NULL,
      expires_at           timestamptz NOT NULL
    );

    CREATE INDEX sessions_by_user ON sessions (user_id);
    CREATE INDEX sessions_by_expiry ON sessions (expires_at);

    CREATE TABLE one_time_codes (
      email         text PRIMARY KEY,
      code_hash     text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      expires_at    timestamptz NOT NULL
    );
  `);
