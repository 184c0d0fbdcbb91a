import { normalizeSearchText } from '@salgak/common/search';
import { extractSearchGrams } from '../core/textSearch.js';
import { identifyMallItem } from '../malls/links/identifyMallItem.js';
import { parseTitle } from '../titles/parseTitle.js';

function buildSearchText(title, mallName) {
  // Some boards keep the mall in a column of its own, and writers spell malls in many ways.
  const isMallInTitle = mallName === null || title.includes(mallName);
  return normalizeSearchText(isMallInTitle ? title : `${mallName} ${title}`);
}

/** A title that has lost its price, as to a board's truncation, corrects nothing. */
function isPriceCorrected(storedPrice, price) {
  return storedPrice !== null && price !== null && price !== storedPrice;
}

/** Computes the fields of a deal that follow from what its source says. */
export function deriveDealFields(deal, board) {
  const shopUrl = deal.resolvedShopUrl ?? deal.shopUrl;
  const mallItem = shopUrl ? identifyMallItem(shopUrl) : null;
  const { isEnded, ...titleFields } = parseTitle({
    board,
    title: deal.title,
    boardCategory: deal.boardCategory,
    boardPrice: deal.boardPrice,
    boardMall: deal.boardMall,
    boardShipping: deal.boardShipping,
    linkMallName: mallItem?.mallName ?? null,
  });
  const hasEnded = deal.postStatus === 'active' && (isEnded || deal.isMarkedEnded);
  const searchText = buildSearchText(deal.title, titleFields.mallName);

  return {
    ...titleFields,
    status: hasEnded ? 'ended' : deal.postStatus,
    isPriceVoided: Boolean(deal.isPriceVoided) && !isPriceCorrected(deal.price, titleFields.price),
    mallItemKey: mallItem?.itemKey ?? null,
    searchText,
    searchGrams: extractSearchGrams(searchText),
  };
}
