import { addKoreanDays, fromKoreanTime, toKoreanDay } from '@salgak/common/koreanTime';
import { addMinutes, differenceInHours, min, subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { range, sortBy } from 'es-toolkit';
import { buildPostUrl } from '../../backend/src/boards/index.js';
import { summarizeComments } from '../../backend/src/verdicts/summarizeComments.js';
import { CATALOG } from './catalog/index.js';
import { getOfferPrice } from './mallOffers.js';
import { composePost, generateDeal, IRREGULAR_TITLES, pickBoard } from './posts.js';

const HISTORY_DAY_COUNT = 380;
const DAILY_OBSERVATION_DAY_COUNT = 30;
const EARLIER_OBSERVATION_INTERVAL_DAYS = 5;
const FIRST_POST_ID = 500_000;
const LAST_DAY_DEAL_COUNT = 90;
const MAX_CROSS_POST_DELAY_MINUTES = 20;

function generateCrossPosts(deal, postedAt, random) {
  const boards = new Set([pickBoard(random)]);
  if (deal.discountShare > 0.9) boards.add(pickBoard(random)).add(pickBoard(random));
  return [...boards].map((board) => ({
    ...composePost(deal, board, random),
    postedAt: addMinutes(postedAt, random.pickInteger(0, MAX_CROSS_POST_DELAY_MINUTES)),
  }));
}

/** Generates a year of posts, oldest first, in the form that `ingestPosts` takes. */
export function generatePastPosts(now, random) {
  const pickTime = (dayCount) =>
    subMinutes(now, random.pickInteger(MAX_CROSS_POST_DELAY_MINUTES, dayCount * minutesInDay));
  const generatePosts = (dayCount, item) =>
    generateCrossPosts(generateDeal(random, item), pickTime(dayCount), random);

  const posts = [
    ...CATALOG.flatMap((item) =>
      range(item.dealsPerYear).flatMap(() => generatePosts(HISTORY_DAY_COUNT, item)),
    ),
    ...range(LAST_DAY_DEAL_COUNT).flatMap(() => generatePosts(1)),
    ...IRREGULAR_TITLES.map((title) => ({ board: 'ppomppu', title, postedAt: pickTime(0.5) })),
  ];

  return sortBy(posts, ['postedAt']).map(({ comments = [], ...post }, index) => {
    const postId = String(FIRST_POST_ID + index);
    const endedProbability = differenceInHours(now, post.postedAt) < 48 ? 0.1 : 0.9;
    return {
      ...post,
      postId,
      url: buildPostUrl(post.board, postId),
      status: random.pickBoolean(endedProbability) ? 'ended' : 'active',
      sourceComments: comments.length,
      commentSummary: summarizeComments(comments),
    };
  });
}

/** Generates a year of `{ price, observedAt }` for a mall's offer, up to today. */
export function generatePastPrices(offer, now) {
  const dayOffsets = [
    ...range(DAILY_OBSERVATION_DAY_COUNT),
    ...range(DAILY_OBSERVATION_DAY_COUNT, HISTORY_DAY_COUNT, EARLIER_OBSERVATION_INTERVAL_DAYS),
  ];
  return dayOffsets.map((dayOffset) => {
    const day = addKoreanDays(toKoreanDay(now), -dayOffset);
    return {
      price: getOfferPrice(offer, day),
      observedAt: min([fromKoreanTime(day, '06:10'), now]),
    };
  });
}
