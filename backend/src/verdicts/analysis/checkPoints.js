import { formatWon } from '@salgak/common/money';
import { calculateUnitPrice } from '@salgak/common/unitPrice';
import { josa } from 'es-hangul';
import { compact, sortBy } from 'es-toolkit';
import { isComparablePrice } from '../../prices/exclusions.js';
import { getTotalPrice } from '../../prices/samples.js';
import { describeCheaperSeller, getStaleDayCount } from '../caveats.js';
import { COMMENT_TOPICS } from '../commentVocabulary.js';
import { countTopics } from '../reaction.js';

const MIN_TOPIC_MENTION_COUNT = 2;
const MAX_TOPIC_COUNT = 3;
const MIN_PACK_SAVING_PERCENT = 5;

const EXCLUSION_WARNINGS = {
  card: '특정 카드로 결제해야 이 가격이에요',
  membership: '멤버십 회원이어야 이 가격이에요',
  used: '중고·리퍼 상품이니 상태와 보증을 확인하세요',
  foreign_currency: '환율과 카드 수수료에 따라 결제 금액이 달라져요',
  outlier: '평소 가격과 차이가 커요. 구성과 옵션이 맞는지 확인하세요',
  voided: '글에 적힌 가격이 실제와 달라요',
};

function describeShipping(listing) {
  const { price, shippingFee, deal } = listing;
  if (!price) return null;
  if (shippingFee > 0) {
    return `배송비 ${formatWon(shippingFee)}을 더하면 ${formatWon(getTotalPrice(listing))}이에요`;
  }
  return deal?.shippingNote ? `배송 조건을 확인하세요 (${deal.shippingNote})` : null;
}

function describeAge(pricing, listing) {
  const dayCount = getStaleDayCount(pricing, listing);
  return dayCount && `${dayCount}일 전 글이라 지금은 조건이 다를 수 있어요`;
}

function describeCheaperPack({ listing, item: { pack }, otherPacks }) {
  const unitPrice = pack && calculateUnitPrice({ price: listing.price, ...pack });
  if (!unitPrice) return null;
  const otherUnitPrices = otherPacks
    .filter((other) => other.pack.unit === pack.unit)
    .map((other) => calculateUnitPrice({ price: other.currentLowest, ...other.pack }));
  const saving = unitPrice - Math.min(...compact(otherUnitPrices));
  const percent = Math.round((saving * 100) / unitPrice);
  return percent >= MIN_PACK_SAVING_PERCENT ? `단가가 ${percent}% 더 싼 다른 구성이 있어요` : null;
}

function listPriceWarnings(evidence) {
  const { pricing, listing } = evidence;
  if (!listing) return [];
  const isComparable = isComparablePrice(listing.exclusion);
  return compact([
    EXCLUSION_WARNINGS[listing.exclusion],
    describeShipping(listing),
    isComparable && describeCheaperSeller(pricing, listing),
    isComparable && describeCheaperPack(evidence),
    describeAge(pricing, listing),
  ]);
}

function listCommentTopics(posts) {
  const topics = Object.entries(countTopics(posts)).filter(
    ([topic, count]) => topic in COMMENT_TOPICS && count >= MIN_TOPIC_MENTION_COUNT,
  );
  return sortBy(topics, [([, count]) => -count])
    .slice(0, MAX_TOPIC_COUNT)
    .map(
      ([topic, count]) =>
        `댓글 ${count}개가 ${josa(COMMENT_TOPICS[topic].label, '을/를')} 언급했어요`,
    );
}

export function listCheckPoints(evidence) {
  return [...listPriceWarnings(evidence), ...listCommentTopics(evidence.posts)];
}
