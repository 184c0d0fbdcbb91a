import { commonStrings } from '../../constants/strings/common';
import { errorStrings } from '../../constants/strings/errors';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner } from '../states/Banner';
import { OfflineBanner } from '../states/OfflineBanner';

/** Says why the rows below it may be out of date. Renders nothing when they are not. */
export function StaleDataBanner({ query, onRetry, style }) {
  const isOffline = useIsOffline();

  if (isOffline) return <OfflineBanner style={style} />;
  if (!query.isError || query.isFetching || query.isFetchNextPageError) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      title={errorStrings.refreshFailedTitle}
      message={errorStrings.offlineBanner}
      action={{ label: commonStrings.retry, onPress: () => onRetry() }}
      style={style}
    />
  );
}
