import { parseHttpUrl } from '../links/urls.js';
import { prependBrand } from '../mallItem.js';
import { findNextPageProps } from '../pages/pageData.js';
import { parseSchemaOrgProduct } from '../schemaOrg/parseSchemaOrgProduct.js';
import { parsePrice } from '../won.js';

const IMAGE_ORIGIN = 'https://image.msscdn.net';

export function parseMusinsaProduct($, pageUrl) {
  const product = findNextPageProps($)?.meta?.data;
  if (!product) return parseSchemaOrgProduct($, pageUrl);

  return {
    name: prependBrand(product.brandInfo?.brandName, product.goodsNm),
    // `couponPrice` and `finalPrice` include conditional discounts.
    price: parsePrice(product.goodsPrice?.salePrice),
    inStock: product.isOutOfStock !== true,
    isUsed: Boolean(product.usedProduct),
    imageUrl: parseHttpUrl(product.thumbnailImageUrl, IMAGE_ORIGIN)?.href,
  };
}
