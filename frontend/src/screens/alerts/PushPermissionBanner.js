import { Banner } from '../../components/states/Banner';
import { pushStrings } from '../../constants/strings/alerts';
import { usePushPermission, useRequestPushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../hooks/useServices';

/** `hasSubscriptions` covers a new phone: the account has alerts, but no prompt was shown here. */
export function PushPermissionBanner({ hasSubscriptions }) {
  const { pushGateway } = useServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const isDenied = permission === 'denied';
  const needsPrompt = permission === 'undetermined' && hasSubscriptions;
  if (!isDenied && !needsPrompt) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title={pushStrings.bannerTitle}
      message={pushStrings.bannerMessage}
      action={
        isDenied
          ? { label: pushStrings.openSettings, onPress: () => pushGateway.openSettings() }
          : { label: pushStrings.allow, onPress: requestPermission }
      }
    />
  );
}
