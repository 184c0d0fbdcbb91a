import { CommentSection } from '../../components/comments/CommentSection';
import { AnalysisSection } from '../../components/prices/AnalysisSection';
import { OtherPackSection } from '../../components/prices/OtherPackSection';
import { PastDealSection } from '../../components/prices/PastDealSection';
import { SellerSections } from '../../components/prices/SellerSections';
import { VerdictCard } from '../../components/prices/VerdictCard';
import { priceStrings } from '../../constants/strings/prices';
import { DealTools } from './DealTools';
import { NoHistoryCard } from './NoHistoryCard';
import { PostSection } from './PostSection';
import { PriceTrendCard } from './PriceTrendCard';

function PriceSections({ detail }) {
  const { deal, product, verdict, noVerdictReason } = detail;
  const isEnded = deal.status === 'ended';

  return (
    <>
      <VerdictCard
        verdict={verdict}
        noVerdictReason={noVerdictReason}
        note={isEnded && verdict && priceStrings.endedVerdictBasis}
      />
      <PriceTrendCard product={product} />
      <PastDealSection
        title={priceStrings.priorDeals}
        deals={detail.priorDeals}
        isComparedWithEndedDeal={isEnded}
      />
      <SellerSections sellers={detail.sellers} olderOffers={detail.olderOffers} />
      <OtherPackSection otherPacks={detail.otherPacks} />
    </>
  );
}

export function DealSections({ detail }) {
  return (
    <>
      {detail.product ? <PriceSections detail={detail} /> : <NoHistoryCard deal={detail.deal} />}
      <AnalysisSection analysis={detail.analysis} />
      {detail.posts.length > 1 && <PostSection posts={detail.posts} />}
      <CommentSection key={detail.deal.id} dealId={detail.deal.id} />
      <DealTools deal={detail.deal} />
    </>
  );
}
