import { createCode } from '../../backend/test/codes.js';
import { expectAccessible } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 10: tapping a valid code copies it and shows a toast', async ({
  page,
  backend,
}) => {
  await createCode(backend.context, { code: 'JAPAN8' });
  await page.goto('/codes');
  await expect(page.getByTestId('code-card')).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('code-card').tap();

  await expect(page.getByRole('alert')).toContainText('JAPAN8 코드를 복사했어요');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('JAPAN8');
});
