import { z } from 'zod';
import { parseHttpUrl } from '../links/urls.js';
import { parsePrice } from '../won.js';

const MAX_ID_LENGTH = 100;
const REPLACEMENT_CHARACTER = '\ufffd';

const requiredText = z.string('expected a value');

export const priceSchema = requiredText
  .transform(parsePrice)
  .pipe(z.number('expected a positive amount in whole won'));

/** The fields that every feed format has. */
export const commonFieldShape = {
  id: requiredText.max(MAX_ID_LENGTH, `expected at most ${MAX_ID_LENGTH} characters`),
  title: requiredText.refine(
    (title) => !title.includes(REPLACEMENT_CHARACTER),
    "expected text in the feed's configured encoding",
  ),
  link: requiredText
    .transform((link) => parseHttpUrl(link))
    .pipe(z.instanceof(URL, { error: 'expected an absolute http(s) URL' })),
  image_link: z.string().optional(),
  condition: z.string().optional(),
  shipping: z.string().optional(),
};
