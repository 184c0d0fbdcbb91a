import { View } from 'react-native';
import { KeywordSheet } from '../../components/alerts/KeywordSheet';
import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Toggle } from '../../components/controls/Toggle';
import { Touchable } from '../../components/controls/Touchable';
import { ListRow } from '../../components/layout/ListRow';
import { keywordStrings } from '../../constants/strings/alerts';
import { useDeleteKeyword, useKeywordToggle } from '../../hooks/useKeywords';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinWithCommas, joinWithDots } from '../../utils/joinText';
import { joinWordList } from '../../utils/keywords';

function listDetails({ maxPrice, excludedWords, weeklyAlertCount }) {
  return [
    maxPrice && keywordStrings.atMost(maxPrice),
    excludedWords.length > 0 && keywordStrings.excluding(joinWordList(excludedWords)),
    keywordStrings.weeklyCount(weeklyAlertCount),
  ];
}

export function KeywordRow({ keyword }) {
  const styles = useStyles();
  const [isEnabled, setIsEnabled] = useKeywordToggle(keyword);
  const deleteKeyword = useDeleteKeyword(keyword);
  const [sheetProps, openSheet] = useSheet();
  const details = listDetails(keyword);

  return (
    <View testID="keyword-row" style={styles.row}>
      <Touchable
        aria-label={joinWithCommas([keywordStrings.edit(keyword.text), ...details])}
        pressedScale={0.985}
        onPress={openSheet}
        style={styles.summary}
      >
        <ListRow
          title={keyword.text}
          titleColor={isEnabled ? 'text' : 'muted'}
          badge={<Icon name="create-outline" size={14} color="control" />}
          subtitle={joinWithDots(details)}
        />
      </Touchable>
      <Toggle
        label={keywordStrings.toggle(keyword.text)}
        value={isEnabled}
        onChange={setIsEnabled}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        color="muted"
        label={keywordStrings.delete(keyword.text)}
        disabled={deleteKeyword.isPending}
        onPress={() => deleteKeyword.mutate()}
      />
      <KeywordSheet {...sheetProps} keyword={keyword} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  summary: { flex: 1, marginRight: spacing.sm },
}));
