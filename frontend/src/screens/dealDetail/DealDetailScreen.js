import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { StaleDataBanner } from '../../components/lists/StaleDataBanner';
import { DetailSkeleton } from '../../components/prices/DetailSkeleton';
import { ErrorView } from '../../components/states/ErrorView';
import { QueryView } from '../../components/states/QueryView';
import { screenTitles } from '../../constants/strings/navigation';
import { useCachedDeal } from '../../hooks/useCachedDeal';
import { useReloadComments } from '../../hooks/useComments';
import { useDealDetail } from '../../hooks/usePrices';
import { DealFooter } from './DealFooter';
import { DealSections } from './DealSections';
import { DealSummary } from './DealSummary';
import { ShareButton } from './ShareButton';

/** Past this offset the deal's name has scrolled away, and the header takes it over. */
const NAME_SCROLL_OFFSET = 90;

export function DealDetailScreen({ route }) {
  const query = useDealDetail(route.params.id);
  const cachedDeal = useCachedDeal(route.params.id);
  const reloadComments = useReloadComments();
  const [isScrolled, setIsScrolled] = useState(false);
  const deal = query.data?.deal ?? cachedDeal;

  // A deal that its source has deleted is hidden, even if a copy is cached.
  if (query.error?.status === 404) {
    return (
      <Screen header={<StackHeader title={screenTitles.dealDetail} />}>
        <ErrorView error={query.error} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={deal && isScrolled ? deal.name : screenTitles.dealDetail}
          actions={deal && <ShareButton deal={deal} verdict={query.data?.verdict} />}
        />
      }
      footer={
        deal && (
          <DealFooter
            deal={deal}
            product={query.data?.product}
            outboundUrl={query.data?.outboundUrl}
          />
        )
      }
    >
      <ScrollContent
        onRefresh={() => Promise.all([query.refetch(), reloadComments()])}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      >
        {deal && <StaleDataBanner query={query} onRetry={query.refetch} />}
        {deal && <DealSummary deal={deal} />}
        <QueryView query={query} skeleton={<DetailSkeleton hasSummary={!deal} />}>
          {(detail) => <DealSections detail={detail} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
