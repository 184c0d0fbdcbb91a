import { range } from 'es-toolkit';
import { createDeal } from '../backend/test/deals.js';
import { returnToForeground } from './support/appState.js';
import { getDealCards, seedFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

const NEW_TITLE = '[옥션] 제주 감귤 5kg (12,900원/무료)';

const buildTitles = (count) =>
  range(1, count + 1).map((number) => `[G마켓] 수납함 B${number}X (10,000원/무료)`);
const getList = (page) => page.getByTestId('deal-list');

async function scrollUntilVisible(page, text) {
  await expect(async () => {
    await getList(page).evaluate((list) => list.scrollBy(0, 500));
    await expect(page.getByText(text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('the feed pages to its last deal', async ({ page, backend }) => {
  await seedFeed(backend, buildTitles(65));
  await page.goto('/');

  await scrollUntilVisible(page, '핫딜을 모두 봤어요');

  await expect(getDealCards(page).last()).toContainText('B65X');
});

test('a new deal waits behind the pill without moving the list', async ({ page, backend }) => {
  await seedFeed(backend, buildTitles(20));
  await page.goto('/');
  await scrollUntilVisible(page, 'B10X');
  const position = await page.getByText('B10X').boundingBox();

  await createDeal(backend.context, { title: NEW_TITLE });
  await returnToForeground(page);

  const pill = page.getByRole('button', { name: '새 핫딜 1개' });
  await expect(pill).toBeVisible();
  expect(await page.getByText('B10X').boundingBox()).toEqual(position);

  await pill.click();
  await expect(page.getByText('제주 감귤 5kg')).toBeInViewport();
});

test('a tap on the active tab refreshes the feed', async ({ page, backend }) => {
  await page.goto('/');
  await expect(page.getByText('아직 올라온 핫딜이 없어요')).toBeVisible();
  await createDeal(backend.context, { title: NEW_TITLE });

  await page.getByRole('tab', { name: '핫딜' }).click();

  await expect(getDealCards(page)).toHaveText([/제주 감귤/]);
});

test('the feed keeps its scroll position behind a deal', async ({ page, backend }) => {
  await seedFeed(backend, buildTitles(20));
  await page.goto('/');
  await scrollUntilVisible(page, '핫딜을 모두 봤어요');
  const card = getDealCards(page).filter({ hasText: 'B19X' });

  await card.click();
  await page.getByRole('button', { name: '뒤로 가기' }).click();

  await expect(card).toBeInViewport();
});

test('the feed names a source that failed three polls', async ({ page, backend }) => {
  backend.simulator.boards.breakBoard('clien', 'renamed-rows');
  await backend.poll('clien');
  await backend.poll('clien');
  await backend.poll('clien');

  await page.goto('/');

  await expect(page.getByRole('status')).toContainText(/일부 커뮤니티 지연.*클리앙/);
});

test('an offline cold start shows the newest 100 deals', async ({ page, backend }) => {
  await seedFeed(backend, buildTitles(105));
  await page.goto('/');
  await page.waitForFunction(() => localStorage.getItem('salgak.feedCache')?.includes('B100X'));

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('status')).toContainText('오프라인이에요');
  await scrollUntilVisible(page, 'B100X');
  await expect(getDealCards(page).last()).toContainText('B100X');
});

test('the feed recovers from being offline without a restart', async ({ page, backend }) => {
  await seedFeed(backend, [NEW_TITLE]);
  await goOffline(page);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: '오프라인이에요' })).toBeVisible();

  await goOnline(page);

  await expect(getDealCards(page)).toHaveText([/제주 감귤/]);
});
