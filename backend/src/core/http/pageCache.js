import { isNil, omitBy } from 'es-toolkit';

/**
 * Fetches `url` with the validators of its stored copy, through `fetchPage(headers)`. A 304 answer
 * becomes a 200 with the stored body, so a caller that crashed after the last fetch loses nothing.
 */
export async function fetchConditionally({ db }, url, fetchPage) {
  const cached = await db.CachedPage.findByPk(url, { raw: true });
  const validators = { 'if-none-match': cached?.etag, 'if-modified-since': cached?.lastModified };
  // Without a Cache-Control header of ours, fetch adds `no-cache`, which rules out a 304.
  const page = await fetchPage({ ...omitBy(validators, isNil), 'cache-control': 'max-age=0' });
  if (page.status === 304 && cached) {
    return { ...page, status: 200, body: cached.body, charset: cached.charset ?? undefined };
  }

  const { etag = null, 'last-modified': lastModified = null } = page.headers;
  if (page.status === 200 && (etag || lastModified || cached)) {
    const { body, charset = null } = page;
    await db.CachedPage.upsert({ url, etag, lastModified, charset, body }, { returning: false });
  }
  return page;
}
