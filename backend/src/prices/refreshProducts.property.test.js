import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { subHours } from 'date-fns';
import { maxBy, pick } from 'es-toolkit';
import fc from 'fast-check';
import { createDeal } from '../../test/deals.js';
import { createLinkedDeal, createProduct, observePrices } from '../../test/prices.js';
import { computeReferenceState } from '../../test/referencePricing.js';
import { resetDatabase } from '../../test/resetDatabase.js';
import { setUpTestContext, TEST_START_TIME } from '../../test/testContext.js';
import { setDealPriceVoided, setMallPriceVoided } from '../collector/prices/priceCorrections.js';
import { refreshDueProducts } from '../collector/prices/refreshDueProducts.js';

const context = await setUpTestContext();
const { db, clock } = context;

const applyCorrection = (correct, args) =>
  db.runTransaction((transaction) => correct(context, args, transaction));

/** Each operation acts on the server, and notes what it did in `model`. */
const OPERATIONS = {
  async observePrice({ product, observations }, { mallName, price, time }) {
    await observePrices(context, product, [{ mallName, price, observedAt: time }]);
    observations.push({ source: mallName, mallName, price, time });
  },
  async postDeal({ product, deals }, { board, mallName, price, time }) {
    const { id, sourcePostId } = await createLinkedDeal(context, product, {
      board,
      mallName,
      price,
      postedAt: time,
    });
    deals.push({
      id,
      postId: sourcePostId,
      source: board,
      mallName,
      price,
      time,
      status: 'active',
    });
  },
  async editDeal(model, { deal, price, status }) {
    if (!deal) return;
    const title = `[${deal.mallName}] 시험용 상품 (${price}원/무료)`;
    await createDeal(context, { board: deal.source, postId: deal.postId, title, status });
    Object.assign(deal, { price, status });
  },
  async voidDeal(model, { deal }) {
    if (!deal) return;
    await applyCorrection(setDealPriceVoided, { dealId: deal.id, isVoided: !deal.isVoided });
  },
  async voidObservation({ product, voidedPrices }, { observation }) {
    if (!observation) return;
    const { mallName, price } = observation;
    await applyCorrection(setMallPriceVoided, {
      productId: product.id,
      mallName,
      price,
      isVoided: true,
    });
    voidedPrices.add(`${mallName} ${price}`);
  },
  async advanceClock(model, { hours }) {
    clock.advance({ hours });
  },
};

const stepArbitrary = fc.record({
  // Additions are repeated, so that histories grow long enough for outliers and verdicts.
  name: fc.constantFrom(...Object.keys(OPERATIONS), 'observePrice', 'observePrice', 'postDeal'),
  board: fc.constantFrom('ppomppu', 'clien'),
  mallName: fc.constantFrom('G마켓', '옥션', '11번가'),
  price: fc.constantFrom(5000, 5400, 45_000, 50_000, 51_000, 55_000, 60_000, 200_000),
  status: fc.constantFrom('active', 'ended', 'deleted'),
  hours: fc.constantFrom(0, 1, 13, 24, 47, 72, 240, 8750),
  index: fc.nat(),
});

async function applyStep(model, step) {
  // A minute per step gives every observation a time of its own.
  clock.advance({ minutes: 1 });
  await OPERATIONS[step.name](model, {
    ...step,
    time: subHours(clock.now(), step.hours),
    deal: model.deals[step.index % model.deals.length],
    observation: model.observations[step.index % model.observations.length],
  });
  await refreshDueProducts(context);

  // A void extends to cross-posts, which the model does not group.
  const voidedDeals = await db.Deal.findAll({ where: { isPriceVoided: true } });
  for (const deal of model.deals) deal.isVoided = voidedDeals.some(({ id }) => id === deal.id);
}

function listRecords({ deals, observations, voidedPrices }) {
  const findLatest = (mallName) =>
    maxBy(
      observations.filter((other) => other.mallName === mallName),
      ({ time }) => time,
    );
  const dealRecords = deals
    .filter(({ status, isVoided }) => status !== 'deleted' && !isVoided)
    .map((deal) => ({ ...deal, freshHours: deal.status === 'active' ? 24 : 0 }));
  const mallRecords = observations
    .filter(({ mallName, price }) => !voidedPrices.has(`${mallName} ${price}`))
    .map((record) => ({ ...record, freshHours: record === findLatest(record.mallName) ? 48 : 0 }));
  return [...dealRecords, ...mallRecords];
}

async function loadStoredState(productId) {
  const points = await db.PricePoint.findAll({ where: { productId } });
  const product = await db.Product.findByPk(productId, { raw: true });
  return {
    points: points
      .map(({ observedAt, mallName, price }) => `${observedAt} ${mallName} ${price}`)
      .sort(),
    ...pick(product, ['lowestEver', 'lowestEverAt', 'currentLowest']),
    level: (await db.Verdict.findByPk(productId))?.level ?? null,
  };
}

async function checkSteps(steps) {
  clock.set(TEST_START_TIME);
  await resetDatabase(context);
  const model = {
    product: await createProduct(context),
    deals: [],
    observations: [],
    voidedPrices: new Set(),
  };
  for (const step of steps) {
    await applyStep(model, step);
    const expected = computeReferenceState(listRecords(model), clock.now());
    assert.deepEqual(await loadStoredState(model.product.id), expected);
  }
}

describe('stored history, lows and verdict', () => {
  it('equal a plain recomputation after any observations, edits, deletions and voids', async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 30 });
    await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 20270108, numRuns: 15 });
  });
});
