import express from 'express';
import { startHttpServer } from '../backend/src/core/httpServer.js';
import { createStubApi } from '../dev/stubApi/createStubApi.js';
import { DEAL_CARD } from '../dev/stubApi/dealFixtures.js';
import { test as base, expect } from './support/fixtures.js';
import { createWebAppRouter } from './support/webApp.js';

const test = base.extend({
  stubApi: async ({ webAppDirectory }, use) => {
    const stubApi = createStubApi();
    const app = express().use(createWebAppRouter(webAppDirectory), stubApi.app);
    const { server, origin, stop } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
    await use({ ...stubApi, origin });
    server.closeAllConnections();
    await stop();
  },
  baseURL: ({ stubApi }, use) => use(stubApi.origin),
});

const DEAL_PATH = `/deals/${DEAL_CARD.id}`;

const SCREENS = [
  { name: 'the feed', path: '/', testId: 'deal-card' },
  { name: 'a deal', path: DEAL_PATH, testId: 'verdict' },
  { name: 'a product', path: `/products/${DEAL_CARD.productId}`, testId: 'all-time-low' },
  { name: 'the drop list', path: '/drops', testId: 'drop-card' },
  { name: 'the code list', path: '/codes', testId: 'code-card' },
];

async function signIn(page) {
  await page.goto('/sign-in');
  await page.getByRole('tab', { name: '비밀번호로' }).tap();
  await page.getByRole('textbox', { name: '이메일' }).fill('anyone@example.com');
  await page.getByRole('textbox', { name: '비밀번호' }).fill('any password');
  await page.getByRole('button', { name: '로그인', exact: true }).tap();
  await expect(page.getByRole('textbox', { name: '이메일' })).toBeHidden();
}

for (const { name, path, testId } of SCREENS) {
  test(`${name} shows a skeleton while the API is slow`, async ({ page, stubApi }) => {
    stubApi.injectFault({ delayMs: 60_000 });
    await page.goto(path);
    await expect(page.getByRole('progressbar', { name: '불러오는 중' })).toBeVisible();
  });

  test(`${name} recovers from a server error on retry`, async ({ page, stubApi }) => {
    stubApi.injectFault({ type: 'server-error' });
    await page.goto(path);
    await expect(page.getByRole('heading', { name: '불러오지 못했어요' })).toBeVisible();

    stubApi.clearFaults();
    await page.getByRole('button', { name: '다시 시도' }).tap();

    await expect(page.getByTestId(testId)).toBeVisible();
  });
}

test('a request without a response times out', async ({ page, stubApi }) => {
  stubApi.injectFault({ route: 'GET /deals', delayMs: 600_000 });
  await page.goto('/');
  await expect(page.getByText('응답이 너무 늦어요')).toBeVisible({ timeout: 60_000 });
});

test('the feed loads by itself once a network failure ends', async ({ page, stubApi }) => {
  stubApi.injectFault({ type: 'network-failure' });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: '오프라인이에요' })).toBeVisible();

  stubApi.clearFaults();

  await expect(page.getByTestId('deal-card')).toBeVisible();
});

test('a 401 is answered with one token refresh', async ({ page, stubApi }) => {
  await signIn(page);
  stubApi.injectFault({ route: 'GET /keywords', type: 'unauthenticated', count: 1 });

  await page.goto('/alerts');

  await expect(page.getByText('콜라 제로', { exact: true })).toBeVisible();
  expect(stubApi.requestedRoutes.filter((route) => route.includes('refresh'))).toHaveLength(1);
});

test('a 401 from the token refresh opens sign-in', async ({ page, stubApi }) => {
  await signIn(page);
  stubApi.injectFault({ route: 'GET /keywords', type: 'unauthenticated' });
  stubApi.injectFault({ route: 'POST /auth/refresh', type: 'unauthenticated' });

  await page.goto('/alerts');

  await expect(page.getByRole('textbox', { name: '이메일' })).toBeVisible();
});

test('a 429 on a comment shows its message and keeps the text', async ({ page, stubApi }) => {
  await signIn(page);
  stubApi.injectFault({ route: 'POST /deals/:dealId/comments', type: 'rate-limited' });
  await page.goto(DEAL_PATH);

  await page.getByRole('button', { name: '댓글 쓰기' }).tap();
  await page.getByRole('textbox', { name: '댓글 내용' }).fill('가격 좋네요');
  await page.getByRole('button', { name: '등록' }).tap();

  await expect(page.getByText('10초 뒤에 다시 시도해 주세요.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: '댓글 내용' })).toHaveValue('가격 좋네요');
});
