import { compact, countBy, sumBy } from 'es-toolkit';
import { cleanText } from '../core/text.js';
import { COMMENT_TOPICS, SENTIMENT_TERMS } from './commentVocabulary.js';

const MAX_COMMENT_LENGTH = 500;

const SENTENCE = /[^.!?~]+\??/g;
const QUESTION = /\?|([싼은인한]가요|[을할살]까요|(?<!맛)나요)\s*$/;
const NEGATION_BEFORE = /(?<!\p{L})[안못] ?$/u;
const NEGATION_AFTER =
  /^\p{L}{0,4}?( ?(건|게|편|정도|가격))?(까지)?[은는이가도]? ?(않|아[니닌님닙닐녀냐]|[안못] ?[하합함해했]|없)/u;

const ANY_TERM = new RegExp(
  SENTIMENT_TERMS.map(({ pattern }, index) => `(?<term${index}>${pattern.source})`).join('|'),
  'gu',
);

function scoreMatch({ 0: text, index, input, groups }) {
  const term = SENTIMENT_TERMS.find((candidate, termIndex) => groups[`term${termIndex}`]);
  const isNegated =
    NEGATION_BEFORE.test(input.slice(0, index)) ||
    NEGATION_AFTER.test(input.slice(index + text.length));
  return isNegated ? term.negated : term.polarity;
}

function scoreComment(comment) {
  const statements = (comment.match(SENTENCE) ?? []).filter((text) => !QUESTION.test(text));
  const matches = statements.flatMap((statement) => [...statement.matchAll(ANY_TERM)]);
  return sumBy(matches, scoreMatch);
}

function findTopics(comment) {
  return Object.keys(COMMENT_TOPICS).filter((topic) => COMMENT_TOPICS[topic].pattern.test(comment));
}

/**
 * Reduces a post's comments to counts, so that no comment text is stored.
 *
 * @returns {{count: number, positive: number, negative: number, topics: Record<string, number>}}
 *   `topics` maps keys of `COMMENT_TOPICS` to the number of comments that mention them.
 */
export function summarizeComments(texts) {
  const normalizeComment = (text) =>
    cleanText(text.slice(0, MAX_COMMENT_LENGTH).trim().replaceAll('\n', '. ')).toLowerCase();
  const comments = compact(texts.map(normalizeComment));
  const scores = comments.map(scoreComment);
  return {
    count: comments.length,
    positive: scores.filter((score) => score > 0).length,
    negative: scores.filter((score) => score < 0).length,
    topics: countBy(comments.flatMap(findTopics), (topic) => topic),
  };
}
