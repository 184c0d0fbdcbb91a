import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { splitSelection } from './text.js';

const optionalText = z.string().optional().catch(undefined);
const nodeSchema = z.object({
  '@type': optionalText,
  headline: optionalText,
  datePublished: optionalText,
  offers: z.object({ url: optionalText }).optional().catch(undefined),
});
const jsonLdSchema = z.union([
  z.object({ '@graph': z.array(nodeSchema) }).transform((document) => document['@graph']),
  nodeSchema.transform((node) => [node]),
]);

/** Parses `text` as JSON that matches `schema`, or returns undefined. */
export function parseJson(text, schema) {
  const [, value] = attempt(() => JSON.parse(text));
  return schema.safeParse(value).data;
}

/** Returns the page's first JSON-LD node of the given type, or an empty object. */
export function findJsonLdNode($, type) {
  const nodes = splitSelection($('script[type="application/ld+json"]')).flatMap(
    (script) => parseJson(script.text(), jsonLdSchema) ?? [],
  );
  return nodes.find((node) => node['@type'] === type) ?? {};
}
