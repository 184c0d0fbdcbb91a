import { commentStrings } from '../../constants/strings/comments';
import { commonStrings } from '../../constants/strings/common';
import { useComments } from '../../hooks/useComments';
import { createThemedStyles } from '../../hooks/useTheme';
import { getErrorMessage } from '../../services/apiError';
import { runAsUser } from '../../services/signInPrompt';
import {
  buildCommentDraftId,
  openCommentEditor,
  useCommentEditorStore,
} from '../../stores/commentEditorStore';
import { useDraftStore } from '../../stores/draftStore';
import { appendCount } from '../../utils/joinText';
import { getItems } from '../../utils/paging';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { TextButton } from '../controls/TextButton';
import { Touchable } from '../controls/Touchable';
import { Section } from '../layout/Section';
import { RowFallback, RowMessage, RowSkeleton } from '../states/RowStates';
import { CommentRow } from './CommentRow';

/** Opens `CommentEditor`, which the screen keeps in its footer, above the keyboard. */
function CommentBox({ dealId }) {
  const styles = useStyles();
  const isEditing = useCommentEditorStore((state) => state.editor !== null);
  const draft = useDraftStore(({ drafts }) =>
    isEditing ? null : drafts[buildCommentDraftId(dealId)],
  );

  return (
    <Touchable
      aria-label={commentStrings.write}
      pressedScale={0.985}
      onPress={() => runAsUser(() => openCommentEditor(dealId))}
      style={styles.box}
    >
      <Icon name="chatbubble-outline" size={18} color="brand" />
      <AppText color={draft ? 'text' : 'muted'} numberOfLines={1} style={styles.boxText}>
        {draft?.body ?? commentStrings.placeholder}
      </AppText>
    </Touchable>
  );
}

function NextPageRow({ query }) {
  const loadNextPage = () => query.fetchNextPage();

  if (query.isFetchingNextPage) return <RowSkeleton count={1} />;
  if (query.isFetchNextPageError) {
    const action = { label: commonStrings.retry, onPress: loadNextPage };
    return <RowMessage message={getErrorMessage(query.error)} action={action} />;
  }
  return (
    <TextButton
      label={commentStrings.showMore}
      trailingIcon="chevron-down"
      onPress={loadNextPage}
    />
  );
}

export function CommentSection({ dealId }) {
  const query = useComments(dealId);
  const comments = getItems(query.data);

  return (
    <Section title={appendCount(commentStrings.title, query.data?.pages[0].total)}>
      <CommentBox dealId={dealId} />
      {!query.data && <RowFallback query={query} />}
      {query.data && comments.length === 0 && <RowMessage message={commentStrings.empty} />}
      {comments.map((comment) => (
        <CommentRow key={comment.id} dealId={dealId} comment={comment} />
      ))}
      {query.hasNextPage && <NextPageRow query={query} />}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    marginVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    backgroundColor: colors.strip,
  },
  boxText: { flex: 1 },
}));
