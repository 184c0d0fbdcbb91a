import { getItems } from './paging';

const findComment = (data, id) => getItems(data).find((comment) => comment.id === id);

/** Replaces a comment in the pages of a thread. `total` counts only the visible comments. */
export function replaceComment(data, comment) {
  const wasVisible = findComment(data, comment.id)?.status === 'visible';
  const removedCount = wasVisible && comment.status !== 'visible' ? 1 : 0;
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === comment.id ? comment : item)),
    total: page.total - removedCount,
  }));
  return { ...data, pages };
}

/** Puts a new comment first in the pages of a thread, unless a refetch has already loaded it. */
export function prependComment(data, comment) {
  if (findComment(data, comment.id)) return data;
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: index === 0 ? [comment, ...page.items] : page.items,
    total: page.total + 1,
  }));
  return { ...data, pages };
}
