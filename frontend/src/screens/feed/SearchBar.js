import { MAX_SHARED_TEXT_LENGTH } from '@salgak/common/prices';
import { useRef } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { TextButton } from '../../components/controls/TextButton';
import { commonStrings } from '../../constants/strings/common';
import { searchStrings } from '../../constants/strings/search';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

export function SearchBar({ search }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);

  function clearText() {
    search.clear();
    inputRef.current.focus();
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.pill, search.isActive && styles.activePill]}>
        <Icon name="search-outline" size={18} color="onBand" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={searchStrings.label}
          placeholder={
            search.isActive ? searchStrings.activePlaceholder : searchStrings.placeholder
          }
          placeholderTextColor={colors.onBand}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_SHARED_TEXT_LENGTH}
          value={search.text}
          onFocus={search.activate}
          onChangeText={search.changeText}
          // The event holds the last syllable even when its change has not been rendered yet.
          onSubmitEditing={(event) => search.submit(event.nativeEvent.text)}
          style={styles.input}
        />
        {search.text !== '' && (
          <IconButton
            icon="close-circle"
            label={searchStrings.clear}
            size={18}
            color="onBandMuted"
            onPress={clearText}
          />
        )}
      </View>
      {search.isActive && (
        <TextButton label={commonStrings.cancel} color="onBand" onPress={search.cancel} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, fonts }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.frostBorder,
    backgroundColor: colors.frost,
  },
  activePill: { borderColor: colors.onBandMuted },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.onBand,
  },
}));
