import { findScriptValue, getMetaContent } from '../pages/pageData.js';
import { parseSchemaOrgProduct } from '../schemaOrg/parseSchemaOrgProduct.js';
import { parseShippingFee } from '../shipping.js';
import { findPrice } from '../won.js';

/** A "deal item" page bundles several items under the price of the cheapest. */
export function isSsgBundleUrl(url) {
  return /\/dealItemView\./i.test(url);
}

/** JSON-LD has no availability, and `soldOut` stays "N" while an item is temporarily sold out. */
function isSoldOut($, item) {
  return (
    item?.soldOut === 'Y' ||
    item?.soldOutPass === 'Y' ||
    item?.usablInvQty === '0' ||
    $('.cdtl_btn_wrap3').first().text().includes('품절')
  );
}

export function parseSsgProduct($, pageUrl) {
  const structured = parseSchemaOrgProduct($, pageUrl);
  const item = findScriptValue($, 'resultItemObj');
  const price = structured?.price ?? findPrice($('.cdtl_new_price .ssg_price').first().text());

  return {
    name: structured?.name ?? item?.itemNm ?? $('.cdtl_info_tit_txt').first().text(),
    price,
    shippingFee: parseShippingFee($('.cdtl_delivery_fee').first().text(), price),
    inStock: structured?.inStock !== false && !isSoldOut($, item),
    isFromPrice: item?.uitemSamePrcYn === 'N' || isSsgBundleUrl(pageUrl.href),
    imageUrl: getMetaContent($, 'og:image'),
  };
}
