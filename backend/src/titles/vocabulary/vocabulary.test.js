import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { CATEGORIES } from '@salgak/common/deals';
import { difference } from 'es-toolkit';
import { findTerms } from '../classification/findTerms.js';
import { CATEGORY_VOCABULARIES } from './categories/index.js';
import { MALLS } from './malls.js';
import { buildAlternation, parseTerms } from './parseTerms.js';

const KINDS = CATEGORY_VOCABULARIES.flatMap(({ kinds }) => kinds);
const BRANDS = CATEGORY_VOCABULARIES.flatMap(({ brands, productLines }) => [
  ...brands,
  ...productLines,
]);

function listSpellings(terms) {
  return terms.flatMap(({ name, aliases }) => [name.toLowerCase(), ...aliases]);
}

describe('parseTerms', () => {
  it('continues an entry after a trailing bar', () => {
    assert.deepEqual(parseTerms('생수|샘물|\n  미네랄워터 콜라'), [
      { name: '생수', aliases: ['샘물', '미네랄워터'] },
      { name: '콜라', aliases: [] },
    ]);
  });
});

describe('buildAlternation', () => {
  it('escapes words, makes marked spaces optional and puts the longest first', () => {
    assert.equal(buildAlternation('$ 무료_배송'), '(?:무료 ?배송|\\$)');
  });
});

describe('the vocabulary', () => {
  for (const [tableName, terms] of Object.entries({ malls: MALLS, kinds: KINDS, brands: BRANDS })) {
    it(`lists no spelling twice among ${tableName}`, () => {
      const duplicates = listSpellings(terms).filter(
        (word, index, words) => words.indexOf(word) < index,
      );

      assert.deepEqual(duplicates, []);
    });
  }

  for (const [tableName, terms] of Object.entries({ kinds: KINDS, brands: BRANDS })) {
    it(`lists only ${tableName} that the tokenizer can find`, () => {
      const unreachable = listSpellings(terms).filter(
        (word) => findTerms(word)[tableName].length === 0,
      );

      assert.deepEqual(unreachable, []);
    });
  }

  it('covers every category', () => {
    assert.deepEqual(
      CATEGORY_VOCABULARIES.map(({ category }) => category),
      CATEGORIES,
    );
  });

  it('names specialist malls by their canonical names', () => {
    const specialistMalls = CATEGORY_VOCABULARIES.flatMap(({ malls }) => malls);

    assert.deepEqual(
      difference(
        specialistMalls,
        MALLS.map(({ name }) => name),
      ),
      [],
    );
  });
});
