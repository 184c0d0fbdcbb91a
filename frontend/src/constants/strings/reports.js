export const reportStrings = {
  titles: { deal: '잘못된 정보 신고', comment: '댓글 신고' },
  dealHint: '끝났거나 가격이 다른가요?',
  reasonLabel: '신고 사유',
  reasons: {
    ended: '이미 끝난 핫딜이에요',
    wrong_price: '가격이 달라요',
    wrong_match: '다른 상품의 가격 이력이에요',
    abuse: '욕설이나 비방이에요',
    spam: '광고나 도배예요',
    other: '다른 문제가 있어요',
  },
  note: '설명 (선택)',
  submit: '신고하기',
  submitted: '신고를 접수했어요. 운영팀이 확인할게요.',
};
