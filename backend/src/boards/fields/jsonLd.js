import { z } from 'zod';
import { findJsonLdNodes } from '../../malls/pages/pageData.js';

const optionalText = z.string().optional().catch(undefined);
const nodeSchema = z.object({
  headline: optionalText,
  datePublished: optionalText,
  offers: z.object({ url: optionalText }).optional().catch(undefined),
});

/** Returns the fields that boards use from the page's first JSON-LD node of the given type. */
export function findJsonLdNode($, type) {
  return nodeSchema.parse(findJsonLdNodes($).find((node) => node['@type'] === type) ?? {});
}
