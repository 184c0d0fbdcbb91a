import { subDays } from 'date-fns';
import { createDeal, createDeals } from '../backend/test/deals.js';
import { createObservedProduct, observePrices } from '../backend/test/prices.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { goOffline } from './support/network.js';

const NAME = '코카콜라 제로 355ml 48캔';

/** Creates five monthly deals and one of today at a new low, and returns today's. */
async function createDealWithHistory({ context, clock }) {
  const prices = ['33,900', '31,900', '32,900', '30,500', '28,900', '27,900'];
  const posts = prices.map((price, index) => ({
    title: `[G마켓] ${NAME} (${price}원/무료)`,
    postedAt: subDays(clock.now(), (prices.length - 1 - index) * 30),
  }));
  return (await createDeals(context, posts)).at(-1);
}

test('a deal lists earlier prices with their difference from now', async ({ page, backend }) => {
  const deal = await createDealWithHistory(backend);
  await page.goto(`/deals/${deal.id}`);

  await expect(page.getByTestId('past-deal').first()).toContainText('28,900원지금보다 +1,000원');
  await expect(page.getByRole('img', { name: /가격 그래프/ })).toBeVisible();
  await expectAccessible(page);
});

test('a cross-posted deal links every post', async ({ page, backend }) => {
  const title = `[G마켓] ${NAME} (27,900원/무료)`;
  const [deal, crossPost] = await createDeals(backend.context, [
    { title },
    { title, board: 'clien' },
  ]);
  await page.goto(`/deals/${deal.id}`);

  await page.getByTestId('source-post').filter({ hasText: '클리앙' }).tap();

  await expect(page.getByText(crossPost.url)).toBeVisible();
});

test('another pack size is listed with its unit price', async ({ page, backend }) => {
  const deal = await createDealWithHistory(backend);
  const title = '[옥션] 코카콜라 제로 355ml 24캔 (17,040원/무료)';
  await createDeals(backend.context, [{ title }, { title }]);
  await page.goto(`/deals/${deal.id}`);

  await expect(page.getByTestId('other-pack')).toContainText('17,040원100ml당 200원');
});

test('the chart on a deal opens its product', async ({ page, backend }) => {
  const deal = await createDealWithHistory(backend);
  await page.goto(`/deals/${deal.id}`);

  await page.getByRole('img', { name: /가격 그래프/ }).tap();

  await expect(page.getByTestId('all-time-low')).toContainText('27,900원');
});

test('the chart follows a drag with date, mall and price', async ({ page, backend }) => {
  const deal = await createDealWithHistory(backend);
  await page.goto(`/products/${deal.productId}`);
  const box = await page.getByRole('img', { name: /가격 그래프/ }).boundingBox();
  await expectAccessible(page);

  await page.mouse.move(box.x + box.width * 0.2, box.y + 80);
  await page.mouse.down();
  await expect(page.getByTestId('price-chart')).toContainText(/\d+월 \d+일 · G마켓 33,900원/);
  await page.mouse.move(box.x + box.width * 0.9, box.y + 80, { steps: 4 });
  await expect(page.getByTestId('price-chart')).toContainText('G마켓 27,900원');
});

test('a price drop shows both prices and the percentage', async ({ page, backend }) => {
  const product = await createObservedProduct(backend.context, [24900]);
  await observePrices(backend.context, product, [{ price: 16900 }]);
  await page.goto('/drops');

  await expect(page.getByTestId('drop-card')).toContainText('24,900원 · 11번가16,900원↓32%');
  await expectAccessible(page);
});

test('a cached card still opens while offline', async ({ page, backend }) => {
  await createDeal(backend.context, { title: `[G마켓] ${NAME} (27,900원/무료)` });
  await page.goto('/');
  await expect(page.getByTestId('deal-card')).toBeVisible();
  await goOffline(page);

  await page.getByTestId('deal-card').tap();

  await expect(page.getByTestId('deal-summary')).toContainText('27,900원');
});

test('a deal that was deleted after the feed loaded is hidden', async ({ page, backend }) => {
  await createDeal(backend.context, { postId: '7' });
  await page.goto('/');
  await expect(page.getByTestId('deal-card')).toBeVisible();
  await createDeal(backend.context, { postId: '7', status: 'deleted' });

  await page.getByTestId('deal-card').tap();

  await expect(page.getByRole('heading', { name: /찾을 수 없/ })).toBeVisible();
  await expect(page.getByTestId('deal-summary')).toBeHidden();
});
