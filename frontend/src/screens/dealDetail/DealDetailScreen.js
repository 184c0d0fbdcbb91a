import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { screenTitles } from '../../constants/strings/navigation';

export function DealDetailScreen() {
  return <Screen header={<StackHeader title={screenTitles.dealDetail} />} />;
}
