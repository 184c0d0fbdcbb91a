import { WatchKeyButton } from '../../components/alerts/WatchButtons';
import { FooterBar } from '../../components/layout/FooterBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { StaleDataBanner } from '../../components/lists/StaleDataBanner';
import { AnalysisSection } from '../../components/prices/AnalysisSection';
import { DetailSkeleton } from '../../components/prices/DetailSkeleton';
import { OtherPackSection } from '../../components/prices/OtherPackSection';
import { PastDealSection } from '../../components/prices/PastDealSection';
import { PriceNotice } from '../../components/prices/PriceNotice';
import { SellerSections } from '../../components/prices/SellerSections';
import { VerdictCard } from '../../components/prices/VerdictCard';
import { QueryView } from '../../components/states/QueryView';
import { WishButton } from '../../components/wishes/WishButton';
import { screenTitles } from '../../constants/strings/navigation';
import { priceStrings } from '../../constants/strings/prices';
import { useProductDetail } from '../../hooks/usePrices';
import { PriceHistoryCard } from './PriceHistoryCard';
import { ProductSummary } from './ProductSummary';

export function ProductPriceScreen({ route }) {
  const query = useProductDetail(route.params.id);
  const product = query.data?.product;

  return (
    <Screen
      header={
        <StackHeader
          title={screenTitles.productPrice}
          actions={product && <WishButton isOnBand kind="product" id={product.id} />}
        />
      }
      footer={
        product && (
          <FooterBar>
            <WatchKeyButton product={product} />
          </FooterBar>
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<DetailSkeleton hasSummary />}>
          {(detail) => (
            <>
              <StaleDataBanner query={query} onRetry={query.refetch} />
              <ProductSummary product={detail.product} />
              <PriceHistoryCard product={detail.product} />
              <VerdictCard verdict={detail.verdict} noVerdictReason={detail.noVerdictReason} />
              <SellerSections sellers={detail.sellers} olderOffers={detail.olderOffers} />
              <PastDealSection title={priceStrings.recentDeals} deals={detail.recentDeals} />
              <OtherPackSection otherPacks={detail.otherPacks} />
              <AnalysisSection analysis={detail.analysis} />
              <PriceNotice />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
