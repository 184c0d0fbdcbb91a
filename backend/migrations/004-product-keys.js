export const up = ({ context: transaction }) =>
  transaction.query(`
    CREATE TABLE product_keys (
      id              bigint PRIMARY KEY,
      normalized_key  text NOT NULL,
      name            text NOT NULL,
      signature       jsonb NOT NULL,
      family_id       bigint NOT NULL,
      prices          integer[] NOT NULL,
      item_keys       text[] NOT NULL,
      product_id      uuid REFERENCES products,
      pending_deal_id uuid REFERENCES deals ON DELETE CASCADE,
      is_exemplar     boolean NOT NULL,
      is_pinned       boolean NOT NULL,
      CHECK (num_nonnulls(product_id, pending_deal_id) = 1)
    ) WITH (fillfactor = 90);

    CREATE INDEX product_keys_by_product ON product_keys (product_id, is_exemplar)
      WHERE product_id IS NOT NULL;
    CREATE INDEX product_keys_by_family ON product_keys (family_id) WHERE product_id IS NOT NULL;
    CREATE INDEX product_keys_by_mall_item ON product_keys USING gin (item_keys)
      WITH (fastupdate = off) WHERE product_id IS NOT NULL;
    CREATE INDEX product_keys_by_pending_deal ON product_keys (pending_deal_id)
      WHERE pending_deal_id IS NOT NULL;

    CREATE TABLE product_terms (
      id      bigint PRIMARY KEY,
      key_ids bigint[] NOT NULL
    ) WITH (fillfactor = 70);
  `);
