import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { StateView } from '../../components/states/StateView';
import { priceStrings } from '../../constants/strings/prices';

export function NoHistoryCard() {
  return (
    <Card contentStyle={styles.content}>
      <StateView
        illustration="chart"
        title={priceStrings.noHistoryTitle}
        message={priceStrings.noHistoryMessage}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
});
