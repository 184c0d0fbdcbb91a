import { beforeEach } from 'node:test';
import { keywordSchema } from '@salgak/common/alerts';
import { createFakePushSender } from '../../dev/fakes/fakePushSender.js';
import { enqueueWatchChecks } from '../src/alerts/enqueueChecks.js';
import { createKeyword } from '../src/alerts/keywords/keywords.js';
import { registerDevice } from '../src/push/devices.js';
import { createDeal } from './deals.js';
import { runPendingJobs } from './jobs.js';
import { observePrices } from './prices.js';
import { createUser } from './users.js';

export const AIRPODS_TITLE = '[11번가] 애플 에어팟 프로 2세대 (259,000원/무료)';

/** Sets `context.pushSender` to a fake, and returns its pushes, which are reset before each test. */
export function setUpFakePushSender(context) {
  const pushSender = createFakePushSender();
  context.pushSender = pushSender;
  beforeEach(pushSender.reset);
  return pushSender.pushes;
}

/**
 * Creates a signed-in user with a registered device. Each of `keywords` is a text or a keyword's
 * fields. Other fields go to the user.
 */
export async function createSubscriber(
  context,
  { keywords = [], platform = 'ios', token, ...fields } = {},
) {
  const user = await createUser(context, fields);
  const session = await context.db.Session.findOne({ where: { userId: user.id } });
  const pushInterestId = token ?? `token-${user.id}`;
  await registerDevice(context, session.id, { pushInterestId, platform });
  for (const keyword of keywords) {
    const keywordFields = typeof keyword === 'string' ? { text: keyword } : keyword;
    await createKeyword(context, user.id, keywordSchema.parse(keywordFields));
  }
  return { ...user, token: pushInterestId };
}

/** Logs the pending alerts and leaves their pushes in the queue. */
export function runMatchingJobs(context) {
  return runPendingJobs(context, { pools: ['alerts'] });
}

export function runAlertJobs(context) {
  return runPendingJobs(context, { pools: ['alerts', 'iosPushes', 'androidPushes'] });
}

/** Posts or edits a deal and delivers its alerts. */
export async function postDeal(context, fields, options) {
  const deal = await createDeal(context, fields, options);
  await runAlertJobs(context);
  return deal;
}

/** Records a mall's price for the product one minute from now, and delivers its alerts. */
export async function postMallPrice(context, product, fields) {
  context.clock.advance({ minutes: 1 });
  await observePrices(context, product, [fields]);
  await enqueueWatchChecks(context, [product.id]);
  await runAlertJobs(context);
}
