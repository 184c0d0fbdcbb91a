/** The `useInfiniteQuery` options for an endpoint that returns `{ items, nextCursor }`. */
export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/** Returns the rows of a query's `data`: infinite pages, one `{ items }` body, or an array. */
export function getItems(data) {
  return data?.pages?.flatMap((page) => page.items) ?? data?.items ?? data ?? [];
}
