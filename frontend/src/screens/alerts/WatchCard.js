import { useNavigation } from '@react-navigation/native';
import { formatWon } from '@salgak/common/money';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { WatchTargetSheet } from '../../components/alerts/WatchTargetSheet';
import { Picture } from '../../components/art/Picture';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { IconButton } from '../../components/controls/IconButton';
import { TextButton } from '../../components/controls/TextButton';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { watchStrings } from '../../constants/strings/alerts';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles } from '../../hooks/useTheme';
import { useRemoveWatch, useResetWatch } from '../../hooks/useWatches';

function WatchedProduct({ product, baselinePrice }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, currentLowest } = product;

  return (
    <Touchable
      pressedScale={0.985}
      onPress={() => navigation.navigate('ProductPrice', { id })}
      style={styles.product}
    >
      <Picture item={product} size={60} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        {currentLowest === null ? (
          <AppText variant="bodySmall" color="muted">
            {watchStrings.noCurrentPrice}
          </AppText>
        ) : (
          <View style={styles.priceLine}>
            <AppText variant="caption" color="muted">
              {watchStrings.now}
            </AppText>
            <AppText variant="price">{formatWon(currentLowest)}</AppText>
            {currentLowest < baselinePrice && <Badge tone="low" label={watchStrings.reached} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

function FooterLine({ text, ...buttonProps }) {
  const styles = useStyles();

  return (
    <View style={styles.footerLine}>
      <AppText variant="bodySmall" color="muted" style={styles.texts}>
        {text}
      </AppText>
      <TextButton {...buttonProps} />
    </View>
  );
}

function WatchFooter({ watch: { product, baselinePrice, lastNotifiedPrice } }) {
  const styles = useStyles();
  const resetWatch = useResetWatch();
  const [sheetProps, openSheet] = useSheet();

  return (
    <View style={styles.footer}>
      <FooterLine
        text={watchStrings.targetPrice(baselinePrice)}
        label={watchStrings.editTarget}
        onPress={openSheet}
      />
      {lastNotifiedPrice !== null && (
        <FooterLine
          text={watchStrings.notified(lastNotifiedPrice)}
          label={watchStrings.reset}
          disabled={resetWatch.isPending}
          onPress={() => resetWatch.mutate(product.id)}
        />
      )}
      <WatchTargetSheet {...sheetProps} product={product} baselinePrice={baselinePrice} />
    </View>
  );
}

// Compared by value: removing a row shifts the later ones, which makes them new objects.
export const WatchCard = memo(function WatchCard({ watch }) {
  const styles = useStyles();
  const removeWatch = useRemoveWatch();

  return (
    <Card testID="watch-card" contentStyle={styles.content} footer={<WatchFooter watch={watch} />}>
      <WatchedProduct product={watch.product} baselinePrice={watch.baselinePrice} />
      <IconButton
        icon="notifications"
        size={22}
        color="brand"
        label={watchStrings.removeNamed(watch.product.name)}
        disabled={removeWatch.isPending}
        onPress={() => removeWatch.mutate(watch)}
      />
    </Card>
  );
}, isEqual);

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  footer: { flex: 1, marginVertical: -spacing.sm },
  footerLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
