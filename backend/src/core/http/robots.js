import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import robotsParser from 'robots-parser';
import { FetchError } from './fetchError.js';

export const CRAWLER_NAME = 'SalgakBot';

const ROBOTS_TTL_MS = millisecondsInDay;
const MAX_ROBOTS_BYTES = 512 * 1024;
const NO_RULES = Buffer.alloc(0);

// RFC 9309: a 4xx answer means that there are no rules, and any other failure forbids crawling.
async function downloadRobots(robotsUrl, fetchPage) {
  try {
    const { status, body } = await fetchPage(robotsUrl);
    return status === 200 ? body.subarray(0, MAX_ROBOTS_BYTES) : NO_RULES;
  } catch (error) {
    const isPlainForbidden =
      error instanceof FetchError && error.status === 403 && error.retryAfterMs === undefined;
    if (isPlainForbidden) return NO_RULES;
    throw error;
  }
}

async function loadRobots({ db, clock }, robotsUrl, fetchPage) {
  const name = robotsUrl.hostname;
  const host = await db.Host.findByPk(name, { raw: true });
  if (host?.robotsBody && clock.now() - host.robotsFetchedAt < ROBOTS_TTL_MS) {
    return host.robotsBody;
  }

  const robotsBody = await downloadRobots(robotsUrl, fetchPage);
  await db.Host.update({ robotsBody, robotsFetchedAt: clock.now() }, { where: { name } });
  return robotsBody;
}

/** Returns what robots.txt says about `url`. `fetchPage(robotsUrl)` is called at most daily. */
export async function findRobotsPolicy(context, url, fetchPage) {
  const robotsUrl = new URL('/robots.txt', url);
  const body = await loadRobots(context, robotsUrl, fetchPage);
  const robots = robotsParser(robotsUrl.href, body.toString());
  return {
    isAllowed: !robots.isDisallowed(url.href, CRAWLER_NAME),
    crawlDelayMs: (robots.getCrawlDelay(CRAWLER_NAME) ?? 0) * millisecondsInSecond,
  };
}
