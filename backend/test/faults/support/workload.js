import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { range } from 'es-toolkit';
import { describeSimulatedFeed } from '../../../../dev/simulator/malls/createMallSimulator.js';
import { deriveKeywordFields } from '../../../src/alerts/keywords/keywordTerms.js';
import { saveWatch } from '../../../src/alerts/watches/watches.js';
import { BOARD_NAMES } from '../../../src/boards/index.js';
import { planObservations } from '../../../src/collector/malls/planObservations.js';
import { createSubscriber } from '../../alerts.js';
import { completeFirstPoll } from '../../collecting.js';
import { runPendingJobs } from '../../jobs.js';

export const KEYWORD = '에어팟';
const MALL_NAME = '하이마트';
const FIRST_DAY_PRICE = 59_000;
export const SECOND_DAY_PRICE = 49_000;

export const WORKLOAD_ENVIRONMENT = {
  MALL_FEEDS: JSON.stringify([describeSimulatedFeed(MALL_NAME)]),
  MALL_LISTING_URLS: 'none',
  OFFER_PAGE_URLS: 'none',
};

/** Creates users who each have one device and `KEYWORD`. A user's rows all share one id. */
async function createKeywordSubscribers({ db, clock }, count, userFields) {
  const now = clock.now();
  const ids = range(count).map(() => randomUUID());
  const createRows = (model, getFields) =>
    model.bulkCreate(ids.map((id, index) => ({ id, userId: id, ...getFields(id, index) })));

  await createRows(db.User, (id) => ({
    email: `${id}@example.com`,
    nickname: '구독자',
    createdAt: now,
    ...userFields,
  }));
  await createRows(db.Session, () => ({ rotatedAt: now, expiresAt: addDays(now, 30) }));
  await createRows(db.Device, (id, index) => ({
    sessionId: id,
    pushInterestId: `token-${index}`,
    platform: index % 2 === 0 ? 'ios' : 'android',
    lastSeen: now,
  }));
  await createRows(db.Keyword, () => ({
    ...deriveKeywordFields(KEYWORD),
    text: KEYWORD,
    excludedWords: [],
    enabled: true,
    createdAt: now,
    updatedAt: now,
  }));
}

/** Completes a first day of collection, and adds keyword subscribers and one price watch. */
export async function seedWorkload(context, simulator, options) {
  const { subscriberCount = 20, subscriberFields, itemCount = 20 } = options;
  for (const board of BOARD_NAMES) await completeFirstPoll(context, simulator, board);

  const itemUrls = range(itemCount).map((index) =>
    simulator.malls.addItem({
      mallName: MALL_NAME,
      name: `신일 선풍기 SIF${1000 + index}`,
      price: FIRST_DAY_PRICE,
    }),
  );
  await planObservations(context);
  await runPendingJobs(context);

  await createKeywordSubscribers(context, subscriberCount, subscriberFields);
  const watcher = await createSubscriber(context);
  const product = await context.db.Product.findOne({ raw: true });
  await saveWatch(context, { userId: watcher.id, product });
  return { subscriberCount, itemUrls };
}

/**
 * Moves to the second day, on which each board has a post that matches `KEYWORD` and each mall
 * item is cheaper. The workers collect these when the schedule is next triggered.
 */
export async function publishSecondDay({ simulator, workload, advanceClock }) {
  workload.itemUrls.forEach((url) => simulator.malls.setPrice(url, SECOND_DAY_PRICE));
  await advanceClock({ days: 1 });
  BOARD_NAMES.forEach((board, index) => {
    const title = `[11번가] ${KEYWORD} ${index + 1}세대 (259,000원/무료)`;
    simulator.boards.addPost({ board, title });
  });
}

export async function collectSecondDay(cluster) {
  await publishSecondDay(cluster);
  await cluster.triggerSchedule();
}
