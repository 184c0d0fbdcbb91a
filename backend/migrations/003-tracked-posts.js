export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE tracked_posts (
      source_id      smallint NOT NULL,
      source_post_id text NOT NULL,
      list_snapshot  jsonb NOT NULL,
      page_snapshot  jsonb,
      is_listed      boolean NOT NULL,
      next_visit_at  timestamptz,

      PRIMARY KEY (source_id, source_post_id),
      FOREIGN KEY (source_id, source_post_id) REFERENCES deals (source_id, source_post_id)
        ON DELETE CASCADE
    );

    CREATE INDEX tracked_posts_by_next_visit ON tracked_posts (source_id, next_visit_at)
      WHERE next_visit_at IS NOT NULL;
  `);
