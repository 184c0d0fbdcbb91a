import { NotFoundError } from '../core/errors.js';
import { findDealCards } from '../deals/dealCards.js';
import { DEAL_NOT_FOUND_MESSAGE } from '../deals/getVisibleDeal.js';
import { deriveDealBadges } from '../prices/deriveProductState.js';
import { listCrossPosts } from '../prices/pricing.js';
import { findProduct, getProduct } from '../products/queries.js';
import { buildAnalysis } from '../verdicts/analysis/buildAnalysis.js';
import { assessDeal, assessProduct } from '../verdicts/verdict.js';
import { listPriorDeals, listRecentDeals } from './pastDeals.js';
import { findPricedOtherPacks, loadDealPricing, loadProductPricing } from './queries.js';

const NO_HISTORY = { level: null, reason: 'no_history' };

/** An ended deal cannot be bought, so its page assesses what the product costs now. */
function assessDealPage(pricing, listing) {
  if (!listing.deal.productId) return NO_HISTORY;
  return listing.deal.status === 'active' ? assessDeal(pricing, listing) : assessProduct(pricing);
}

export async function loadDealDetail(context, dealId) {
  const [card] = await findDealCards(context, [dealId]);
  if (!card) throw new NotFoundError(DEAL_NOT_FOUND_MESSAGE);
  const { productId } = card;
  const [pricing, product, otherPacks] = await Promise.all([
    loadDealPricing(context, card),
    productId && findProduct(context, productId),
    productId ? findPricedOtherPacks(context, productId) : [],
  ]);
  // A deleted deal has no listing.
  const listing = pricing.dealListings.find(({ deal }) => deal.id === dealId);
  if (!listing) throw new NotFoundError(DEAL_NOT_FOUND_MESSAGE);

  const assessment = assessDealPage(pricing, listing);
  const crossPosts = listCrossPosts(pricing, listing.deal).filter(({ id }) => id !== dealId);
  const posts = [listing.deal, ...crossPosts];
  const onSale = listing.deal.status === 'active' ? { listing, level: assessment.level } : {};
  return {
    card: product ? { ...card, ...deriveDealBadges(pricing, listing) } : card,
    posts,
    product,
    pricing,
    assessment,
    otherPacks,
    priorDeals: listPriorDeals(pricing, listing),
    analysis: buildAnalysis({ ...onSale, pricing, posts, item: card, otherPacks }),
  };
}

export async function loadProductDetail(context, productId) {
  const product = await getProduct(context, productId);
  const [pricing, otherPacks] = await Promise.all([
    loadProductPricing(context, product.id),
    findPricedOtherPacks(context, product.id),
  ]);
  const assessment = assessProduct(pricing);
  const recentDeals = listRecentDeals(pricing);
  const analysis = buildAnalysis({
    pricing,
    listing: pricing.lowestSeller,
    level: assessment.level,
    posts: recentDeals.flatMap(({ deal }) => listCrossPosts(pricing, deal)),
    item: product,
    otherPacks,
  });
  return { product, pricing, assessment, otherPacks, recentDeals, analysis };
}
