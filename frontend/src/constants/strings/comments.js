export const commentStrings = {
  title: '댓글',
  write: '댓글 쓰기',
  placeholder: '의견을 남겨 보세요',
  body: '댓글 내용',
  post: '등록',
  empty: '아직 댓글이 없어요. 이 가격, 어떻게 보세요?',
  showMore: '댓글 더 보기',
  mine: '내 댓글',
  edited: '수정됨',
  actions: { edit: '수정', delete: '삭제', report: '신고', block: '숨기기' },
  actionLabels: {
    edit: '댓글 수정',
    delete: '댓글 삭제',
    report: '댓글 신고',
    block: '이 작성자 숨기기',
  },
  deleteTitle: '댓글을 삭제할까요?',
  deleteMessage: '내용은 지워지고, 그 자리에 삭제되었다는 표시만 남아요.',
};

export const blockStrings = {
  blocked: (nickname) => `${nickname}님의 댓글을 숨겼어요.`,
  blockedSince: (date) => `${date}부터 숨김`,
  unblock: '다시 보기',
  unblockNamed: (nickname) => `${nickname} 다시 보기`,
  emptyTitle: '숨긴 작성자가 없어요',
  emptyMessage: '댓글에서 ‘숨기기’를 누르면 그 사람의 댓글이 보이지 않아요.',
};
