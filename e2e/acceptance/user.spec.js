import { createComment } from '../../backend/test/comments.js';
import { createObservedProduct } from '../../backend/test/prices.js';
import { getButton, getField, getMessage, selectTab, submitSheet } from '../support/controls.js';
import { getDealCards, seedFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/network.js';
import { getNotification } from '../support/push.js';
import { signInPage, signInWithCode } from '../support/users.js';

const DEAL_TITLE = '[옥션] 제주 감귤 5kg (12,900원/무료)';

test('acceptance 3: a keyword added in the app brings a notification and a history row', async ({
  page,
  backend,
}) => {
  // A source's first poll is silent.
  await backend.poll('ppomppu');
  await page.goto('/alerts');
  await getButton(page, '로그인하기').tap();
  await signInWithCode(page, backend);
  await getField(page, '키워드').fill('에어팟 프로');
  await getButton(page, '추가').tap();
  await expect.poll(() => backend.context.db.Device.count()).toBe(1);

  backend.clock.advance({ minutes: 5 });
  backend.simulator.boards.addPost({ board: 'ppomppu', title: '애플 에어팟 프로 2세대 특가' });
  await backend.poll('ppomppu');

  await expect(getNotification(page)).toContainText('애플 에어팟 프로 2세대');
  expect(backend.context.pushSender.pushes).toHaveLength(1);
  await selectTab(page, '받은 알림');
  await expect(page.getByTestId('alert-card')).toHaveText([/애플 에어팟 프로 2세대/]);
});

test('acceptance 9: offline, cached deals show and the heart saves nothing', async ({
  page,
  backend,
}) => {
  const offlineBanner = page.getByRole('status').filter({ hasText: '오프라인이에요' });
  await seedFeed(backend, [DEAL_TITLE]);
  await signInPage(page, backend);
  await page.goto('/');
  await expect(getDealCards(page)).toHaveCount(1);

  await goOffline(page);
  await page.reload();
  await expect(offlineBanner).toBeVisible();
  await getDealCards(page).filter({ hasText: '제주 감귤' }).tap();
  await getButton(page, '찜하기').tap();
  await expect(getMessage(page, '오프라인이에요')).toBeVisible();

  await goOnline(page);
  await expect(offlineBanner).toBeHidden();
  await expect(page.getByText('아직 댓글이 없어요')).toBeVisible();
  await expect(getButton(page, '찜하기')).toBeVisible();
  expect(await backend.context.db.Wish.count()).toBe(0);
});

test('acceptance 11: the comment box signs a guest in and returns to the deal', async ({
  page,
  backend,
}) => {
  const [deal] = await seedFeed(backend, [DEAL_TITLE]);
  await page.goto('/');
  await getDealCards(page).tap();

  await getButton(page, '댓글 쓰기').tap();
  await expect(page.getByRole('heading', { name: '로그인' })).toBeVisible();
  await signInWithCode(page, backend);

  await expect(page).toHaveURL(`/deals/${deal.id}`);
  await expect(getField(page, '댓글 내용')).toBeFocused();
});

test('acceptance 12: deleting the account removes its alerts and blanks its comments', async ({
  page,
  request,
  backend,
}) => {
  const { context } = backend;
  const user = await signInPage(page, backend);
  const { headers } = user;
  const [deal] = await seedFeed(backend, [DEAL_TITLE]);
  const product = await createObservedProduct(context, [10000]);
  await createComment(context, { deal, user, body: '달고 맛있어요' });
  await request.put(`/watches/${product.id}`, { headers, failOnStatusCode: true });
  for (const text of ['에어팟', '기저귀', 'SSD']) {
    await request.post('/keywords', { headers, data: { text }, failOnStatusCode: true });
  }
  await page.goto(`/deals/${deal.id}`);
  await expect(page.getByText('달고 맛있어요')).toBeVisible();
  await getButton(page, '뒤로 가기').tap();

  await selectTab(page, '마이');
  await getButton(page, '계정 삭제').tap();
  await submitSheet(page, '계정 삭제');

  await expect(getButton(page, '로그인하기')).toBeVisible();
  expect(await context.db.Keyword.count()).toBe(0);
  expect(await context.db.PriceWatch.count()).toBe(0);
  await selectTab(page, '핫딜');
  await getDealCards(page).tap();
  await expect(page.getByText('삭제된 댓글', { exact: true })).toBeVisible();
  await expect(page.getByText('달고 맛있어요')).toBeHidden();
});
