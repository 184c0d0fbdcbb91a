import { createLinkedDeal, createObservedProduct } from '../../backend/test/prices.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance 7: 51,000 against a one-year low of 50,000 with a reaction of 0.2 is good', async ({
  page,
  request,
  backend: { context },
}) => {
  const product = await createObservedProduct(context, [58000, 50000, 56000, 57000, 55000]);
  const deal = await createLinkedDeal(context, product, { price: 51000, upvotes: 4, downvotes: 1 });
  const { verdict } = await (await request.get(`/deals/${deal.id}`)).json();
  expect(verdict).toMatchObject({ level: 'good', yearLow: 50000, reactionScore: 0.2 });

  await page.goto('/');
  await page.getByTestId('deal-card').tap();

  await expect(page.getByTestId('verdict')).toContainText('지금 살 각!');
});
