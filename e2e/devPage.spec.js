import { expect, test } from './support/fixtures.js';

const TITLE = '[옥션] <b>제주</b> 감귤 5kg (12,900원/무료)';

async function postDeal(page) {
  await page.goto('/dev');
  await page.getByLabel('Title').fill(TITLE);
  await page.getByRole('button', { name: 'Post and poll' }).click();
  return page.getByRole('row').filter({ hasText: TITLE });
}

async function findDeal(request) {
  const response = await request.get('/deals', { params: { q: '감귤' } });
  return (await response.json()).items[0];
}

test('the dev page posts a deal that the collector stores', async ({ page, request }) => {
  await expect(await postDeal(page)).toBeVisible();
  expect(await findDeal(request)).toMatchObject({ title: TITLE, price: 12900, status: 'active' });
});

test('the dev page ends a deal', async ({ page, request }) => {
  const row = await postDeal(page);
  await row.getByRole('button', { name: 'End and poll' }).click();
  await expect(row).toContainText('ended');
  expect(await findDeal(request)).toMatchObject({ status: 'ended' });
});

test('the dev page breaks a board', async ({ page }) => {
  await page.goto('/dev');
  const row = page.getByRole('row').filter({ hasText: '클리앙' });
  await row.getByRole('combobox').selectOption('unavailable');
  await row.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: 'Poll all boards now' }).click();
  await expect(row).toContainText('1 failed poll');
});
