import { expectAccessible } from './support/accessibility.js';
import { getDealCards, seedFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(({ backend }) =>
  seedFeed(backend, [
    '[쿠팡] 애플 에어팟 프로 2세대 (259,000원/무료)',
    '[G마켓] 햇반 210g 36개 (33,900원/무료)',
    '[11번가] 애플 아이패드 에어 128GB (799,000원/무료)',
  ]),
);

test("a deal's tag leads to the deals that share it", async ({ page }) => {
  await page.goto('/');
  await getDealCards(page).first().click();

  await page.getByRole('button', { name: '#애플' }).click();

  await expect(getDealCards(page)).toHaveText([/에어팟/, /아이패드/]);
  await expectAccessible(page);
});

test('going back from a deep link shows the feed', async ({ page }) => {
  await page.goto('/tags/애플');

  await page.getByRole('button', { name: '뒤로 가기' }).click();

  await expect(getDealCards(page)).toHaveCount(3);
});

for (const [path, name] of [
  ['/drops', '가격 하락'],
  ['/codes', '할인코드'],
  ['/alerts', '알림'],
  ['/my', '마이'],
  ['/unknown', '핫딜'],
]) {
  test(`the link ${path} opens the tab ${name}`, async ({ page }) => {
    await page.goto(path);

    await expect(page.getByRole('tab', { name, exact: true, selected: true })).toBeVisible();
  });
}

test('an inactive tab leaves no focusable control behind', async ({ page }) => {
  await page.goto('/my');

  await page.getByRole('tab', { name: '핫딜', exact: true }).click();

  await expect(getDealCards(page)).toHaveCount(3);
  await expectAccessible(page);
});

test('the source post opens in the in-app browser', async ({ page }) => {
  await page.goto('/');
  await getDealCards(page).first().click();

  await page.getByRole('button', { name: '뽐뿌 원문' }).click();

  await expect(page.getByText('board.example', { exact: true })).toBeVisible();
  await expectAccessible(page);
});
