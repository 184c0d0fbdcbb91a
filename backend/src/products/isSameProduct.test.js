import { describe, it } from 'node:test';
import fc from 'fast-check';
import { isSameProduct } from './isSameProduct.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const WORD_LISTS = [
  ['펩시', '제로', '라임', '355ml', '24캔'],
  ['가람솔', '고단백', '검은콩', '두유', '190ml', 'x', '48팩'],
  ['삼성', '갤럭시', 'S25', '울트라', '512GB'],
  ['로지텍', 'G304', '무선', '게이밍', '마우스'],
  ['가람솔', '참기름', '350ml', '+', '들기름', '350ml'],
];

const words = fc.constantFrom(...WORD_LISTS);
const fragment = fc.constantFrom(...WORD_LISTS.flat(), ...' ()/+…', '외', '증정', 'constructor');
const anyListing = fc.record({
  name: fc.string({ unit: fc.oneof(fragment, fc.string({ unit: 'binary' })) }),
  price: fc.option(fc.nat(1_000_000)),
});

const isSameName = (first, second) => isSameProduct({ name: first }, { name: second });

const toFullWidth = (text) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

describe('isSameProduct', () => {
  it('gives the same answer in either order for any two listings', () => {
    const isSymmetric = (first, second) =>
      isSameProduct(first, second) === isSameProduct(second, first);
    fc.assert(fc.property(anyListing, anyListing, isSymmetric), PROPERTY_OPTIONS);
  });

  it('ignores spacing', () => {
    const gaps = fc.array(fc.constantFrom('', ' ', '  '), { minLength: 7 });
    const property = fc.property(words, gaps, (wordList, gapList) =>
      isSameName(wordList.join(' '), wordList.map((word, index) => word + gapList[index]).join('')),
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('ignores letter case', () => {
    const names = words.chain((wordList) => fc.mixedCase(fc.constant(wordList.join(' '))));
    fc.assert(
      fc.property(names, (name) => isSameName(name, name.toLowerCase())),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores character width', () => {
    const property = fc.property(words, fc.nat(30), (wordList, index) => {
      const name = wordList.join(' ');
      return isSameName(name, name.slice(0, index) + toFullWidth(name.slice(index)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('ignores word order', () => {
    const wordList = ['가람솔', '고단백', '검은콩', '두유', '190ml 48팩'];
    const orders = fc.shuffledSubarray(wordList, { minLength: wordList.length });
    fc.assert(
      fc.property(orders, (order) => isSameName(wordList.join(' '), order.join(' '))),
      PROPERTY_OPTIONS,
    );
  });
});
