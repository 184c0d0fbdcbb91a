import { formatDealPrice } from '@salgak/common/dealText';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { keywordStrings } from '../../constants/strings/alerts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useKeywordPreview } from '../../hooks/useKeywords';
import { createThemedStyles } from '../../hooks/useTheme';
import { keywordFormSchema } from '../../utils/keywords';
import { dropIncompleteSyllable } from '../../utils/searchText';
import { AppText } from '../base/AppText';

const DEBOUNCE_MS = 350;

function PreviewResult({ keyword }) {
  const styles = useStyles();
  const { data: preview } = useKeywordPreview(keyword);
  // The preview is optional, so its failure is not reported.
  if (!preview) return null;
  const isEmpty = preview.count === 0;

  return (
    <View role="status" aria-live="polite" style={styles.preview}>
      <AppText variant="label" style={styles.title}>
        {isEmpty ? keywordStrings.previewEmpty : keywordStrings.previewCount(preview.count)}
      </AppText>
      {isEmpty && (
        <AppText variant="bodySmall" color="muted">
          {keywordStrings.previewEmptyHint}
        </AppText>
      )}
      {preview.items.map((deal) => (
        <View key={deal.id} style={styles.row}>
          <AppText variant="bodySmall" color="muted" numberOfLines={1} style={styles.name}>
            {deal.name}
          </AppText>
          <AppText variant="bodySmall" color="muted">
            {formatDealPrice(deal)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Shows the recent deals that the keyword in the form of `control` would have matched. */
export function KeywordPreview({ control }) {
  const values = useDebouncedValue(useWatch({ control }), DEBOUNCE_MS);
  const text = dropIncompleteSyllable(values.text);
  const { data: keyword } = keywordFormSchema.safeParse({ ...values, text });
  return keyword ? <PreviewResult keyword={keyword} /> : null;
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  preview: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.strip },
  title: { marginBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
}));
