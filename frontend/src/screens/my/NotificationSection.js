import { Badge } from '../../components/base/Badge';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { RowFallback } from '../../components/states/RowStates';
import { pushStrings, quietHoursStrings } from '../../constants/strings/alerts';
import { useAlertPreferences, usePushToggle } from '../../hooks/useAlerts';
import { usePushPermission, useRequestPushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { formatQuietHours } from '../../utils/quietHours';
import { QuietHoursSheet } from './QuietHoursSheet';

const PERMISSION_TONES = { granted: 'good', denied: 'error', undetermined: 'muted' };

function PushSwitchRow({ preferences }) {
  const [isEnabled, setIsEnabled] = usePushToggle(preferences);

  return (
    <SwitchRow
      icon="notifications-outline"
      title={pushStrings.toggle}
      subtitle={pushStrings.toggleHint}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}

function QuietHoursRow({ preferences }) {
  const [sheetProps, openSheet] = useSheet();

  return (
    <>
      <ListRow
        icon="moon-outline"
        title={quietHoursStrings.title}
        subtitle={formatQuietHours(preferences) ?? quietHoursStrings.off}
        onPress={openSheet}
      />
      <QuietHoursSheet {...sheetProps} preferences={preferences} />
    </>
  );
}

function PermissionRow({ permission }) {
  const { pushGateway } = useServices();
  const requestPermission = useRequestPushPermission();

  return (
    <ListRow
      icon="phone-portrait-outline"
      title={pushStrings.permission}
      trailing={
        <Badge tone={PERMISSION_TONES[permission]} label={pushStrings.permissions[permission]} />
      }
      onPress={permission === 'undetermined' ? requestPermission : () => pushGateway.openSettings()}
    />
  );
}

export function NotificationSection() {
  const query = useAlertPreferences();
  const permission = usePushPermission();
  const preferences = query.data;

  return (
    <Section title={pushStrings.settingsTitle}>
      {preferences ? <PushSwitchRow preferences={preferences} /> : <RowFallback query={query} />}
      {preferences && <QuietHoursRow preferences={preferences} />}
      {permission ? <PermissionRow permission={permission} /> : null}
    </Section>
  );
}
