import { COMMENT_REPORT_REASONS } from '@salgak/common/reports';
import { commentStrings } from '../../constants/strings/comments';
import { useBlockUser, useDeleteComment } from '../../hooks/useComments';
import { useSheet } from '../../hooks/useSheet';
import { runAsUser } from '../../services/signInPrompt';
import { closeCommentEditor, openCommentEditor } from '../../stores/commentEditorStore';
import { TextButton } from '../controls/TextButton';
import { ConfirmSheet } from '../overlays/ConfirmSheet';
import { ReportSheet } from '../reports/ReportSheet';

function ActionButton({ action, onPress }) {
  return (
    <TextButton
      label={commentStrings.actions[action]}
      aria-label={commentStrings.actionLabels[action]}
      color="muted"
      onPress={() => runAsUser(onPress)}
    />
  );
}

export function AuthorActions({ dealId, comment }) {
  const deleteComment = useDeleteComment(dealId);
  const [sheetProps, openSheet] = useSheet();

  function confirmDeletion() {
    closeCommentEditor();
    deleteComment.mutate(comment.id);
  }

  return (
    <>
      <ActionButton action="edit" onPress={() => openCommentEditor(dealId, comment)} />
      <ActionButton action="delete" onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title={commentStrings.deleteTitle}
        message={commentStrings.deleteMessage}
        confirmLabel={commentStrings.actions.delete}
        isLoading={deleteComment.isPending}
        onConfirm={confirmDeletion}
      />
    </>
  );
}

export function ReaderActions({ comment }) {
  const blockUser = useBlockUser();
  const [sheetProps, openSheet] = useSheet();

  return (
    <>
      <ActionButton action="report" onPress={openSheet} />
      <ActionButton action="block" onPress={() => blockUser.mutate(comment.author)} />
      <ReportSheet
        {...sheetProps}
        kind="comment"
        id={comment.id}
        reasons={COMMENT_REPORT_REASONS}
      />
    </>
  );
}
