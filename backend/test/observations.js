import { beforeEach } from 'node:test';
import { describeSimulatedFeed } from '../../dev/simulator/malls/createMallSimulator.js';
import { planObservations } from '../src/collector/malls/planObservations.js';
import { runPendingJobs } from './jobs.js';
import { setUpSimulator } from './simulator.js';
import { setUpTestContext } from './testContext.js';

/**
 * Sets a test file up with simulated malls, and with no listing or feed configured. Call it once,
 * at the top level.
 */
export async function setUpObservationTest() {
  const context = await setUpTestContext();
  const simulator = await setUpSimulator(context);
  const { config, db, clock } = context;
  const defaultListingUrls = config.MALL_LISTING_URLS;
  beforeEach(() => Object.assign(config, { MALL_LISTING_URLS: [], MALL_FEEDS: [] }));

  /** Advances the clock by a date-fns duration, and checks every target that is then due. */
  async function observeMalls(elapsed = {}) {
    clock.advance(elapsed);
    await planObservations(context);
    await runPendingJobs(context, { pools: ['observations'] });
  }

  function configureFeed(mallName, options) {
    config.MALL_FEEDS.push(describeSimulatedFeed(mallName, options));
  }

  function configureListings(urls = defaultListingUrls) {
    config.MALL_LISTING_URLS = urls;
  }

  /** Returns each offer as `[product name, mall name, price or the reason that it has none]`. */
  async function findOffers() {
    const rows = await db.select(
      `SELECT name, mall_name, price, price_exclusion FROM seller_offers
       JOIN products ON products.id = product_id ORDER BY item_key COLLATE "C", price`,
    );
    return rows.map((row) => [row.name, row.mallName, row.priceExclusion ?? row.price]);
  }

  async function countOutcomes(mallName) {
    const rows = await db.select(
      'SELECT outcome, sum(count)::integer FROM mall_outcomes WHERE mall_name = $mallName GROUP BY 1',
      { mallName },
    );
    return Object.fromEntries(rows.map(({ outcome, sum }) => [outcome, sum]));
  }

  function listRequestedUrls() {
    return simulator.requests
      .filter(({ path }) => path !== '/robots.txt')
      .map(({ hostname, path }) => `https://${hostname}${path}`);
  }

  return {
    context,
    simulator,
    malls: simulator.malls,
    observeMalls,
    configureFeed,
    configureListings,
    findOffers,
    countOutcomes,
    listRequestedUrls,
  };
}
