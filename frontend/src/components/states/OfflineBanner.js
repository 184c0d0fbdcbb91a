import { errorStrings } from '../../constants/strings/errors';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner } from './Banner';

/** Marks the content below it as cached. Renders nothing while online. */
export function OfflineBanner({ style }) {
  if (!useIsOffline()) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      title={errorStrings.offlineTitle}
      message={errorStrings.offlineBanner}
      style={style}
    />
  );
}
