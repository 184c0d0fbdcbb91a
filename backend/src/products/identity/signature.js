import { compact } from 'es-toolkit';
import { parseContents } from '../../titles/pack/parseContents.js';

export function buildSignature({ name, isUsed }) {
  const { text, quantities, amount } = parseContents(name);
  const wordText = quantities.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)} ${result.slice(end)}`,
    text,
  );
  return {
    qualifiers: compact([isUsed && 'used']),
    words: wordText.match(/[\p{L}\d+]+/gu) ?? [],
    codes: [],
    count: amount.count ?? 1,
    totalSize: amount.totalSize,
  };
}

export function describeFamily({ words, qualifiers }) {
  return [...words.join(''), ...qualifiers].sort().join('');
}
