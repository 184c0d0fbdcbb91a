import { loadBuffer } from 'cheerio';

/**
 * Decodes and parses an HTML body. `charset` is the Content-Type charset, if the response had one.
 * Node's TextDecoder is not an alternative: it corrupts CP949-only syllables such as 똠.
 */
export function loadHtml(body, charset, parserOptions = {}) {
  return loadBuffer(body, {
    ...parserOptions,
    encoding: { transportLayerEncodingLabel: charset ?? undefined, defaultEncoding: 'utf-8' },
  });
}
