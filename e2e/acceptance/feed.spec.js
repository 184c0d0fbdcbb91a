import { subMinutes } from 'date-fns';
import { getDealCards, seedFeed, selectMalls } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance 1: a fresh install shows the feed, newest first, without sign-in', async ({
  page,
  backend,
}) => {
  const addPost = (board, title, ageMinutes) =>
    backend.simulator.boards.addPost({
      board,
      title,
      postedAt: subMinutes(backend.clock.now(), ageMinutes),
    });
  addPost('ppomppu', '[G마켓] 햇반 210g 36개 (33,900원/무료)', 20);
  addPost('clien', '[쿠팡] 에어팟 프로 2세대 (259,000원/무료)', 3);
  addPost('ruliweb', '[옥션] 제주 감귤 5kg (12,900원/무료)', 45);
  await backend.poll('ppomppu', 'clien', 'ruliweb');

  await page.goto('/');

  await expect(getDealCards(page)).toHaveText([
    /쿠팡.*에어팟 프로 2세대.*259,000원.*클리앙 · \d+분 전/,
    /G마켓.*햇반 210g 36개.*33,900원.*뽐뿌 · \d+분 전/,
    /옥션.*제주 감귤 5kg.*12,900원.*루리웹 · \d+분 전/,
  ]);
  await expect(page.getByText('로그인')).toHaveCount(0);
});

test('acceptance 2: a category and a mall narrow the feed, and clearing restores it', async ({
  page,
  backend,
}) => {
  await seedFeed(backend, [
    '[쿠팡] LG 27인치 모니터 (199,000원/무료)',
    '[G마켓] 로지텍 무선 마우스 (39,000원/무료)',
    '[쿠팡] 햇반 210g 36개 (33,900원/무료)',
  ]);
  await page.goto('/');

  await page.getByRole('radio', { name: '디지털' }).click();
  await selectMalls(page, ['쿠팡']);
  await expect(getDealCards(page)).toHaveText([/모니터/]);

  await page.getByRole('button', { name: '필터 초기화' }).click();
  await expect(getDealCards(page)).toHaveText([/모니터/, /마우스/, /햇반/]);
});
