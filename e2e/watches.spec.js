import { postMallPrice } from '../backend/test/alerts.js';
import { createLinkedDeal, createObservedProduct, createProduct } from '../backend/test/prices.js';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getField, getMessage, getSheet, submitSheet } from './support/controls.js';
import { test as base, expect } from './support/fixtures.js';
import { getNotification } from './support/push.js';
import { signInPage } from './support/users.js';

const WATCH_LIST_PATH = '/alerts?section=watches';

const test = base.extend({
  product: async ({ backend }, use) =>
    use(await createObservedProduct(backend.context, [100000], { name: '로지텍 MX Master 3S' })),
});

const getWatchCard = (page) => page.getByTestId('watch-card');

async function watchProduct(page, product) {
  await page.goto(`/products/${product.id}`);
  await getButton(page, '더 내려가면 알림 받기').tap();
  await expect(getMessage(page, '100,000원보다 내려가면')).toBeVisible();
}

test.beforeEach(({ page, backend }) => signInPage(page, backend));

test("a deal's bell watches its product at the lowest price", async ({
  page,
  backend,
  product,
}) => {
  const deal = await createLinkedDeal(backend.context, product, { price: 89000 });
  await page.goto(`/deals/${deal.id}`);

  await getButton(page, '더 내려가면 알림 받기').tap();

  await expect(getMessage(page, '89,000원보다 내려가면')).toBeVisible();
  await expect(getButton(page, '가격 알림 끄기')).toBeVisible();
});

test("the toast's edit action leads to the watch list once its screen has closed", async ({
  page,
  product,
}) => {
  await watchProduct(page, product);
  await getButton(page, '뒤로 가기').tap();

  await getButton(page, '목표 수정').tap();

  await expect(getWatchCard(page)).toBeVisible();
});

test('a watch that has fired can be reset', async ({ page, backend, product }) => {
  await watchProduct(page, product);
  await expect.poll(() => backend.context.db.Device.count()).toBe(1);
  await postMallPrice(backend.context, product, { price: 95000 });
  await expect(getNotification(page)).toContainText('95,000원');
  await page.goto(WATCH_LIST_PATH);
  await expect(getWatchCard(page)).toContainText('95,000원에 알렸어요');
  await expectAccessible(page);

  await getButton(page, '다시 알림 받기').tap();

  await expect(getWatchCard(page)).not.toContainText('알렸어요');
});

test('a target is edited from the watch list', async ({ page, product }) => {
  await watchProduct(page, product);
  await page.goto(WATCH_LIST_PATH);

  await getButton(page, '목표 수정').tap();
  await getButton(getSheet(page), '10% 싸게').tap();
  await submitSheet(page, '저장');

  await expect(getWatchCard(page)).toContainText(/현재100,000원.*목표 90,000원 미만/);
});

test('a removed watch is restored on undo', async ({ page, product }) => {
  await watchProduct(page, product);
  await page.goto(WATCH_LIST_PATH);
  await page.getByRole('button', { name: '가격 알림 끄기' }).tap();
  await expect(page.getByText('지켜보는 상품이 없어요')).toBeVisible();

  await getButton(page, '되돌리기').tap();

  await expect(getWatchCard(page)).toContainText('목표 100,000원 미만');
});

test('a product without a price asks for a target', async ({ page, backend }) => {
  const product = await createProduct(backend.context);
  await page.goto(`/products/${product.id}`);

  await getButton(page, '더 내려가면 알림 받기').tap();
  await getField(page, '목표 가격').fill('15,000');
  await submitSheet(page, '저장');

  await expect(getButton(page, '목표 15,000원 미만')).toBeVisible();
});
