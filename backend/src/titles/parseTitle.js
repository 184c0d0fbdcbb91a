import { classifyProduct } from './classification/classifyProduct.js';
import { splitLabels } from './labels.js';
import { resolveMall } from './mall.js';
import { buildName, getDescription } from './name.js';
import { normalizeKey, normalizeText, normalizeTitle, TRUNCATION_MARK } from './normalize.js';
import { hasEndedMarker, hasUsedMarker } from './notices.js';
import { parsePack } from './pack/parsePack.js';
import { classifyPostType } from './postType.js';
import { findPriceCondition } from './price/condition.js';
import { splitAtPrice } from './price/priceClause.js';
import { buildPriceFields, resolvePrice } from './price/resolvePrice.js';
import { parseShipping } from './shipping.js';

const UNTITLED_NAME = '제목 없음';

/**
 * Parses a post's title and its board's columns into the fields of a deal. Only `title` is
 * required; without `board`, it is parsed as a mall's product name. See docs/titles.md.
 */
export function parseTitle(post) {
  const { board, boardCategory, linkMallName } = post;
  const title = normalizeTitle(post.title);
  const mallColumn = normalizeText(post.boardMall);
  const priceColumn = normalizeText(post.boardPrice);

  const parts = splitLabels(title, board);
  const clause = splitAtPrice(parts.body, board);
  const mallName = resolveMall({ ...parts, column: mallColumn, linkMallName });
  const statedPrice = resolvePrice({ title, titlePrice: clause.price, column: priceColumn });
  const postType = classifyPostType({ head: getDescription(clause), price: statedPrice, mallName });
  const price = postType === 'promotion' ? null : statedPrice;
  const priceFields = buildPriceFields(price);
  const condition = findPriceCondition({
    price,
    clause,
    labels: [mallColumn, ...parts.labels],
    column: priceColumn,
  });

  const isSingleProduct = postType === 'product';
  const keepsAmounts = postType === 'promotion' || clause.price?.form === 'several';
  const description = keepsAmounts ? parts.body : getDescription(clause);
  const name =
    buildName({ parts, description, isPricedProduct: isSingleProduct && price !== null }) ||
    title ||
    UNTITLED_NAME;

  return {
    name,
    normalizedKey: normalizeKey(name),
    mallName,
    ...priceFields,
    priceCondition: condition?.type ?? null,
    priceNote: priceFields.priceNote ?? condition?.note ?? null,
    ...parseShipping({ clause, labels: parts.labels, column: normalizeText(post.boardShipping) }),
    isUsed: hasUsedMarker(title),
    isEnded: hasEndedMarker(parts),
    isSingleProduct,
    pack: isSingleProduct && !name.endsWith(TRUNCATION_MARK) ? parsePack(name) : null,
    ...classifyProduct({ name, mallName, board, boardCategory }),
  };
}
