import { parseHttpUrl } from '../links/urls.js';
import { parseShippingFee } from '../shipping.js';
import { findPrice } from '../won.js';

// The deal pages use the "c-card-item" classes, and the best-seller page the others.
const CARD_SELECTOR = '.c-card-item, #bestPrdList li';
const NAME_SELECTOR = '.c-card-item__name dd, .pname > p, .pname:not(:has(p))';
const PRICE_SELECTOR = '.c-card-item__price, .sale_price';
const SHIPPING_SELECTOR = '.c-card-item__price-delivery, .c-card-item__delivery';

function parseCard(card, pageUrl) {
  const priceText = card.find(PRICE_SELECTOR).first().text();
  const price = findPrice(priceText);
  return {
    url: parseHttpUrl(card.find('a[href]').attr('href'), pageUrl)?.href,
    name: card.find(NAME_SELECTOR).first().text(),
    price,
    shippingFee: parseShippingFee(card.find(SHIPPING_SELECTOR).first().text(), price),
    isFromPrice: priceText.includes('~'),
    imageUrl: card.find('img').attr('src'),
  };
}

export function parseElevenStreetListing($, pageUrl) {
  return $(CARD_SELECTOR)
    .toArray()
    .map((card) => parseCard($(card), pageUrl));
}
