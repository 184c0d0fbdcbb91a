import { countBy, range } from 'es-toolkit';

/** Shortens every rate limit window, since they do not follow the fake clock. */
export async function advanceRateLimits({ db }, seconds) {
  await db.execute('UPDATE rate_limits SET expire = expire - $seconds * 1000', { seconds });
}

/** Sends `requestCount` simultaneous requests and counts their responses by status. */
export async function countConcurrentStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(range(requestCount).map(sendRequest));
  return countBy(responses, (response) => response.status);
}
