import { expectAccessible } from './support/accessibility.js';
import { getButton, getField, selectTab, submitSheet } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { enterMailedCode, signInPage, signInWithCode } from './support/users.js';

const EMAIL = 'mina@example.com';

const openRow = (page, title) => page.getByRole('button', { name: title }).tap();
const findUser = ({ context }) => context.db.User.findOne({ where: { email: EMAIL }, raw: true });

test.beforeEach(async ({ page, backend }) => {
  await signInPage(page, backend, { email: EMAIL });
  await page.goto('/my');
});

test('quiet hours are picked, and shown on the Alerts tab', async ({ page }) => {
  await openRow(page, '방해 금지 시간');
  await page.getByRole('radio', { name: '22시' }).tap();
  await page.getByRole('tab', { name: '끝' }).tap();
  await page.getByRole('radio', { name: '30분' }).tap();
  await submitSheet(page, '저장');

  await selectTab(page, '알림');

  await expect(page.getByText('22:00–07:30 알림은')).toBeVisible();
});

test('the push switch is saved', async ({ page, backend }) => {
  await page.getByRole('switch', { name: '푸시 알림' }).tap();

  await expect.poll(() => findUser(backend)).toMatchObject({ pushEnabled: false });
});

test('a new nickname shows at once', async ({ page }) => {
  await openRow(page, '닉네임');
  await getField(page, '닉네임').fill('알뜰한수달');
  await submitSheet(page, '저장');

  await expect(page.getByText('알뜰한수달님')).toBeVisible();
});

test('a password is set with a mailed code', async ({ page, backend }) => {
  await openRow(page, '비밀번호');
  await getButton(page, '인증번호 받기').tap();
  await enterMailedCode(page, backend, EMAIL);
  await getField(page, '새 비밀번호').fill('correct horse');
  await getButton(page, '비밀번호 저장').tap();

  await expect(page.getByRole('button', { name: '설정되어 있어요' })).toBeVisible();
});

test('signing out unregisters the device and leaves nothing for the next user', async ({
  page,
  backend,
}) => {
  const { Device } = backend.context.db;
  await selectTab(page, '알림');
  await getField(page, '키워드').fill('기저귀');
  await getButton(page, '추가').tap();
  await expect.poll(() => Device.count()).toBe(1);

  await selectTab(page, '마이');
  await getButton(page, '로그아웃').tap();
  await submitSheet(page, '로그아웃');
  expect(await Device.count()).toBe(0);

  await selectTab(page, '알림');
  await getButton(page, '로그인하기').tap();
  await signInWithCode(page, backend, 'joon@example.com');
  await expect(page.getByText('기다리는 상품이 있나요?')).toBeVisible();
  await expect.poll(() => Device.count()).toBe(1);
});

test('the about page leads to the licence texts', async ({ page }) => {
  await openRow(page, '살각 안내');
  await expect(page.getByRole('heading', { name: '저장하는 정보' })).toBeVisible();
  await expectAccessible(page);

  await openRow(page, '오픈소스 라이선스');
  await openRow(page, 'pretendard');

  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
});
