import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { blockStrings } from '../constants/strings/comments';
import {
  blockUser,
  createComment,
  deleteComment,
  fetchBlockedUsers,
  fetchComments,
  unblockUser,
  updateComment,
} from '../services/commentsApi';
import { updateCachedData } from '../services/userCache';
import { showUndoToast } from '../stores/toastStore';
import { prependComment, replaceComment } from '../utils/commentPages';
import { cursorPaging } from '../utils/paging';
import { FORM_META } from './useMutationForm';
import { useUserKey, useUserQueryOptions } from './useSession';

const commentKeys = {
  all: ['comments'],
  thread: (dealId) => ['comments', 'thread', dealId],
  blockedUsers: ['comments', 'blockedUsers'],
};

/** Guests can read a thread too, but `isMine` and blocking make it differ by user. */
export function useComments(dealId) {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: useUserKey(commentKeys.thread(dealId)),
    queryFn: ({ pageParam }) => fetchComments(dealId, pageParam),
    // The rows stay mounted through a sign-in, so the one that asked for it can carry on.
    placeholderData: keepPreviousData,
  });
}

export function useReloadComments() {
  const queryClient = useQueryClient();
  const queryKey = useUserKey(commentKeys.all);
  return () => queryClient.invalidateQueries({ queryKey });
}

/** Updates the comment `commentId`, or posts a new comment when there is no `commentId`. */
export function useSaveComment(dealId, commentId) {
  const queryKey = useUserKey(commentKeys.thread(dealId));
  const applyComment = commentId ? replaceComment : prependComment;

  return useMutation({
    mutationFn: ({ body }) =>
      commentId ? updateComment(commentId, body) : createComment(dealId, body),
    onSuccess: (comment) => updateCachedData(queryKey, (data) => applyComment(data, comment)),
    meta: FORM_META,
  });
}

export function useDeleteComment(dealId) {
  const queryKey = useUserKey(commentKeys.thread(dealId));
  return useMutation({
    mutationFn: deleteComment,
    onSuccess: (comment) => updateCachedData(queryKey, (data) => replaceComment(data, comment)),
  });
}

export function useBlockedUsers() {
  return useQuery({ ...useUserQueryOptions(commentKeys.blockedUsers), queryFn: fetchBlockedUsers });
}

export function useUnblockUser() {
  return useMutation({ mutationFn: unblockUser, onSuccess: useReloadComments() });
}

/** Blocks the `author` of a comment, and offers to undo it. */
export function useBlockUser() {
  const reloadComments = useReloadComments();
  const { mutate: unblock } = useUnblockUser();

  return useMutation({
    mutationFn: (author) => blockUser(author.id),
    async onSuccess(result, author) {
      await reloadComments();
      showUndoToast(blockStrings.blocked(author.nickname), () => unblock(author.id));
    },
  });
}
