import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { screenTitles } from '../../constants/strings/navigation';

export function DropsScreen() {
  return <Screen header={<TabHeader title={screenTitles.drops} />} />;
}
