import { z } from 'zod';
import { isTruncated } from '../boards/fields/titles.js';
import { BOARD_NAMES, buildPostUrl } from '../boards/index.js';
import { cleanText } from '../core/text.js';
import { MAX_TEXT_LENGTH } from '../deals/applyPost.js';
import { unwrapLink } from '../malls/links/unwrapLink.js';

const MAX_POST_ID_LENGTH = 64;
const EARLIEST_POSTED_AT = new Date('2000-01-01T00:00:00Z');
const COMPACT_UTC_OFFSET = /([+-]\d\d)(\d\d)$/;
const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

const textSchema = z
  .union([z.string(), z.number()], 'expected text')
  .transform((value) => cleanText(String(value)))
  .pipe(z.string().max(MAX_TEXT_LENGTH));

// The communities are Korean, so a time without an offset is Korean time.
const timeSchema = z
  .string()
  .transform((text) => text.trim().replace(' ', 'T').replace(COMPACT_UTC_OFFSET, '$1:$2'))
  .pipe(
    z.iso.datetime({
      offset: true,
      local: true,
      error: 'expected an ISO 8601 time such as 2026-05-11T09:30:00+09:00',
    }),
  )
  .transform((text) => new Date(UTC_OFFSET_SUFFIX.test(text) ? text : `${text}+09:00`))
  .pipe(z.date().min(EARLIEST_POSTED_AT, 'expected a time in or after the year 2000'));

const countSchema = z.coerce.number().pipe(z.int().min(0).max(10_000_000));
const createEnumSchema = (values) => z.string().trim().toLowerCase().pipe(z.enum(values));
const makeOptional = (schema) =>
  z.preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional());

const lineSchema = z.object({
  board: createEnumSchema(BOARD_NAMES),
  postId: textSchema.pipe(
    z
      .string()
      .max(MAX_POST_ID_LENGTH)
      .regex(/^[\w-]+$/, 'expected letters, digits, "-" or "_"'),
  ),
  title: textSchema.pipe(z.string().min(1, 'must not be blank')),
  postedAt: timeSchema,
  status: makeOptional(createEnumSchema(['active', 'ended', 'deleted'])),
  url: makeOptional(z.httpUrl()),
  imageUrl: makeOptional(z.httpUrl()),
  shopUrl: makeOptional(z.string().transform((url) => unwrapLink(url.trim()) ?? undefined)),
  boardCategory: makeOptional(textSchema),
  boardPrice: makeOptional(textSchema),
  boardMall: makeOptional(textSchema),
  boardShipping: makeOptional(textSchema),
  upvotes: makeOptional(countSchema),
  downvotes: makeOptional(countSchema),
  sourceComments: makeOptional(countSchema),
});

const describeIssue = ({ path, message }) => [...path, message].join(': ');

/** Parses the bytes of one line of an import file into `{ post }`, `{ error }` or, if blank, `{}`. */
export function parseImportLine(bytes) {
  let value;
  try {
    const text = utf8Decoder.decode(bytes).trim();
    if (text === '') return {};
    value = JSON.parse(text);
  } catch (error) {
    return { error: `expected one JSON object in UTF-8 (${cleanText(error.message)})` };
  }

  const result = lineSchema.safeParse(value);
  if (!result.success) return { error: result.error.issues.map(describeIssue).join('; ') };

  const { board, postId, title, url = buildPostUrl(board, postId) } = result.data;
  return { post: { ...result.data, url, isTitleTruncated: isTruncated(title) } };
}
