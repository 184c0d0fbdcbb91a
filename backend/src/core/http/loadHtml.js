import { load, loadBuffer } from 'cheerio';
import { adapter } from 'parse5-htmlparser2-tree-adapter';

// Parsing is quadratic in the depth, and cheerio's find() in the number of an element's children.
const MAX_ELEMENT_DEPTH = 512;
const MAX_CHILD_COUNT = 10_000;

class TreeLimitError extends Error {}

function measureDepth(element) {
  let depth = 0;
  for (let node = element; node.parent; node = node.parent) depth += 1;
  return depth;
}

const limitedAdapter = {
  ...adapter,
  appendChild(parent, child) {
    if (parent.children.length >= MAX_CHILD_COUNT) throw new TreeLimitError();
    adapter.appendChild(parent, child);
  },
  onItemPush(element) {
    if (measureDepth(element) > MAX_ELEMENT_DEPTH) throw new TreeLimitError();
  },
};

/**
 * Decodes and parses an HTML body. `charset` is the Content-Type charset, if the response had one.
 * Node's TextDecoder is not an alternative: it corrupts CP949-only syllables such as 똠.
 * A page over `MAX_ELEMENT_DEPTH` or `MAX_CHILD_COUNT` gives an empty document.
 */
export function loadHtml(body, charset, parserOptions = {}) {
  try {
    return loadBuffer(body, {
      ...parserOptions,
      treeAdapter: limitedAdapter,
      encoding: { transportLayerEncodingLabel: charset ?? undefined, defaultEncoding: 'utf-8' },
    });
  } catch (error) {
    if (error instanceof TreeLimitError) return load('');
    throw error;
  }
}
