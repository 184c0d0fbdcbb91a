import { expectAccessible } from './support/accessibility.js';
import { getButton, getField, getMessage, getSheet, submitSheet } from './support/controls.js';
import { seedFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { signInPage, signInWithCode } from './support/users.js';

const getKeywordRows = (page) => page.getByTestId('keyword-row');
const findKeywords = ({ context }) => context.db.Keyword.findAll({ raw: true });

async function addKeyword(page, text) {
  await getField(page, '키워드').fill(text);
  await getButton(page, '추가').tap();
}

test.describe('the keyword list', () => {
  test.beforeEach(async ({ page, backend }) => {
    await signInPage(page, backend);
    await page.goto('/alerts');
  });

  test('previews a keyword with its conditions, and saves them', async ({ page, backend }) => {
    await seedFeed(backend, [
      '[11번가] 에어팟 프로 2세대 (259,000원/무료)',
      '[쿠팡] 에어팟 프로 3 (329,000원/무료)',
      '[옥션] 에어팟 프로 케이스 (5,900원/무료)',
    ]);
    await getField(page, '키워드').fill('에어팟 프로');
    await expect(page.getByText('지난 7일이었다면 3번 알렸어요')).toBeVisible();

    await getButton(page, '조건 설정').tap();
    await getField(page, '제외할 단어').fill('케이스');
    await getField(page, '최고 가격').fill('27만원');
    await expect(page.getByText('지난 7일이었다면 1번 알렸어요')).toBeVisible();
    await expectAccessible(page);

    await getButton(page, '추가').tap();
    await expect(getKeywordRows(page)).toHaveText([/에어팟 프로.*270,000원 이하 · 케이스 제외/]);
  });

  test('A8: Enter during Hangul composition adds one whole keyword', async ({ page, backend }) => {
    const devTools = await page.context().newCDPSession(page);
    await getField(page, '키워드').tap();
    await page.keyboard.insertText('에어');
    await devTools.send('Input.imeSetComposition', {
      text: '팟',
      selectionStart: 1,
      selectionEnd: 1,
    });

    // A Hangul input method reports Enter, commits the syllable, and reports Enter again.
    await devTools.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await page.keyboard.insertText('팟');
    await page.keyboard.press('Enter');

    await expect(getKeywordRows(page)).toHaveCount(1);
    await expect(getField(page, '키워드')).toHaveValue('');
    expect(await findKeywords(backend)).toMatchObject([{ text: '에어팟' }]);
  });

  test('refuses a duplicate and keeps the text', async ({ page }) => {
    await addKeyword(page, '에어팟 프로');
    await expect(getField(page, '키워드')).toHaveValue('');

    await addKeyword(page, '프로 에어팟');

    await expect(getMessage(page, '이미')).toBeVisible();
    await expect(getField(page, '키워드')).toHaveValue('프로 에어팟');
  });

  test('edits a keyword without switching it back on', async ({ page, backend }) => {
    await addKeyword(page, '기저귀');
    await page.getByRole('switch', { name: '기저귀 알림' }).tap();
    await expect.poll(() => findKeywords(backend)).toMatchObject([{ enabled: false }]);

    await page.getByRole('button', { name: '기저귀 수정' }).tap();
    await getField(getSheet(page), '키워드').fill('하기스 기저귀');
    await submitSheet(page, '저장');

    expect(await findKeywords(backend)).toMatchObject([{ text: '하기스 기저귀', enabled: false }]);
  });

  test('restores a deleted keyword on undo', async ({ page }) => {
    await addKeyword(page, '기저귀');
    await getButton(page, '기저귀 삭제').tap();
    await expect(getKeywordRows(page)).toHaveCount(0);

    await getButton(page, '되돌리기').tap();

    await expect(getKeywordRows(page)).toHaveText([/기저귀/]);
  });
});

test("a guest's search becomes a keyword with one tap and a sign-in", async ({ page, backend }) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill('닌텐도 스위치');

  await getButton(page, '키워드 알림 받기').tap();
  await signInWithCode(page, backend);
  await getButton(page, '알림 받는 중').tap();

  await expect(getKeywordRows(page)).toHaveText([/닌텐도 스위치/]);
});

test('a deal without a product offers a keyword in place of a watch', async ({ page, backend }) => {
  await signInPage(page, backend);
  const [deal] = await seedFeed(backend, ['[옥션] 제주 감귤 5kg (12,900원/무료)']);
  await page.goto(`/deals/${deal.id}`);

  await getButton(page, '키워드 알림 받기').last().tap();
  await submitSheet(page, '추가');

  expect(await findKeywords(backend)).toMatchObject([{ text: '제주 감귤' }]);
});
