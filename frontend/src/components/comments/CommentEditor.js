import { useFocusEffect } from '@react-navigation/native';
import { commentSchema, MAX_COMMENT_LENGTH } from '@salgak/common/comments';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { commentStrings } from '../../constants/strings/comments';
import { commonStrings } from '../../constants/strings/common';
import { useSaveComment } from '../../hooks/useComments';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useMutationForm } from '../../hooks/useMutationForm';
import { createThemedStyles } from '../../hooks/useTheme';
import { buildCommentDraftId, closeCommentEditor } from '../../stores/commentEditorStore';
import { AppText } from '../base/AppText';
import { FormField } from '../controls/FormField';
import { IconButton } from '../controls/IconButton';
import { KeyButton } from '../controls/KeyButton';

const closeEditorOnBlur = () => closeCommentEditor;

function EditorHeader({ title, length }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <AppText variant="bodyStrong" style={styles.fill}>
        {title}
      </AppText>
      <AppText variant="caption" color={length > MAX_COMMENT_LENGTH ? 'error' : 'muted'}>
        {`${length} / ${MAX_COMMENT_LENGTH}`}
      </AppText>
      <IconButton
        icon="close"
        label={commonStrings.close}
        color="muted"
        onPress={closeCommentEditor}
      />
    </View>
  );
}

/** Edits `comment`, or writes a new one. Unsent text is kept as a draft when the editor closes. */
export function CommentEditor({ dealId, comment }) {
  const styles = useStyles();
  const saveComment = useSaveComment(dealId, comment?.id);
  const { form, submit } = useMutationForm({
    schema: commentSchema,
    defaultValues: { body: comment?.body ?? '' },
    draftId: buildCommentDraftId(dealId, comment),
    mutation: saveComment,
    errorField: 'body',
    onSuccess: closeCommentEditor,
  });
  const body = useWatch({ control: form.control, name: 'body' });

  useFocusEffect(closeEditorOnBlur);
  useHardwareBack(true, closeCommentEditor);

  return (
    <View>
      <EditorHeader
        title={comment ? commentStrings.actionLabels.edit : commentStrings.write}
        length={[...body].length}
      />
      <View style={styles.inputRow}>
        <FormField
          control={form.control}
          name="body"
          isLabelHidden
          label={commentStrings.body}
          placeholder={commentStrings.placeholder}
          autoFocus
          multiline
          style={styles.fill}
        />
        <KeyButton
          isCompact
          label={comment ? commonStrings.save : commentStrings.post}
          isLoading={saveComment.isPending}
          onPress={submit}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
}));
