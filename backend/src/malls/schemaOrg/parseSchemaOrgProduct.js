import { minBy } from 'es-toolkit';
import { cleanName } from '../mallItem.js';
import { getMetaContent, toObjectList } from '../pages/pageData.js';
import { findMainProduct } from './findMainProduct.js';
import { parseOffer } from './parseOffer.js';

function listOffers(product) {
  return toObjectList(product.offers)
    .flatMap((offer) => (offer.offers ? toObjectList(offer.offers) : [offer]))
    .map((offer) => ({
      ...parseOffer({ itemCondition: product.itemCondition, ...offer }),
      name: cleanName(offer.name ?? product.name),
    }));
}

function findCheapestOffer(offers) {
  const availableOffers = offers.filter((offer) => offer.inStock);
  const candidates = availableOffers.length > 0 ? availableOffers : offers;
  return minBy(candidates, (offer) => offer.price ?? Number.MAX_VALUE);
}

/** Parses the page's own product from JSON-LD or microdata, or returns null. */
export function parseSchemaOrgProduct($, pageUrl) {
  const product = findMainProduct($, pageUrl);
  if (!product) return null;

  const variantOffers = toObjectList(product.hasVariant).flatMap(listOffers);
  const offers = variantOffers.length > 0 ? variantOffers : listOffers(product);
  const productName = cleanName(product.name);
  const toOption = ({ name, price, inStock }) => ({
    name: name.replace(productName, ''),
    price,
    inStock,
  });
  const [image] = [product.image].flat();

  return {
    ...findCheapestOffer(offers),
    name: productName,
    imageUrl: getMetaContent($, 'og:image') ?? image?.url ?? image,
    options: offers.length > 1 ? offers.map(toOption) : [],
  };
}
