import { memo } from 'react';
import { View } from 'react-native';
import { commentStrings } from '../../constants/strings/comments';
import { useAge } from '../../hooks/useAge';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinWithDots } from '../../utils/joinText';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { RowMessage } from '../states/RowStates';
import { AuthorActions, ReaderActions } from './CommentActions';

export const CommentRow = memo(function CommentRow({ dealId, comment }) {
  const styles = useStyles();
  const age = useAge(comment.createdAt);
  const Actions = comment.isMine ? AuthorActions : ReaderActions;

  if (comment.status !== 'visible') return <RowMessage message={comment.body} />;
  return (
    <View testID="comment" style={styles.comment}>
      <View style={styles.authorLine}>
        <AppText variant="label" numberOfLines={1} style={styles.nickname}>
          {comment.author.nickname}
        </AppText>
        {comment.isMine && <Badge tone="brand" label={commentStrings.mine} />}
      </View>
      <AppText selectable>{comment.body}</AppText>
      <View style={styles.actionLine}>
        <AppText variant="caption" color="muted" style={styles.age}>
          {joinWithDots([age, comment.editedAt && commentStrings.edited])}
        </AppText>
        <Actions dealId={dealId} comment={comment} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  comment: { gap: 2, paddingTop: spacing.md },
  authorLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nickname: { flexShrink: 1 },
  actionLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginRight: -spacing.xs,
  },
  age: { flex: 1 },
}));
