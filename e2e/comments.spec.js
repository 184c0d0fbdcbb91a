import { range } from 'es-toolkit';
import { createComment } from '../backend/test/comments.js';
import { createDeal } from '../backend/test/deals.js';
import { createUser } from '../backend/test/users.js';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getField, getMessage, submitSheet } from './support/controls.js';
import { test as base, expect } from './support/fixtures.js';
import { signInPage, signInWithCode } from './support/users.js';

const test = base.extend({
  deal: async ({ backend }, use) => use(await createDeal(backend.context)),

  /** Adds another user's comment to the deal. */
  seedComment: async ({ backend: { context }, deal }, use) => {
    const user = await createUser(context, { nickname: '광고봇' });
    await use((body) => createComment(context, { deal, user, body }));
  },
});

const getComments = (page) => page.getByTestId('comment');
const findReports = ({ context }) => context.db.Report.findAll({ raw: true });

async function postComment(page, body) {
  await getButton(page, '댓글 쓰기').tap();
  await getField(page, '댓글 내용').fill(body);
  await getButton(page, '등록').tap();
}

test.describe("a user's own comment", () => {
  test.beforeEach(async ({ page, backend, deal }) => {
    await signInPage(page, backend);
    await page.goto(`/deals/${deal.id}`);
    await postComment(page, '지난달보다 싸네요');
    await expect(getField(page, '댓글 내용')).toBeHidden();
  });

  test('is edited in place', async ({ page }) => {
    await getButton(page, '댓글 수정').tap();
    await expect(getField(page, '댓글 내용')).toHaveValue('지난달보다 싸네요');
    await expectAccessible(page);

    await getField(page, '댓글 내용').fill('작년보다 싸네요');
    await getButton(page, '저장').tap();

    await expect(getComments(page)).toHaveText([/작년보다 싸네요.*수정됨/]);
  });

  test('leaves a placeholder when deleted', async ({ page }) => {
    await getButton(page, '댓글 삭제').tap();
    await submitSheet(page, '삭제');

    await expect(page.getByText('삭제된 댓글')).toBeVisible();
    await expect(getComments(page)).toHaveCount(0);
  });

  test('makes the next one wait ten seconds, with its text kept', async ({ page, backend }) => {
    await postComment(page, '하나 더 샀어요');
    await expect(getMessage(page, '10초')).toBeVisible();

    backend.clock.advance({ seconds: 10 });
    await getButton(page, '등록').tap();

    await expect(getComments(page)).toHaveText([/하나 더 샀어요/, /지난달보다 싸네요/]);
  });
});

test('a thread loads twenty comments at a time', async ({ page, deal, seedComment }) => {
  for (const index of range(23)) await seedComment(`댓글 ${index}번`);
  await page.goto(`/deals/${deal.id}`);
  await expect(getComments(page)).toHaveCount(20);

  await getButton(page, '댓글 더 보기').tap();

  await expect(getComments(page)).toHaveCount(23);
});

test('a blocked writer stays hidden until unblocked', async ({
  page,
  backend,
  deal,
  seedComment,
}) => {
  await signInPage(page, backend);
  await seedComment('여기가 더 싸요');
  await page.goto(`/deals/${deal.id}`);
  await getButton(page, '이 작성자 숨기기').tap();
  await expect(page.getByText('아직 댓글이 없어요')).toBeVisible();

  await page.goto('/blocked-users');
  await getButton(page, '광고봇 다시 보기').tap();
  await expect(page.getByText('숨긴 작성자가 없어요')).toBeVisible();

  await page.goto(`/deals/${deal.id}`);
  await expect(getComments(page)).toHaveText([/여기가 더 싸요/]);
});

test('a guest reports a comment after signing in', async ({ page, backend, deal, seedComment }) => {
  const comment = await seedComment('여기가 더 싸요');
  await page.goto(`/deals/${deal.id}`);

  await getButton(page, '댓글 신고').tap();
  await signInWithCode(page, backend);
  await page.getByRole('radio', { name: '광고나 도배예요' }).tap();
  await submitSheet(page, '신고하기');

  expect(await findReports(backend)).toMatchObject([{ commentId: comment.id, reason: 'spam' }]);
});

test('a deal is reported with a note', async ({ page, backend, deal }) => {
  await signInPage(page, backend);
  await page.goto(`/deals/${deal.id}`);

  await page.getByRole('button', { name: '잘못된 정보 신고' }).tap();
  await page.getByRole('radio', { name: '가격이 달라요' }).tap();
  await getField(page, '설명 (선택)').fill('지금은 12,000원');
  await submitSheet(page, '신고하기');

  expect(await findReports(backend)).toMatchObject([
    { dealId: deal.id, reason: 'wrong_price', note: '지금은 12,000원' },
  ]);
});
