/** Gives each of the products that has no picture the one of its earliest deal that has one. */
export async function copyDealPictures({ db }, productIds, transaction) {
  if (productIds.length === 0) return;
  await db.execute(
    `UPDATE products SET image_url = picture.image_url
     FROM products AS product, LATERAL (
       SELECT image_url FROM deals WHERE product_id = product.id AND image_url IS NOT NULL
       ORDER BY posted_at LIMIT 1
     ) AS picture
     WHERE product.id = ANY($productIds::uuid[]) AND product.image_url IS NULL
       AND products.id = product.id`,
    { productIds },
    transaction,
  );
}

/** Gives each product that has no picture the one in `pictures`, `[{ productId, imageUrl }]`. */
export async function addMissingPictures({ db }, pictures, transaction) {
  if (pictures.length === 0) return;
  await db.execute(
    `UPDATE products SET image_url = picture.image_url
     FROM unnest($productIds::uuid[], $imageUrls::text[]) AS picture(product_id, image_url)
     WHERE products.id = picture.product_id AND products.image_url IS NULL`,
    {
      productIds: pictures.map(({ productId }) => productId),
      imageUrls: pictures.map(({ imageUrl }) => imageUrl),
    },
    transaction,
  );
}
