import { MAX_SHARED_TEXT_LENGTH, PRICE_RANGES } from '@salgak/common/prices';
import { z } from 'zod';
import { createCursorSchema, createLimitSchema } from '../core/pagination.js';

const DROP_PAGE_SIZE = 30;
const EMPTY_QUERY_MESSAGE = '검색어나 상품 링크를 입력해 주세요.';

export const chartQuerySchema = z.object({ range: z.enum(PRICE_RANGES).default('1y') });

export const productQuerySchema = z.object({
  q: z
    .string(EMPTY_QUERY_MESSAGE)
    .trim()
    .min(1, EMPTY_QUERY_MESSAGE)
    .max(MAX_SHARED_TEXT_LENGTH, '검색어가 너무 길어요.'),
});

export const dropQuerySchema = z.object({
  limit: createLimitSchema(DROP_PAGE_SIZE),
  cursor: createCursorSchema(z.object({ basisPoints: z.int32(), id: z.guid() })),
});
