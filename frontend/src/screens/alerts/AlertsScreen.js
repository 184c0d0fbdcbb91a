import { SignInGate } from '../../components/account/SignInGate';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { alertStrings } from '../../constants/strings/alerts';
import { screenTitles } from '../../constants/strings/navigation';
import { useAlertPreferences } from '../../hooks/useAlerts';
import { useKeywords } from '../../hooks/useKeywords';
import { useWatches } from '../../hooks/useWatches';
import { appendCount } from '../../utils/joinText';
import { formatQuietHours } from '../../utils/quietHours';
import { toOptions } from '../../utils/toOptions';
import { AlertHistory } from './AlertHistory';
import { KeywordList } from './KeywordList';
import { PushPermissionBanner } from './PushPermissionBanner';
import { WatchList } from './WatchList';

const SECTION_LISTS = { keywords: KeywordList, watches: WatchList, history: AlertHistory };

function describeDelivery(preferences) {
  if (!preferences) return alertStrings.subtitle;
  if (!preferences.pushEnabled) return alertStrings.pushOffSubtitle;
  const quietHours = formatQuietHours(preferences);
  return quietHours ? alertStrings.quietSubtitle(quietHours) : alertStrings.subtitle;
}

export function AlertsScreen({ navigation, route }) {
  const { data: preferences } = useAlertPreferences();
  const keywordCount = useKeywords().data?.length;
  const watchCount = useWatches().data?.length;
  const requestedSection = route.params?.section;
  const section = Object.hasOwn(SECTION_LISTS, requestedSection) ? requestedSection : 'keywords';
  const SectionList = SECTION_LISTS[section];

  const header = (
    <>
      <SegmentedControl
        label={alertStrings.sectionLabel}
        options={toOptions({
          keywords: appendCount(alertStrings.sections.keywords, keywordCount),
          watches: appendCount(alertStrings.sections.watches, watchCount),
          history: alertStrings.sections.history,
        })}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      <PushPermissionBanner hasSubscriptions={keywordCount > 0 || watchCount > 0} />
    </>
  );

  return (
    <Screen
      header={<TabHeader title={screenTitles.alerts} subtitle={describeDelivery(preferences)} />}
    >
      <SignInGate
        illustration="bell"
        title={alertStrings.guestTitle}
        message={alertStrings.guestMessage}
      >
        <SectionList header={header} />
      </SignInGate>
    </Screen>
  );
}
