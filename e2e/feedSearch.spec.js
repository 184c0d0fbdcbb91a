import { createDeals } from '../backend/test/deals.js';
import { expectAccessible } from './support/accessibility.js';
import { getDealCards, seedFeed, selectMalls } from './support/feed.js';
import { expect, test } from './support/fixtures.js';

async function submitSearch(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

test.beforeEach(async ({ page, backend }) => {
  await seedFeed(backend, [
    '[쿠팡] 애플 에어팟 프로 2세대 (259,000원/무료)',
    '[G마켓] 햇반 210g 36개 (33,900원/무료)',
    '[옥션] 제주 감귤 5kg (12,900원/무료) (품절)',
  ]);
  await page.goto('/');
});

test('search ignores spacing', async ({ page }) => {
  await submitSearch(page, '에어팟프로');

  await expect(getDealCards(page)).toHaveText([/에어팟 프로/]);
});

test('a recent search survives a restart', async ({ page }) => {
  await submitSearch(page, '햇반');
  await page.reload();

  await page.getByRole('searchbox').click();
  await page.getByRole('button', { name: '햇반', exact: true }).click();

  await expect(getDealCards(page)).toHaveText([/햇반/]);
});

test('a pasted mall link opens its product', async ({ page, backend }) => {
  const shopUrl = 'https://item.gmarket.co.kr/Item?goodscode=1234567890';
  const post = { title: '[G마켓] 코카콜라 제로 355ml 48캔 (27,900원/무료)', shopUrl };
  const [deal] = await createDeals(backend.context, [post, post]);

  await page.getByRole('searchbox').fill(`이거 어때? ${shopUrl}`);

  await expect(page).toHaveURL(`/products/${deal.productId}`);
});

test('the mall sheet reopens after a tap on its backdrop', async ({ page }) => {
  await page.getByRole('button', { name: '쇼핑몰 선택' }).click();
  await page.getByRole('checkbox', { name: '쿠팡' }).click();
  await page.touchscreen.tap(200, 30);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await selectMalls(page, ['옥션']);

  await expect(getDealCards(page)).toHaveText([/에어팟/, /감귤/]);
});

test('ended deals can be hidden', async ({ page }) => {
  await expect(getDealCards(page).last()).toContainText('종료');

  await page.getByRole('checkbox', { name: '종료 제외' }).click();

  await expect(getDealCards(page)).toHaveText([/에어팟/, /햇반/]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the feed, its search and the mall sheet are accessible in ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await expect(getDealCards(page)).toHaveCount(3);
    await expectAccessible(page);

    await submitSearch(page, '없는상품');
    await expect(page.getByText('찾는 핫딜이 아직 없어요')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('button', { name: '쇼핑몰 선택' }).click();
    await page.getByRole('checkbox', { name: '쿠팡' }).hover();
    await expectAccessible(page);
  });
}
