import { z } from 'zod';

const INVALID_CURSOR_MESSAGE = '목록 위치가 올바르지 않아요. 새로고침해 주세요.';
const MAX_PAGE_SIZE = 100;

export function createLimitSchema(defaultLimit) {
  return z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(defaultLimit);
}

/** Creates the schema of an optional opaque cursor whose content satisfies `contentSchema`. */
export function createCursorSchema(contentSchema) {
  function decodeCursor(cursor, refinement) {
    try {
      return contentSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      refinement.addIssue(INVALID_CURSOR_MESSAGE);
      return z.NEVER;
    }
  }
  return z.string().transform(decodeCursor).optional();
}

/** Builds a page from up to `limit + 1` rows. The extra row shows that a next page exists. */
export function buildPage(rows, limit, getCursorContent) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const content = JSON.stringify(getCursorContent(items.at(-1)));
  return { items, nextCursor: Buffer.from(content).toString('base64url') };
}
