import { keyBy, uniqBy } from 'es-toolkit';
import { BOARDS } from '../../boards/index.js';
import { applyFeedItem, parseFeed } from '../../boards/parseFeed.js';
import { parseListPage } from '../../boards/parseListPage.js';
import { FetchError } from '../../core/http/fetchError.js';
import { ignoreFetchError } from './ignoreFetchError.js';
import { findStoredPosts } from './storedPosts.js';

const MAX_PAGE_COUNT = 5;
const FEED_TIMEOUT_MS = 5000;

async function fetchListPage({ fetcher, clock }, { board, section }, pageNumber) {
  const isFirstPage = pageNumber === 1;
  const url = isFirstPage ? section.listUrl : section.pageUrlPrefix + pageNumber;
  const page = await fetcher.fetchPage(url, { hasPriority: true, isConditional: isFirstPage });
  const posts = page.status === 200 ? parseListPage(board, page, clock.now()) : [];
  if (isFirstPage && posts.length === 0) {
    throw new FetchError('unrecognized', `${url} has no deal rows (status=${page.status})`);
  }
  return posts;
}

async function reachesKnownPosts(context, { board, lastSucceededAt }, posts) {
  // Pinned and bumped posts are old but sit at the top, so only the lower half counts.
  const postIds = posts.slice(Math.floor(posts.length / 2)).map((post) => post.postId);
  const storedPosts = await findStoredPosts(context, { board, postIds });
  // A poll that failed on a later page has left a gap below the posts that it stored.
  return [...storedPosts.values()].some(({ fetchedAt }) => fetchedAt <= lastSucceededAt);
}

function needsFeed(section, post) {
  return Boolean(section.feedUrl) && (section.isDatedByFeed || post.isTitleTruncated);
}

async function fetchSection(context, { source, section }, onCompletePosts) {
  const pageLimit = section.pageUrlPrefix && source.lastSucceededAt ? MAX_PAGE_COUNT : 1;
  const posts = [];
  try {
    for (let pageNumber = 1; pageNumber <= pageLimit; pageNumber += 1) {
      const pagePosts = await fetchListPage(context, { board: source.board, section }, pageNumber);
      posts.push(...pagePosts);
      const isLastPage =
        pagePosts.length === 0 || (await reachesKnownPosts(context, source, pagePosts));
      await onCompletePosts(pagePosts.filter((post) => !needsFeed(section, post)));
      if (isLastPage) break;
    }
    return { section, posts };
  } catch (error) {
    if (!(error instanceof FetchError)) throw error;
    // No later poll could fill a gap that robots.txt forbids us to read.
    const isPagingDisallowed = error.code === 'disallowed' && posts.length > 0;
    return { section, posts, error: isPagingDisallowed ? undefined : error };
  }
}

async function completeFromFeed(context, { section, posts }) {
  if (!section.feedUrl || posts.length === 0) return posts;
  const options = { hasPriority: true, isConditional: true, timeoutMs: FEED_TIMEOUT_MS };
  const feed = await ignoreFetchError(context, context.fetcher.fetchPage(section.feedUrl, options));
  const items = keyBy(feed ? parseFeed(feed) : [], (item) => item.postId);
  return posts.map((post) => applyFeedItem(post, items[post.postId]));
}

/**
 * Fetches each section of a source back to the posts of its last successful poll. `error` is the
 * first failure; `posts` still holds what the other pages gave. After each page,
 * `onCompletePosts` receives those of its posts that need nothing from a feed.
 */
export async function fetchListedPosts(context, source, onCompletePosts) {
  const results = [];
  for (const section of BOARDS[source.board].sections) {
    results.push(await fetchSection(context, { source, section }, onCompletePosts));
  }

  // Feeds come last, because a blocked feed would put the host's lists in back-off too.
  const posts = [];
  for (const result of results) {
    posts.push(...(await completeFromFeed(context, result)));
  }

  return {
    posts: uniqBy(posts, (post) => post.postId),
    error: results.find((result) => result.error)?.error,
  };
}
