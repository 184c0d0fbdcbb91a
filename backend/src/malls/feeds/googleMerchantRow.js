import { isValid, isWithinInterval, parseISO } from 'date-fns';
import { z } from 'zod';
import { parseWon } from '../won.js';
import { commonFieldShape, priceSchema } from './fieldSchemas.js';

const AVAILABILITIES = ['in_stock', 'out_of_stock', 'preorder', 'backorder'];
const UTC_OFFSET_SUFFIX = /T.*(Z|[+-]\d\d:?\d\d)$/;

/** Takes a time without an offset as Korean time, and a bare date at `defaultClockTime`. */
function parseTime(text, defaultClockTime) {
  const time = text.includes('T') ? text : `${text}T${defaultClockTime}`;
  return parseISO(UTC_OFFSET_SUFFIX.test(time) ? time : `${time}+09:00`);
}

function parsePeriod(text) {
  const [start, end = ''] = text.split('/').map((part) => part.trim());
  return { start: parseTime(start, '00:00:00'), end: parseTime(end, '23:59:59') };
}

/** Finds the first won amount in rates such as "US:::9.99 USD,KR::택배:2500 KRW". */
function findShippingFee(rates = '') {
  const koreanRate = rates.split(/,(?!\d{3})/).find((rate) => !/^\s*(?!KR)[A-Z]{2}:/.test(rate));
  return parseWon(koreanRate?.split(':').find((part) => /KRW/i.test(part)));
}

const rowSchema = z.object({
  ...commonFieldShape,
  price: priceSchema,
  sale_price: priceSchema.optional(),
  sale_price_effective_date: z
    .string()
    .transform(parsePeriod)
    .refine(({ start, end }) => isValid(start) && isValid(end), 'expected ISO 8601 start/end')
    .optional(),
  availability: z
    .string()
    .transform((text) => text.toLowerCase().replaceAll(' ', '_'))
    .pipe(z.enum(AVAILABILITIES, `expected one of ${AVAILABILITIES.join(', ')}`))
    .optional(),
});

function toItemFields(row, now) {
  const salePeriod = row.sale_price_effective_date;
  const isOnSale = row.sale_price && (!salePeriod || isWithinInterval(now, salePeriod));
  return {
    id: row.id,
    url: row.link,
    name: row.title,
    price: isOnSale ? row.sale_price : row.price,
    shippingFee: findShippingFee(row.shipping),
    inStock: row.availability !== 'out_of_stock',
    isUsed: (row.condition?.toLowerCase() ?? 'new') !== 'new',
    imageUrl: row.image_link,
  };
}

/** Creates the schema that maps a Google Merchant row to the fields of a mall item as of `now`. */
export function createGoogleMerchantRowSchema(now) {
  return rowSchema.transform((row) => toItemFields(row, now));
}
