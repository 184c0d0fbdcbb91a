import { compact, uniq } from 'es-toolkit';
import { extractCafe24CategoryId } from '../links/independentShops.js';
import { parseHttpUrl } from '../links/urls.js';
import { parseShippingFee } from '../shipping.js';
import { findPrice, parsePrice } from '../won.js';

const MAX_CATEGORY_COUNT = 20;
const MAX_PAGE_NUMBER = 10;
const MAX_SPEC_ROW_COUNT = 30;

const CARD_ID_PREFIX = 'anchorBoxId_';
const CARD_SELECTOR = `ul.prdList > li[id^="${CARD_ID_PREFIX}"]`;

/** Returns the card's rows such as "판매가 : 9,900원", by their label without spaces. */
function parseSpecRows($, card) {
  const rows = card
    .find('li')
    .slice(0, MAX_SPEC_ROW_COUNT)
    .map((_, row) => $(row).text());
  const toEntry = ([label, ...values]) => [label.replace(/\s/g, ''), values.join(':')];
  return new Map(rows.toArray().map((text) => toEntry(text.split(':'))));
}

function parseCard($, card, pageUrl) {
  const productNumber = card.attr('id').slice(CARD_ID_PREFIX.length);
  const specRows = parseSpecRows($, card);
  const priceText = specRows.get('할인판매가') ?? specRows.get('판매가');
  const price = priceText
    ? findPrice(priceText)
    : parsePrice(card.find('[ec-data-price]').attr('ec-data-price'));

  return {
    url: `${pageUrl.origin}/product/detail.html?product_no=${productNumber}`,
    name: card
      .find('.name')
      .first()
      .text()
      .trim()
      .replace(/^상품명\s*:/, ''),
    price,
    shippingFee: parseShippingFee(specRows.get('배송비') ?? '', price),
    inStock: card.find('img[alt="품절"]').length === 0,
    imageUrl: card.find('img[id^="eListPrdImage"], .thumbnail a img').attr('src'),
  };
}

export function parseCafe24Listing($, pageUrl) {
  return $(CARD_SELECTOR)
    .not(`${CARD_SELECTOR} li`)
    .toArray()
    .map((card) => parseCard($, $(card), pageUrl));
}

function findShopLinks($, pageUrl) {
  const links = $('a[href]')
    .toArray()
    .map((link) => parseHttpUrl(link.attribs.href, pageUrl));
  return links.filter((url) => url?.host === pageUrl.host);
}

function buildListingUrl(pageUrl, categoryId) {
  return `${pageUrl.origin}/product/list.html?cate_no=${categoryId}`;
}

/** Returns the first page of each category in the shop's navigation. */
export function findCafe24Categories($, pageUrl) {
  // Other shops have look-alike URLs, but only Cafe24 marks its modules with "xans-" classes.
  if ($('[class*="xans-"]').length === 0) return [];
  const categoryIds = uniq(compact(findShopLinks($, pageUrl).map(extractCafe24CategoryId)));
  return categoryIds.slice(0, MAX_CATEGORY_COUNT).map((id) => buildListingUrl(pageUrl, id));
}

/** Returns the category's next page, in a list that is empty on its last page. */
export function findCafe24NextPage($, pageUrl) {
  const getPageNumber = (url) => Number(url.searchParams.get('page') ?? 1);
  const nextNumber = getPageNumber(pageUrl) + 1;
  const categoryId = extractCafe24CategoryId(pageUrl);
  const isNextPage = (url) =>
    extractCafe24CategoryId(url) === categoryId && getPageNumber(url) === nextNumber;

  if (nextNumber > MAX_PAGE_NUMBER || !findShopLinks($, pageUrl).some(isNextPage)) return [];
  return [`${buildListingUrl(pageUrl, categoryId)}&page=${nextNumber}`];
}
