import { CODE_LENGTH } from '@salgak/common/accounts';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { oneTimeCodeStrings } from '../../constants/strings/account';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { FieldError } from '../controls/FieldError';

const extractCode = (text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH);

/** The `code` field of a react-hook-form `form`. `onComplete` is called after the last digit. */
export function OneTimeCodeField({ form, onComplete }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { ref, value } = field;
  const isRejected = fieldState.error?.type === 'invalid_code';

  // The next code can then be typed or pasted at once.
  useEffect(() => {
    if (isRejected) form.setValue('code', '');
  }, [isRejected, form]);

  function handleChange(text) {
    const code = extractCode(text);
    if (code === value) return;
    form.setValue('code', code);
    form.clearErrors('code');
    if (code.length === CODE_LENGTH) onComplete();
  }

  const renderCell = ({ index, symbol, isFocused }) => (
    <View
      key={index}
      aria-hidden
      style={[styles.cell, fieldState.invalid && styles.invalid, isFocused && styles.focused]}
    >
      <AppText variant="display">{symbol}</AppText>
    </View>
  );

  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted">
        {oneTimeCodeStrings.label}
      </AppText>
      <CodeField
        ref={ref}
        autoFocus
        aria-label={oneTimeCodeStrings.label}
        value={value}
        onChangeText={handleChange}
        cellCount={CODE_LENGTH}
        // A limit would cut pasted text such as "123 456" before its digits are extracted.
        maxLength={undefined}
        inputMode="numeric"
        textContentType="oneTimeCode"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        // The paste menu does not appear in an empty input whose caret is hidden.
        caretHidden={value !== ''}
        renderCell={renderCell}
        rootStyle={styles.cells}
        textInputStyle={styles.hiddenInput}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  cells: { gap: 6 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.strip,
  },
  invalid: { borderColor: colors.error },
  focused: { borderColor: colors.brand, backgroundColor: colors.card },
  hiddenInput: { color: 'transparent', outlineWidth: 0, outlineStyle: 'solid' },
}));
