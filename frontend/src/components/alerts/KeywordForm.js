import { Keyboard, View } from 'react-native';
import { keywordStrings } from '../../constants/strings/alerts';
import { commonStrings } from '../../constants/strings/common';
import { useSaveKeyword } from '../../hooks/useKeywords';
import { FORM_META, useMutationForm } from '../../hooks/useMutationForm';
import { createThemedStyles } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import { keywordFormSchema, toKeywordFormValues } from '../../utils/keywords';
import { FormField } from '../controls/FormField';
import { KeyButton } from '../controls/KeyButton';
import { KeywordConditions } from './KeywordConditions';
import { KeywordPreview } from './KeywordPreview';

/** Edits `keyword`, or adds a keyword if it has no `id`. */
export function KeywordForm({ keyword = {}, onSaved }) {
  const styles = useStyles();
  const saveKeyword = useSaveKeyword({ id: keyword.id, meta: FORM_META });
  const { form, submit, submitFromField } = useMutationForm({
    schema: keywordFormSchema,
    defaultValues: toKeywordFormValues(keyword),
    // A saved keyword always opens with its saved values.
    draftId: keyword.id ? undefined : `keyword:${keyword.text ?? ''}`,
    mutation: saveKeyword,
    errorField: 'text',
    onSuccess({ text }) {
      Keyboard.dismiss();
      if (!keyword.id) showToast(keywordStrings.added(text));
      onSaved();
    },
  });

  return (
    <View style={styles.form}>
      <View style={styles.inputRow}>
        <FormField
          control={form.control}
          name="text"
          isLabelHidden
          label={keywordStrings.label}
          placeholder={keywordStrings.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitFromField('text')}
          style={styles.input}
        />
        <KeyButton
          isCompact
          label={keyword.id ? commonStrings.save : keywordStrings.add}
          isLoading={saveKeyword.isPending}
          onPress={submit}
        />
      </View>
      <KeywordConditions form={form} />
      <KeywordPreview control={form.control} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  form: { gap: 10 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  input: { flex: 1 },
}));
