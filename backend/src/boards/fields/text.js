import { loadHtml } from '../../core/http/loadHtml.js';
import { cleanText } from '../../core/text.js';

const MAX_COUNT = 10_000_000;
const LINE_BREAKING_TAGS = new Set(['br', 'p', 'div', 'li', 'tr']);
const COUNT_MULTIPLIERS = { k: 1000, 천: 1000, 만: 10_000, m: 1_000_000 };

/** Returns the text of the first element as one line, or undefined if there is none. */
export function getText(selection) {
  return cleanText(selection.first().text()) || undefined;
}

/** Like `getText`, but leaves out the descendants that match `selector`. */
export function getTextWithout(selection, selector) {
  const copy = selection.first().clone();
  copy.find(selector).remove();
  return getText(copy);
}

function renderNode(node) {
  if (node.type === 'text') return node.data;
  // Scripts, styles and comments have types of their own.
  if (node.type !== 'tag') return '';
  const text = node.children.map(renderNode).join('');
  return LINE_BREAKING_TAGS.has(node.name) ? `\n${text}\n` : text;
}

/** Returns the text of the first element, with a line for each paragraph or line break. */
export function getMultilineText(selection) {
  const text = selection.length > 0 ? renderNode(selection[0]) : '';
  return text.split('\n').map(cleanText).filter(Boolean).join('\n');
}

/** Returns each element of `selection` as a selection of its own. */
export function splitSelection(selection) {
  return Array.from(selection, (element, index) => selection.eq(index));
}

/** Parses HTML that a page carries as a string, and returns it as one element. */
export function loadFragment(html) {
  return loadHtml(Buffer.from(html), 'utf-8')('body');
}

/** Parses the first number in `text`, such as `(12)`, `1,204` or `2.9천`, as a count. */
export function parseCount(text) {
  const match = text?.replaceAll(',', '').match(/(-?\d+(?:\.\d+)?) ?([km천만])?/i);
  if (!match) return undefined;
  const count = Math.round(match[1] * (COUNT_MULTIPLIERS[match[2]?.toLowerCase()] ?? 1));
  return count > MAX_COUNT ? undefined : Math.max(count, 0);
}

export function getCount(selection) {
  return parseCount(getText(selection));
}

/** Parses up and down votes written as `3 - 0` or `3 / 0`. An empty cell means no votes. */
export function getVotePair(selection) {
  const [upvotes = 0, downvotes = 0] = getText(selection)?.split(/[-/]/).map(parseCount) ?? [];
  return { upvotes, downvotes };
}
