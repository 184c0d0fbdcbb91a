import { UNKNOWN_PRICE_LABEL, USED_LABEL } from '@salgak/common/dealText';
import { getPriceNote } from '../deals/priceNotes.js';
import { buildDealOutboundUrl, buildOutboundUrl } from '../prices/affiliateUrls.js';
import { getTotalPrice } from '../prices/samples.js';

// A card shows these reasons in its price or as a badge. A row has only its note.
const DEFAULT_NOTES = { no_price: UNKNOWN_PRICE_LABEL, foreign_currency: '외화 가격' };
const OVERRIDING_NOTES = { zero: '0원 표시', used: USED_LABEL, sold_out: '품절' };

function serializePrice({ mallName, price, shippingFee, exclusion, deal }) {
  return {
    mallName,
    price,
    shippingFee,
    shippingNote: deal?.shippingNote ?? null,
    priceExclusion: exclusion,
    priceNote:
      OVERRIDING_NOTES[exclusion] ??
      getPriceNote(exclusion, deal?.priceNote) ??
      DEFAULT_NOTES[exclusion] ??
      null,
  };
}

export function serializeSeller(config, listing) {
  const { deal, offer } = listing;
  return {
    id: deal ? `deal:${deal.id}` : `mall:${offer.itemKey}`,
    origin: deal ? 'deal' : 'mall',
    dealId: deal?.id ?? null,
    sourceName: deal?.sourceName ?? null,
    ...serializePrice(listing),
    totalPrice: getTotalPrice(listing),
    isLowest: listing.isLowest ?? false,
    url: deal
      ? (buildDealOutboundUrl(config, deal) ?? deal.url)
      : buildOutboundUrl(config, offer.url),
    checkedAt: listing.checkedAt,
  };
}

export function serializePost(deal) {
  return {
    dealId: deal.id,
    source: { id: deal.sourceId, name: deal.sourceName },
    url: deal.url,
    status: deal.status,
    postedAt: deal.postedAt,
    upvotes: deal.upvotes,
    downvotes: deal.downvotes,
    sourceComments: deal.sourceComments,
  };
}

export function serializePastDeal(listing) {
  return {
    ...serializePost(listing.deal),
    title: listing.deal.title,
    ...serializePrice(listing),
    foreignPrice: listing.deal.foreignPrice,
    crossPostCount: listing.crossPostCount,
    difference: listing.difference,
  };
}
