import { toKoreanDay } from '@salgak/common/koreanTime';
import { partition } from 'es-toolkit';
import { containsCode } from '../../codes/extraction/codeTokens.js';
import { parseOfferPage } from '../../codes/extraction/parseOfferPage.js';
import { findSiteByUrl } from '../../codes/sites.js';
import { lockCodes, storeOffers } from '../../codes/storeCodes.js';
import { FetchError } from '../../core/http/fetchError.js';
import { visitPost } from '../boards/visitPost.js';

const HOME_PATH_PATTERN = /^\/(?:[a-z]{2}(?:-[a-z]{2})?\/?)?$/i;

const isHomePage = (url) => HOME_PATH_PATTERN.test(new URL(url).pathname);

async function confirmStoredCodes(context, { url, offers, searchText }, transaction) {
  const { db, clock } = context;
  await lockCodes(context, transaction);
  const where = { sourceUrl: url, dealId: null, valid: true };
  const storedCodes = await db.DiscountCode.findAll({ where, transaction });

  const endedCodes = offers.filter((offer) => offer.isEnded).map((offer) => offer.code);
  const [published, withdrawn] = partition(
    storedCodes,
    ({ code }) => containsCode(searchText, code) && !endedCodes.includes(code),
  );
  const updateCodes = (codes, fields) =>
    db.DiscountCode.update(fields, { where: { id: codes.map(({ id }) => id) }, transaction });
  await updateCodes(published, { lastCheckedAt: toKoreanDay(clock.now()) });
  await updateCodes(withdrawn, { valid: false });
}

/** Checks an official offer page, or a page that a moderator cited. Only the former adds codes. */
async function checkOfferPage(context, url) {
  const { db, config, clock, fetcher } = context;
  const isOfficial = config.OFFER_PAGE_URLS.includes(url);
  const page = await fetcher.fetchPage(url, { isConditional: isOfficial });
  if (page.status !== 200) throw new FetchError('unrecognized', `unexpected status ${page.status}`);
  if (isHomePage(page.url) && !isHomePage(url)) {
    throw new FetchError('unrecognized', `redirected to ${page.url}`);
  }
  const content = parseOfferPage(page, toKoreanDay(clock.now()));
  if (!content) throw new FetchError('unrecognized', 'the page has no content without scripts');

  await db.runTransaction(async (transaction) => {
    await confirmStoredCodes(context, { url, ...content }, transaction);
    if (!isOfficial) return;
    const source = { sourceType: 'official', sourceUrl: url, dealId: null };
    const site = findSiteByUrl(url);
    await storeOffers(context, { site, source, offers: content.offers }, transaction);
  });
}

async function checkSource(context, url) {
  const citations = await context.db.select(
    `SELECT DISTINCT board, source_post_id AS post_id FROM discount_codes
     LEFT JOIN deals ON deals.id = deal_id LEFT JOIN sources ON sources.id = source_id
     WHERE source_url = $url`,
    { url },
  );
  const [[post], otherCitations] = partition(citations, ({ board }) => board !== null);
  if (post) await visitPost(context, post);
  // A moderator can cite a post too, and only a search of its page confirms that code.
  if (!post || otherCitations.length > 0) await checkOfferPage(context, url);
}

/** Fetches a page that publishes codes, updates them, and records the outcome of the check. */
export async function checkCodePage(context, { url }) {
  const { db, clock, logger } = context;
  const attemptedAt = clock.now();
  try {
    await checkSource(context, url);
    await db.CodePageCheck.upsert({ url, attemptedAt, succeededAt: attemptedAt, lastError: null });
  } catch (error) {
    if (!(error instanceof FetchError)) throw error;
    // An unreadable page says nothing about its codes, so they stay as they are.
    logger.warn({ url, reason: error.message }, 'discount code page could not be checked');
    await db.CodePageCheck.upsert({ url, attemptedAt, lastError: error.message });
  }
}
