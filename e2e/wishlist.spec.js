import { range } from 'es-toolkit';
import { createDeal, createDeals } from '../backend/test/deals.js';
import { createObservedProduct, observePrices } from '../backend/test/prices.js';
import { expectAccessible } from './support/accessibility.js';
import { getButton, selectTab } from './support/controls.js';
import { getDealCards } from './support/feed.js';
import { test as base, expect } from './support/fixtures.js';
import { signInPage } from './support/users.js';

const test = base.extend({
  /** Signs the page in, and saves a wish such as `deals/:id` for that user. */
  saveWish: async ({ page, backend, request }, use) => {
    const { headers } = await signInPage(page, backend);
    await use((path) => request.put(`/wishes/${path}`, { headers, failOnStatusCode: true }));
  },
});

const getWishRows = (page) => page.getByRole('main').getByTestId('wish-row');

test('a heart adds the deal to a wishlist that was already loaded', async ({ page, backend }) => {
  await signInPage(page, backend);
  await createDeal(backend.context, { title: '[옥션] 제주 감귤 5kg (12,900원/무료)' });
  await page.goto('/my');
  await expect(page.getByText('아직 찜한 상품이 없어요')).toBeVisible();

  await selectTab(page, '핫딜');
  await getDealCards(page).tap();
  await getButton(page, '찜하기').tap();
  await getButton(page, '뒤로 가기').tap();
  await selectTab(page, '마이');

  await expect(getWishRows(page)).toHaveText([/제주 감귤 5kg.*12,900원/]);
});

test('the wishlist marks price changes, ended deals and deleted ones', async ({
  page,
  backend: { context },
  saveWish,
}) => {
  const product = await createObservedProduct(context, [30000]);
  const deals = await createDeals(context, [{ postId: '1' }, { postId: '2' }]);
  await saveWish(`products/${product.id}`);
  for (const deal of deals) await saveWish(`deals/${deal.id}`);
  await observePrices(context, product, [{ price: 28000 }]);
  await createDeal(context, { postId: '1', status: 'ended' });
  await createDeal(context, { postId: '2', status: 'deleted' });

  await page.goto('/my');

  await expect(getWishRows(page)).toHaveText([/삭제된 글/, /종료/, /28,000원.*2,000원 내렸어요/]);
  await expectAccessible(page);
});

test('a wish is removed from the full list', async ({ page, backend, saveWish }) => {
  const posts = range(5).map((index) => ({ postId: `${index + 1}` }));
  for (const deal of await createDeals(backend.context, posts)) await saveWish(`deals/${deal.id}`);
  await page.goto('/my');
  await getButton(page, '전체 보기').tap();
  await expect(getWishRows(page)).toHaveCount(5);

  await getButton(page, '찜 해제').first().tap();

  await expect(getWishRows(page)).toHaveCount(4);
});
