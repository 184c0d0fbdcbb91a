import { hashPassword } from '../backend/src/accounts/passwords.js';
import { createUser } from '../backend/test/users.js';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getField, getMessage, selectTab } from './support/controls.js';
import { seedFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { enterMailedCode, getCodeField, signInPage, signInWithCode } from './support/users.js';

const EMAIL = 'mina@example.com';
const PASSWORD = 'correct horse';
const DEAL_TITLE = '[옥션] 제주 감귤 5kg (12,900원/무료)';

async function openPasswordSignIn(page, { context }) {
  await createUser(context, { email: EMAIL, passwordHash: await hashPassword(PASSWORD) });
  await page.goto('/my');
  await getButton(page, '로그인하기').tap();
  await selectTab(page, '비밀번호로');
  await getField(page, '이메일').fill(EMAIL);
}

test('a wrong code is explained and cleared, and the right one signs in', async ({
  page,
  backend,
}) => {
  await page.goto('/my');
  await getButton(page, '로그인하기').tap();
  await getField(page, '이메일').fill(' Mina@Example.com ');
  await getButton(page, '인증번호 받기').tap();
  await expect(getCodeField(page)).toBeFocused();
  const wrongCode = backend.inbox.findLatestCode(EMAIL) === '000000' ? '111111' : '000000';

  await getCodeField(page).fill(wrongCode);
  await expect(getMessage(page, '인증번호')).toBeVisible();
  await expect(getCodeField(page)).toHaveValue('');
  await expectAccessible(page);

  await enterMailedCode(page, backend, EMAIL);
  await expect(getButton(page, '로그아웃')).toBeVisible();
});

test('a password session survives a restart', async ({ page, backend }) => {
  await openPasswordSignIn(page, backend);
  await expectAccessible(page);
  await getField(page, '비밀번호').fill(PASSWORD);
  await getButton(page, '로그인').tap();
  await expect(getButton(page, '로그아웃')).toBeVisible();

  await page.goto('/my');

  await expect(page.getByText(EMAIL)).toBeVisible();
});

test('a forgotten password is replaced with a mailed code', async ({ page, request, backend }) => {
  const password = 'battery staple';
  await openPasswordSignIn(page, backend);

  await getButton(page, '비밀번호를 잊었어요').tap();
  await enterMailedCode(page, backend, EMAIL);
  await getField(page, '새 비밀번호').fill(password);
  await getButton(page, '비밀번호 저장').tap();

  await expect(getButton(page, '로그아웃')).toBeVisible();
  await expect(await request.post('/auth/login', { data: { email: EMAIL, password } })).toBeOK();
});

test("a guest's heart is saved after sign-in", async ({ page, backend }) => {
  const [deal] = await seedFeed(backend, [DEAL_TITLE]);
  await page.goto(`/deals/${deal.id}`);

  await getButton(page, '찜하기').tap();
  await signInWithCode(page, backend);

  await expect.poll(() => backend.context.db.Wish.count()).toBe(1);
  await expect(getButton(page, '찜 해제')).toBeVisible();
});

test('an expired access token is refreshed unnoticed', async ({ page, backend }) => {
  await signInPage(page, backend, { email: EMAIL });
  backend.clock.advance({ hours: 1 });

  await page.goto('/my');

  await expect(page.getByText(EMAIL)).toBeVisible();
  expect(await backend.context.db.Session.max('generation')).toBe(1);
});

test('a write that finds the session ended is carried out after sign-in', async ({
  page,
  backend,
}) => {
  await signInPage(page, backend, { email: EMAIL });
  const [deal] = await seedFeed(backend, [DEAL_TITLE]);
  await page.goto(`/deals/${deal.id}`);
  await expect(page.getByText('아직 댓글이 없어요')).toBeVisible();
  await backend.context.db.Session.destroy({ where: {} });

  await getButton(page, '찜하기').tap();
  await expect(getMessage(page, '로그인이 만료됐어요')).toBeVisible();
  await signInWithCode(page, backend, EMAIL);

  await expect.poll(() => backend.context.db.Wish.count()).toBe(1);
  await expect(getButton(page, '찜 해제')).toBeVisible();
});

test('an offline start keeps an expired access token signed in', async ({ page, backend }) => {
  await signInPage(page, backend, { email: EMAIL });
  backend.clock.advance({ hours: 1 });
  await goOffline(page);
  await page.goto('/my');
  await expect(page.getByRole('status')).toContainText('오프라인이에요');

  await goOnline(page);

  await expect(page.getByText(EMAIL)).toBeVisible();
});
