import { z } from 'zod';
import { URL_PLACEHOLDER } from './affiliateUrls.js';

function parseJson(text, refinement) {
  try {
    return JSON.parse(text);
  } catch {
    refinement.addIssue('expected a JSON object that maps mall names to URL templates');
    return z.NEVER;
  }
}

const templateSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http(s) URL' })
  .includes(URL_PLACEHOLDER, `expected the placeholder ${URL_PLACEHOLDER}`);

export const affiliateConfigShape = {
  AFFILIATE_URL_TEMPLATES: z
    .string()
    .transform(parseJson)
    .pipe(z.record(z.string(), templateSchema))
    .default({}),
};
