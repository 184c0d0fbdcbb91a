import { StyleSheet, View } from 'react-native';
import { AppText } from '../base/AppText';

/** The price at the end of a `ListRow`. A price that history leaves out is shown muted. */
export function RowPrice({ price, note, noteColor = 'muted', isExcluded }) {
  return (
    <View style={styles.column}>
      <AppText variant="priceSmall" color={isExcluded ? 'muted' : 'text'} align="right">
        {price}
      </AppText>
      {note ? (
        <AppText variant="caption" color={noteColor} align="right">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 1, maxWidth: '55%' },
});
