import { subMinutes } from 'date-fns';
import { createDeals } from '../../backend/test/deals.js';

/** Stores one deal per title, each a minute older than the one before it. */
export function seedFeed({ context, clock }, titles) {
  const posts = titles.map((title, index) => ({
    title,
    postedAt: subMinutes(clock.now(), index + 1),
  }));
  return createDeals(context, posts);
}

/** Locates the deal cards of the screen in front. */
export function getDealCards(page) {
  return page.getByRole('button').and(page.getByTestId('deal-card'));
}

export async function selectMalls(page, mallNames) {
  await page.getByRole('button', { name: '쇼핑몰 선택' }).click();
  for (const name of mallNames) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: '완료' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
