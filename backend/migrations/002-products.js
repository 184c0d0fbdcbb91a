export const up = ({ context: sequelize }) =>
  sequelize.query(`
    CREATE TABLE products (
      id             uuid PRIMARY KEY,
      name           text NOT NULL,
      normalized_key text NOT NULL,
      image_url      text,
      category       text NOT NULL DEFAULT 'etc',
      pack           jsonb,
      lowest_ever    integer,
      lowest_ever_at date,
      current_lowest integer,
      tracked        boolean NOT NULL DEFAULT true
    ) WITH (fillfactor = 85);
  `);
