import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { createCode, listCodes, refreshCodeAfter, runCodeRefresh } from '../../../test/codes.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';

const AGODA_URL = 'https://www.agoda.com/ko-kr/deals';
const IHERB_URL = 'https://kr.iherb.com/info/sales-and-offers';
const UNLISTED_URL = 'https://www.klook.com/ko/deals/';
const OFFER = { site: '아고다', code: 'JAPAN8', benefit: '호텔 8% 할인', expiresAt: '2027-01-31' };

const context = await setUpTestContext({ OFFER_PAGE_URLS: `${AGODA_URL},${IHERB_URL}` });
const { offers, requests } = await setUpSimulator(context);
const { clock } = context;

const countAgodaRequests = () => requests.filter(({ path }) => path === '/ko-kr/deals').length;

const refreshAfter = (duration) => refreshCodeAfter(context, duration);

describe('discovery on official offer pages', () => {
  it('lists a travel code with its booking deadline and its source', async () => {
    offers.setOffer(OFFER);
    await runCodeRefresh(context);

    const [{ id, ...code }] = await listCodes(context);
    assert.deepEqual(code, {
      kind: 'travel',
      site: '아고다',
      siteUrl: 'https://www.agoda.com/ko-kr/',
      code: 'JAPAN8',
      benefit: '호텔 8% 할인',
      expiresAt: '2027-01-31',
      lastCheckedAt: '2027-01-08',
      valid: true,
      source: { type: 'official', name: '공식 페이지', url: AGODA_URL },
    });
  });

  it("lists an overseas mall's code although another site is down", async () => {
    offers.setFault('아고다', 'unavailable');
    offers.setOffer({ site: '아이허브', code: 'VITA20', benefit: '비타민 20% 할인' });
    await runCodeRefresh(context);

    const [{ code }] = await listCodes(context, { kind: 'overseas' });
    assert.equal(code, 'VITA20');
  });
});

describe('the daily check of an official page', () => {
  beforeEach(async () => {
    offers.setOffer(OFFER);
    await runCodeRefresh(context);
  });

  it('fetches the page once per Korean day', async () => {
    await refreshAfter({ hours: 11, minutes: 59 });
    assert.equal(countAgodaRequests(), 1);
    await refreshAfter({ minutes: 1 });
    assert.equal(countAgodaRequests(), 2);
  });

  it('catches up after missed days', async () => {
    assert.deepEqual(await refreshAfter({ days: 9 }), { valid: true, lastCheckedAt: '2027-01-17' });
  });

  it('follows a change of terms', async () => {
    offers.setOffer({ ...OFFER, benefit: '호텔 10% 할인', expiresAt: '2027-02-28' });
    await refreshAfter({ days: 1 });

    const codes = await listCodes(context);
    const terms = codes.map(({ benefit, expiresAt }) => [benefit, expiresAt]);
    assert.deepEqual(terms, [['호텔 10% 할인', '2027-02-28']]);
  });

  it('invalidates a code that left the page', async () => {
    offers.removeOffer('JAPAN8');
    assert.equal((await refreshAfter({ days: 1 })).valid, false);
  });

  it('invalidates a code that the page marks as used up', async () => {
    offers.setOffer({ ...OFFER, isEnded: true });
    assert.equal((await refreshAfter({ days: 1 })).valid, false);
  });

  for (const fault of ['unavailable', 'challenge', 'not-found', 'script-only', 'redirect-home']) {
    it(`leaves the code as it was on the fault ${fault}`, async () => {
      offers.setFault('아고다', fault);
      const expected = { valid: true, lastCheckedAt: '2027-01-08' };
      assert.deepEqual(await refreshAfter({ days: 1 }), expected);
    });
  }

  it('retries a failed check after six hours', async () => {
    offers.setFault('아고다', 'unavailable');
    await refreshAfter({ days: 1 });
    offers.setFault('아고다', null);

    assert.equal((await refreshAfter({ hours: 5 })).lastCheckedAt, '2027-01-08');
    assert.equal((await refreshAfter({ hours: 1 })).lastCheckedAt, '2027-01-09');
  });

  it('marks the stored code invalid after seven days without a readable page', async () => {
    offers.setFault('아고다', 'challenge');
    await refreshAfter({ days: 7 });
    assert.equal((await context.db.DiscountCode.findOne()).valid, false);
  });

  it('deletes a code that has been gone for over 30 days', async () => {
    offers.removeOffer('JAPAN8');
    clock.advance({ days: 31 });
    await runCodeRefresh(context);
    assert.equal(await context.db.DiscountCode.count(), 0);
  });
});

describe("the daily check of a moderator's entry", () => {
  it("confirms it on the cited page and keeps the moderator's wording", async () => {
    await createCode(context, { sourceUrl: AGODA_URL, benefit: '앱 전용 8% 할인' });
    offers.setOffer(OFFER);
    await refreshAfter({ days: 1 });

    const [{ benefit, lastCheckedAt }] = await listCodes(context);
    assert.deepEqual([benefit, lastCheckedAt], ['앱 전용 8% 할인', '2027-01-09']);
  });

  it('invalidates it when the cited page does not have it', async () => {
    await createCode(context, { sourceUrl: UNLISTED_URL });
    assert.equal((await refreshAfter({ days: 1 })).valid, false);
  });

  it('adds no other code from the cited page', async () => {
    await createCode(context, { sourceUrl: UNLISTED_URL });
    offers.setOffer({ site: '클룩', code: 'TOUR5', benefit: '투어 5% 할인' });
    await runCodeRefresh(context);
    assert.equal((await listCodes(context)).length, 1);
  });
});
