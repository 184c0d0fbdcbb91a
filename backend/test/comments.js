export function createComment({ db, clock }, { deal, user, ...fields }) {
  return db.Comment.create({
    dealId: deal.id,
    userId: user.id,
    body: '좋은 가격이네요',
    createdAt: clock.now(),
    ...fields,
  });
}
