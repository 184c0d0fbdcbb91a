import { expectAccessible } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';

async function fillRow(row, { price, count, unitSize }) {
  await row.getByLabel('가격').fill(price);
  await row.getByLabel('수량').fill(count);
  await row.getByLabel('개당 용량').fill(unitSize);
}

test('acceptance 8: the calculator highlights the lowest price per 100 g, even offline', async ({
  page,
}) => {
  await goOffline(page);
  await page.goto('/calculator');
  const firstRow = page.getByTestId('calculator-row').first();
  const secondRow = page.getByTestId('calculator-row').last();

  await fillRow(firstRow, { price: '5,000', count: '2', unitSize: '500' });
  await fillRow(secondRow, { price: '3000원', count: '1', unitSize: '400' });

  await expect(firstRow).toContainText('100g당 500원가장 저렴');
  await expect(secondRow).toContainText('100g당 750원50% 더 비싸요');
  await expectAccessible(page);
});
