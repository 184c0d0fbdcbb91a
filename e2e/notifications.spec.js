import { expectAccessible } from './support/accessibility.js';
import { returnToForeground } from './support/appState.js';
import { getButton, getField } from './support/controls.js';
import { getDealCards, seedFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import {
  configurePushGateway,
  getNotification,
  receivePush,
  setPushPermission,
} from './support/push.js';
import { signInPage } from './support/users.js';

const DEAL_TITLE = '[옥션] 제주 감귤 5kg (12,900원/무료)';

test('a tap on a notification opens its deal', async ({ page, backend }) => {
  const [deal] = await seedFeed(backend, [DEAL_TITLE]);
  await page.goto('/');
  await expect(getDealCards(page)).toBeVisible();

  await receivePush(page, { title: deal.name, body: '12,900원', url: `/deals/${deal.id}` });
  await getNotification(page).tap();

  await expect(page).toHaveURL(`/deals/${deal.id}`);
});

test('a tap that starts the app opens the deal above the feed', async ({ page, backend }) => {
  const [deal] = await seedFeed(backend, [DEAL_TITLE]);
  await configurePushGateway(page, { launchPush: { url: `/deals/${deal.id}` } });

  await page.goto('/');
  await expect(getButton(page, '찜하기')).toBeVisible();

  await getButton(page, '뒤로 가기').tap();
  await expect(getDealCards(page)).toBeVisible();
});

test('a digest opens the history from any screen', async ({ page, backend }) => {
  await signInPage(page, backend);
  await page.goto('/calculator');
  await expect(getButton(page, '뒤로 가기')).toBeVisible();

  await receivePush(page, { title: '아직 살 수 있는 핫딜 2건', body: '에어팟', url: '/alerts' });
  await getNotification(page).tap();

  await expect(page.getByRole('tab', { name: '받은 알림', selected: true })).toBeVisible();
});

test('a denied permission shows the banner until it is granted in settings', async ({
  page,
  backend,
}) => {
  await signInPage(page, backend);
  await configurePushGateway(page, { promptAnswer: 'denied' });
  await page.goto('/alerts');

  await getField(page, '키워드').fill('기저귀');
  await getButton(page, '추가').tap();
  await expect(getButton(page, '설정 열기')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('keyword-row')).toHaveText([/기저귀/]);
  await expectAccessible(page);

  await setPushPermission(page, 'granted');
  await returnToForeground(page);
  await expect(getButton(page, '설정 열기')).toBeHidden();
  await expect.poll(() => backend.context.db.Device.count()).toBe(1);
});
