import { z } from 'zod';
import { defineJsonVariable } from '../core/jsonVariable.js';
import { URL_PLACEHOLDER } from './affiliateUrls.js';

const templateSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http(s) URL' })
  .includes(URL_PLACEHOLDER, `expected the placeholder ${URL_PLACEHOLDER}`);

export const affiliateConfigShape = {
  AFFILIATE_URL_TEMPLATES: defineJsonVariable(z.record(z.string(), templateSchema)).default({}),
};
