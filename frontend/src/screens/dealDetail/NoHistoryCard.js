import { StyleSheet } from 'react-native';
import { DealKeywordButton } from '../../components/alerts/DealKeywordButton';
import { KeyButton } from '../../components/controls/KeyButton';
import { Card } from '../../components/layout/Card';
import { StateView } from '../../components/states/StateView';
import { priceStrings } from '../../constants/strings/prices';

export function NoHistoryCard({ deal }) {
  return (
    <Card contentStyle={styles.content}>
      <StateView
        illustration="chart"
        title={priceStrings.noHistoryTitle}
        message={priceStrings.noHistoryMessage}
      >
        <DealKeywordButton
          deal={deal}
          Button={KeyButton}
          variant="secondary"
          style={styles.button}
        />
      </StateView>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  button: { marginTop: 8 },
});
