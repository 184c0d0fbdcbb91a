import {
  CATEGORIES,
  FEED_PAGE_SIZE,
  MAX_SEARCH_LENGTH,
  MAX_SELECTED_MALLS,
} from '@salgak/common/deals';
import { z } from 'zod';
import { createCursorSchema, createLimitSchema } from '../core/pagination.js';

const MAX_NAME_LENGTH = 100;

const nameSchema = z.string().trim().normalize('NFC').max(MAX_NAME_LENGTH);
const sequenceSchema = z.int32().min(0);
const snapshotSchema = z.coerce.number().pipe(sequenceSchema);

const mallsSchema = z.preprocess(
  (value) => [value].flat(),
  z
    .array(nameSchema)
    .max(MAX_SELECTED_MALLS, `쇼핑몰은 ${MAX_SELECTED_MALLS}곳까지 고를 수 있어요.`),
);

const filterShape = {
  category: z.string().trim().toLowerCase().pipe(z.enum(CATEGORIES)).optional(),
  mall: mallsSchema.optional(),
  q: z
    .string()
    .trim()
    .max(MAX_SEARCH_LENGTH, `검색어는 ${MAX_SEARCH_LENGTH}자까지 입력할 수 있어요.`)
    .optional(),
  tag: nameSchema.optional(),
  hideEnded: z.stringbool().default(false),
  goodOnly: z.stringbool().default(false),
};

const cursorContentSchema = z.object({
  snapshot: sequenceSchema,
  sequence: sequenceSchema,
  postedAt: z.iso.datetime().pipe(z.coerce.date()),
  popularity: z.int32().default(0),
});

export const feedQuerySchema = z.object({
  ...filterShape,
  sort: z.enum(['newest', 'popular']).default('newest'),
  limit: createLimitSchema(FEED_PAGE_SIZE),
  cursor: createCursorSchema(cursorContentSchema),
  snapshot: snapshotSchema.optional(),
});

export const newCountQuerySchema = z.object({
  ...filterShape,
  snapshot: snapshotSchema,
});
