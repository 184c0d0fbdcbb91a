import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { screenTitles } from '../../constants/strings/navigation';

export function MyScreen() {
  return <Screen header={<TabHeader title={screenTitles.my} />} />;
}
