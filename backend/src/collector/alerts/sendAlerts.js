import { chunk, differenceBy, orderBy } from 'es-toolkit';
import { findAlertableDeals } from '../../alerts/alertableDeals.js';
import { describeDeal, draftKeywordAlert, draftWatchAlert } from '../../alerts/alertContent.js';
import { claimDigestAlerts, findUserIdsWithDueDigest } from '../../alerts/digests.js';
import { findMatchingKeywords } from '../../alerts/keywords/matchKeywords.js';
import { USERS_PER_TRANSACTION } from '../../alerts/lockUsers.js';
import { logAlerts } from '../../alerts/logAlerts.js';
import { checkWatches, findOutlierWatches } from '../../alerts/watches/checkWatches.js';
import { enqueuePushes } from '../../push/pushQueue.js';

/** Commits the alerts that `createAlerts` logs together with the jobs that push them. */
function commitAlerts(context, createAlerts) {
  return context.db.runTransaction(async (transaction) => {
    const alerts = (await createAlerts(transaction)).filter((alert) => !alert.deferred);
    await enqueuePushes(context, { alerts }, transaction);
  });
}

/**
 * The log alone cannot tell that an edit is no news: the user's alert may be that of a cross-post
 * which has since been edited or deleted.
 */
async function findNewlyMatchingKeywords(context, deal, matchedVersion) {
  const keywords = await findMatchingKeywords(context, deal);
  if (!matchedVersion) return keywords;
  const earlierKeywords = await findMatchingKeywords(context, { ...deal, ...matchedVersion });
  return differenceBy(keywords, earlierKeywords, (keyword) => keyword.userId);
}

/** Lists the drafts in order of precedence: a user's alert names the most specific reason. */
async function draftDealAlerts(context, deal, matchedVersion) {
  const content = describeDeal(deal);
  const watches = await findOutlierWatches(context, deal);
  const keywords = await findNewlyMatchingKeywords(context, deal, matchedVersion);
  const longestFirst = orderBy(keywords, [({ text }) => text.length], ['desc']);
  return [
    ...watches.map((watch) => draftWatchAlert(content, watch)),
    ...longestFirst.map((keyword) => draftKeywordAlert(content, keyword)),
  ];
}

export function sendWatchAlerts(context, { productIds }) {
  return commitAlerts(context, (transaction) => checkWatches(context, productIds, transaction));
}

export async function sendDealAlerts(context, { dealId, matchedVersion }) {
  const [deal] = await findAlertableDeals(context, { id: dealId });
  if (!deal) return;
  // Without this, the order of two jobs would decide between a price alert and a keyword alert.
  if (deal.productId) await sendWatchAlerts(context, { productIds: [deal.productId] });

  const allDrafts = await draftDealAlerts(context, deal, matchedVersion);
  for (const drafts of chunk(allDrafts, USERS_PER_TRANSACTION)) {
    await commitAlerts(context, (transaction) => logAlerts(context, drafts, transaction));
  }
}

export async function sendDueDigests(context) {
  for (const userIds of chunk(await findUserIdsWithDueDigest(context), USERS_PER_TRANSACTION)) {
    await context.db.runTransaction(async (transaction) => {
      const alerts = await claimDigestAlerts(context, userIds, transaction);
      await enqueuePushes(context, { alerts, isDigest: true }, transaction);
    });
  }
}
