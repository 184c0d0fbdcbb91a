import { fromKoreanTime, toKoreanDay } from '@salgak/common/koreanTime';
import { subHours } from 'date-fns';
import { deleteOldCodes, invalidateLapsedCodes } from '../../codes/storeCodes.js';
import { enqueueJobs } from '../../core/jobs.js';
import { checkCodePage } from './checkCodePage.js';
import { discoverTitleCodes } from './postCodes.js';

const CHECK_JOB_NAME = 'check_code_page';
const FAILED_CHECK_RETRY_HOURS = 6;

/** A page is due once per Korean day, and again some hours after a failed check. */
async function findDuePageUrls({ db, config, clock }) {
  const now = clock.now();
  const pages = await db.select(
    `SELECT unnest($offerPageUrls::text[]) AS url
     UNION
     SELECT source_url FROM discount_codes WHERE valid AND NOT is_hidden AND source_url IS NOT NULL
     EXCEPT
     SELECT url FROM code_page_checks
     WHERE attempted_at >= $dayStart AND (last_error IS NULL OR attempted_at > $retryBefore)`,
    {
      offerPageUrls: config.OFFER_PAGE_URLS,
      dayStart: fromKoreanTime(toKoreanDay(now)),
      retryBefore: subHours(now, FAILED_CHECK_RETRY_HOURS),
    },
  );
  return pages.map((page) => page.url);
}

/** Runs often and does only what is due, so the daily check catches up after any downtime. */
async function refreshCodes(context) {
  await discoverTitleCodes(context);
  await context.db.runTransaction((transaction) => invalidateLapsedCodes(context, transaction));
  await deleteOldCodes(context);

  const checkJobs = (await findDuePageUrls(context)).map((url) => ({
    name: CHECK_JOB_NAME,
    payload: { url },
    jobKey: `${CHECK_JOB_NAME}:${url}`,
    maxAttempts: 1,
  }));
  await enqueueJobs(context, checkJobs);
}

export const codeJobs = [
  { name: 'refresh_codes', pool: 'maintenance', cron: '*/10 * * * *', run: refreshCodes },
  { name: CHECK_JOB_NAME, pool: 'observations', run: checkCodePage },
];
