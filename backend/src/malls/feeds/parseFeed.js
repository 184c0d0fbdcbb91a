import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import iconv from 'iconv-lite';
import { locateItem } from '../links/identifyMallItem.js';
import { parseHttpUrl } from '../links/urls.js';
import { createMallItem, MAX_URL_LENGTH } from '../mallItem.js';
import { createGoogleMerchantRowSchema } from './googleMerchantRow.js';
import { naverEpRowSchema } from './naverEpRow.js';
import { readTaggedRows } from './taggedRows.js';
import { readTsvRows } from './tsvRows.js';
import { readXmlRows } from './xmlRows.js';

const MAX_QUOTED_VALUE_LENGTH = 60;
const UNUSABLE_ITEM_MESSAGE = `expected a title and a link of at most ${MAX_URL_LENGTH} characters`;

// Naver EP has no quoting, so a quotation mark is data there.
const NAVER_TSV = { requiredColumns: ['id', 'title', 'price_pc', 'link'], isQuoted: false };
const GOOGLE_TSV = { requiredColumns: ['id', 'title', 'price', 'link'], isQuoted: true };

const FORMATS = {
  'naver-ep': {
    readRows: (text) => readTsvRows(text, NAVER_TSV),
    createSchema: () => naverEpRowSchema,
  },
  'naver-ep-legacy': { readRows: readTaggedRows, createSchema: () => naverEpRowSchema },
  'google-xml': { readRows: readXmlRows, createSchema: createGoogleMerchantRowSchema },
  'google-tsv': {
    readRows: (text) => readTsvRows(text, GOOGLE_TSV),
    createSchema: createGoogleMerchantRowSchema,
  },
};

export const FEED_FORMATS = Object.keys(FORMATS);
export const DEFAULT_FEED_ENCODING = 'utf-8';
/** Marks an item key that is made of the feed's own id, because the link names no item. */
export const FEED_ID_PREFIX = 'feed-';

function describeIssue({ path: [column], message }, fields) {
  const value = fields[column]?.slice(0, MAX_QUOTED_VALUE_LENGTH) ?? '';
  return `${column}: ${message}, got ${JSON.stringify(value)}`;
}

/** Shares the key of deals that link to the item, where the shape of the link is known. */
function buildItemKey({ id, url }) {
  const { mall, itemKey } = locateItem(url);
  return itemKey ?? `${mall.id}:${FEED_ID_PREFIX}${encodeURIComponent(id.toWellFormed())}`;
}

function describeInvalidRow({ line, fields }, error) {
  const url = parseHttpUrl(fields.link);
  return { line, error, itemKey: url && buildItemKey({ id: fields.id ?? '', url }) };
}

function parseRow(row, schema) {
  if (row.error) return describeInvalidRow(row, row.error);

  const { data, error } = schema.safeParse(row.fields);
  if (error) {
    const messages = error.issues.map((issue) => describeIssue(issue, row.fields));
    return describeInvalidRow(row, messages.join('; '));
  }

  const item = createMallItem({ itemKey: buildItemKey(data), ...data, url: data.url.href });
  if (!item) return describeInvalidRow(row, UNUSABLE_ITEM_MESSAGE);
  return { line: row.line, id: data.id, item };
}

/**
 * Parses a product feed from an async iterable of Buffers, in constant memory. Yields
 * `{ line, id, item }` for a valid row and `{ line, error, itemKey }` for an invalid one. Throws a
 * `FeedError` if the feed is malformed or cut off. `now` decides whether a sale price applies.
 */
export async function* parseFeed(chunks, { format, encoding = DEFAULT_FEED_ENCODING, now }) {
  const { readRows, createSchema } = FORMATS[format];
  const schema = createSchema(now);
  const textStream = pipeline(chunks, iconv.decodeStream(encoding), noop);
  for await (const row of readRows(textStream)) yield parseRow(row, schema);
}
