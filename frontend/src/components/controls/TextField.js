import { createContext, useContext, useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { FieldError } from './FieldError';

/** True inside a `Sheet`, which avoids the keyboard only for the `SheetTextInput` service. */
export const IsInSheetContext = createContext(false);

/** A text input with its label, and its error or hint beneath. `suffix` is a unit such as "원". */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {suffix ? <AppText color="muted">{suffix}</AppText> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, fonts }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 120,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
