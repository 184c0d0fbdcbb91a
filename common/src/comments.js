import { z } from 'zod';

export const MAX_COMMENT_LENGTH = 500;
export const COMMENT_INTERVAL_SECONDS = 10;
export const COMMENT_PAGE_SIZE = 20;
export const MAX_BLOCKED_USERS = 500;

const REQUIRED_MESSAGE = '댓글 내용을 입력해 주세요.';

// Direction overrides can disguise text. Fillers and zero-width characters can fake a blank one.
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const VISIBLE_CHARACTER = /[^\s\u00ad\u115f\u1160\u200b-\u200f\u2060-\u2064\u2800\u3164\uffa0]/;

function normalizeBody(text) {
  return text
    .replace(DIRECTION_CONTROLS, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}

export const commentSchema = z.object({
  body: z
    .string(REQUIRED_MESSAGE)
    .normalize('NFC')
    .overwrite(normalizeBody)
    .regex(VISIBLE_CHARACTER, REQUIRED_MESSAGE)
    .refine(
      (text) => [...text].length <= MAX_COMMENT_LENGTH,
      `댓글은 ${MAX_COMMENT_LENGTH}자까지 쓸 수 있어요.`,
    ),
});
