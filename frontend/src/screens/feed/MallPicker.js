import { MAX_SELECTED_MALLS } from '@salgak/common/deals';
import { normalizeSearchText } from '@salgak/common/search';
import { union, xor } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Chip } from '../../components/controls/Chip';
import { TextButton } from '../../components/controls/TextButton';
import { TextField } from '../../components/controls/TextField';
import { filterStrings } from '../../constants/strings/feed';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import { dropIncompleteSyllable } from '../../utils/searchText';

const COLLAPSED_MALL_COUNT = 16;

function filterNames(names, text) {
  const term = normalizeSearchText(dropIncompleteSyllable(text));
  return names.filter((name) => normalizeSearchText(name).includes(term));
}

/** Shows the first of `names` and all of `selectedNames`; the rest are behind search and "more". */
export function MallPicker({ names, selectedNames, onChange }) {
  const styles = useStyles();
  const { SheetTextInput } = useServices();
  const [text, setText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);

  const matchingNames = filterNames(union(names, selectedNames), text);
  const visibleNames = matchingNames.filter(
    (name, index) => isExpanded || index < COLLAPSED_MALL_COUNT || selectedNames.includes(name),
  );
  const hiddenCount = matchingNames.length - visibleNames.length;

  function toggleMall(name) {
    const nextNames = xor(selectedNames, [name]);
    if (nextNames.length <= MAX_SELECTED_MALLS) onChange(nextNames);
    else showToast(filterStrings.tooManyMalls(MAX_SELECTED_MALLS));
  }

  return (
    <>
      <TextField
        Input={SheetTextInput}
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
