import { formatWon } from '@salgak/common/money';
import { markup, renderScriptJson } from '../markup.js';

/** Every page also states a higher list price, which a parser must not take. */
export const getListPrice = (item) => item.listPrice ?? item.price * 2;

export function renderDocument({ title, head = '', body = '' }) {
  return markup`<!DOCTYPE html>
<html lang="ko">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
${head}
</head>
<body>${body}</body>
</html>`.toString();
}

/** Renders a product page. Malls that draw the page by script pass no `body`. */
export function renderProductDocument(item, { head = '', body }) {
  const image = item.imageUrl ? markup`<meta property="og:image" content="${item.imageUrl}">` : '';
  const status = item.inStock ? formatWon(item.price) : '품절';
  return renderDocument({
    title: item.name,
    head: markup`<meta property="og:title" content="${item.name}">${image}${head}`,
    body: body ?? markup`<h1>${item.name}</h1><p>${status}</p>`,
  });
}

export function renderJsonLd(item, offerFields = {}) {
  const product = {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: item.name,
    offers: {
      '@type': 'Offer',
      url: item.url,
      price: String(item.price),
      priceCurrency: 'KRW',
      availability: `https://schema.org/${item.inStock ? 'InStock' : 'OutOfStock'}`,
      ...offerFields,
    },
  };
  return markup`<script type="application/ld+json">${renderScriptJson(product)}</script>`;
}

export function renderNextData(pageProps) {
  const json = renderScriptJson({ props: { pageProps } });
  return markup`<script id="__NEXT_DATA__" type="application/json">${json}</script>`;
}

export function describeShipping({ shippingFee }) {
  if (shippingFee === null) return '착불';
  return shippingFee === 0 ? '무료배송' : `배송비 ${formatWon(shippingFee)}`;
}
