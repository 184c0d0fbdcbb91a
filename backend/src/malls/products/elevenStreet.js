import { findScriptValue, getMetaContent } from '../pages/pageData.js';
import { parseSchemaOrgProduct } from '../schemaOrg/parseSchemaOrgProduct.js';
import { findPrice, parsePrice } from '../won.js';

const ON_SALE_STATUS_CODE = '103';

function isOnSale(productInfo, optionInfo) {
  const statusCode = String(productInfo?.selStatCd ?? ON_SALE_STATUS_CODE);
  return statusCode === ON_SALE_STATUS_CODE && String(optionInfo?.totStockQty) !== '0';
}

export function parseElevenStreetProduct($, pageUrl) {
  const structured = parseSchemaOrgProduct($, pageUrl);
  const productInfo = findScriptValue($, 'productPrdInfo');
  const optionInfo = findScriptValue($, 'productOptInfo');
  const orderInfo = findScriptValue($, 'productOrdInfo');

  return {
    ...structured,
    name: productInfo?.prdNm ?? structured?.name ?? $('h1.title').first().text(),
    // `selPrc` is the price before the instant discount, so it is no fallback.
    price:
      parsePrice(productInfo?.finalDscPrc) ??
      structured?.price ??
      findPrice($('#finalDscPrcArea dd.price .value').first().text()),
    shippingFee: orderInfo?.dlvCstFreeYn === 'Y' ? 0 : structured?.shippingFee,
    inStock: structured?.inStock !== false && isOnSale(productInfo, optionInfo),
    // With a minimum order quantity, nobody pays the price of one.
    isFromPrice: structured?.isFromPrice || Number(orderInfo?.selMinLimitQty) > 1,
    imageUrl: structured?.imageUrl ?? getMetaContent($, 'og:image'),
  };
}
