import { MAX_SELECTED_MALLS } from '@salgak/common/deals';
import { normalizeSearchText } from '@salgak/common/search';
import { difference, intersection, union, xor } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Chip } from '../../components/controls/Chip';
import { TextButton } from '../../components/controls/TextButton';
import { TextField } from '../../components/controls/TextField';
import { filterStrings } from '../../constants/strings/feed';
import { createThemedStyles } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import { dropIncompleteSyllable } from '../../utils/searchText';

const COLLAPSED_MALL_COUNT = 16;

function filterNames(names, text) {
  const term = normalizeSearchText(dropIncompleteSyllable(text));
  return names.filter((name) => normalizeSearchText(name).includes(term));
}

/** A name that only one deal uses is often a typo, so a long list keeps it out of its first view. */
function listRareNames(malls) {
  if (malls.length <= COLLAPSED_MALL_COUNT) return [];
  return malls.filter((mall) => mall.dealCount === 1).map((mall) => mall.name);
}

/** Shows the first of `malls` and all of `selectedNames`; the rest are behind search and "more". */
export function MallPicker({ malls, selectedNames, onChange }) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);

  const names = malls.map((mall) => mall.name);
  const matchingNames = filterNames(union(names, selectedNames), text);
  const preferredNames = text ? matchingNames : difference(matchingNames, listRareNames(malls));
  const collapsedNames = [...preferredNames.slice(0, COLLAPSED_MALL_COUNT), ...selectedNames];
  const visibleNames = isExpanded ? matchingNames : intersection(matchingNames, collapsedNames);
  const hiddenCount = matchingNames.length - visibleNames.length;

  function toggleMall(name) {
    const nextNames = xor(selectedNames, [name]);
    if (nextNames.length <= MAX_SELECTED_MALLS) onChange(nextNames);
    else showToast(filterStrings.tooManyMalls(MAX_SELECTED_MALLS));
  }

  return (
    <>
      <TextField
        label={filterStrings.findMall}
        isLabelHidden
        placeholder={filterStrings.findMall}
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <View style={styles.chips}>
        {visibleNames.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            variant="outlined"
            label={name}
            isSelected={selectedNames.includes(name)}
            onPress={() => toggleMall(name)}
          />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={filterStrings.moreMalls(hiddenCount)}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
            style={styles.more}
          />
        )}
        {matchingNames.length === 0 && <AppText color="muted">{filterStrings.noMalls}</AppText>}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    minHeight: 2 * sizes.touchTarget,
  },
  more: { paddingHorizontal: spacing.sm },
}));
