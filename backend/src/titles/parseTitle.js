import { classifyProduct } from './classification/classifyProduct.js';
import { splitLabels } from './labels.js';
import { resolveMall } from './mall.js';
import { buildName } from './name.js';
import { normalizeKey, normalizeText, normalizeTitle, TRUNCATION_MARK } from './normalize.js';
import { hasEndedMarker, hasUsedMarker } from './notices.js';
import { parsePack } from './pack/parsePack.js';
import { classifyPostType } from './postType.js';
import { findPriceCondition } from './price/condition.js';
import { splitAtPrice } from './price/priceClause.js';
import { buildPriceFields } from './price/priceFields.js';
import { parsePriceColumn, resolvePrice } from './price/resolvePrice.js';
import { parseShipping } from './shipping.js';

const UNTITLED_NAME = '제목 없음';
// Here "32G" is memory and "30L" a capacity: nothing is sold by weight or volume.
const CATEGORIES_SOLD_BY_PIECE = ['digital', 'game', 'fashion', 'travel'];

function resolvePack(name, category) {
  if (name.endsWith(TRUNCATION_MARK)) return null;
  const pack = parsePack(name);
  return pack?.unit !== 'piece' && CATEGORIES_SOLD_BY_PIECE.includes(category) ? null : pack;
}

/**
 * Parses a post's title and its board's columns into the fields of a deal. Only `title` is
 * required; without `board`, it is parsed as a mall's product name. See docs/titles.md.
 */
export function parseTitle(post) {
  const { board, boardCategory, linkMallName } = post;
  const title = normalizeTitle(post.title);
  const columns = {
    mall: normalizeText(post.boardMall),
    price: normalizeText(post.boardPrice),
    shipping: normalizeText(post.boardShipping),
  };

  const { labels, mallLabel, body } = splitLabels(title, board);
  const mallName = resolveMall({ labels, mallLabel, body, columns, linkMallName });

  const columnPrice = parsePriceColumn(columns.price);
  const clause = splitAtPrice(body, { board, columnPrice });
  const statedPrice = resolvePrice({ title, titlePrice: clause.price, columnPrice, mallName });

  const postType = classifyPostType({ body, clause, price: statedPrice, mallName });
  const isSingleProduct = postType === 'product';
  const price = postType === 'promotion' ? null : statedPrice;
  const description = postType === 'promotion' ? body : clause.description;
  const name =
    buildName({ labels, mallLabel, description, isSingleProduct }) || title || UNTITLED_NAME;
  const { category, tags } = classifyProduct({ name, mallName, board, boardCategory });

  return {
    name,
    normalizedKey: normalizeKey(name),
    mallName,
    ...buildPriceFields(price, findPriceCondition({ price, clause, labels, columns })),
    ...parseShipping({ clause, labels, columns }),
    isUsed: hasUsedMarker(title),
    isEnded: hasEndedMarker({ labels, body }),
    isSingleProduct,
    pack: isSingleProduct ? resolvePack(name, category) : null,
    category,
    tags,
  };
}
