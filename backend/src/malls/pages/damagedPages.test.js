import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  describeMallSite,
  SIMULATED_MALL_NAMES,
} from '../../../../dev/simulator/malls/mallSites.js';
import { parseMallPage } from './parseMallPage.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 150 };
const PRICE = 487_300;
const JUNK = ['', '<', '</div>', '<script>', '</script>', '<!--', '<table>', '"', '{', '\0', '😀'];
const WRONG_JSON_VALUES = ['null', 'true', '[]', '[null]', '{}', '{"toString":0}', '""', '"?"'];
const JSON_VALUE = /(?<=":)("[^"]*"|\w+|\{[^{}]*\}|\[[^[\]]*\])/g;

function renderPages(mallName) {
  const site = describeMallSite(mallName);
  const url = `${site.itemUrlPrefix}7001`;
  const item = {
    id: 7001,
    url,
    name: '울트라 모니터',
    price: PRICE,
    shippingFee: 2500,
    inStock: true,
    options: [],
  };
  const productPage = { title: `${mallName} product page`, url, html: site.renderProduct(item) };
  if (!site.listingUrl) return [productPage];
  return [
    productPage,
    { title: `${mallName} listing`, url: site.listingUrl, html: site.renderListing([item]) },
  ];
}

/** Every page also holds a list price and a shipping fee, and neither may become the price. */
function assertNoInventedPrice(url, body) {
  for (const item of parseMallPage({ url, body }).items) {
    assert.ok(
      item.price === PRICE || (item.price === null && !item.inStock),
      `price=${item.price}`,
    );
    assert.ok([2500, null].includes(item.shippingFee), `shippingFee=${item.shippingFee}`);
  }
}

function checkDamagedPages(url, bodyArbitrary) {
  const property = fc.property(bodyArbitrary, (body) =>
    assertNoInventedPrice(url, Buffer.from(body)),
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

function replaceAnyMatch(html, pattern, replacements) {
  return fc
    .tuple(fc.constantFrom(...html.matchAll(pattern)), fc.constantFrom(...replacements))
    .map(
      ([match, text]) =>
        html.slice(0, match.index) + text + html.slice(match.index + match[0].length),
    );
}

for (const { title, url, html } of [...SIMULATED_MALL_NAMES, 'tea.example'].flatMap(renderPages)) {
  describe(`a damaged ${title}`, () => {
    const bytes = Buffer.from(html);

    it('gives no wrong price when it is cut at any byte', () => {
      checkDamagedPages(
        url,
        fc.nat(bytes.length).map((length) => bytes.subarray(0, length)),
      );
    });

    it('gives no wrong price when a tag is replaced with junk', () => {
      checkDamagedPages(url, replaceAnyMatch(html, /<[^>]+>/g, JUNK));
    });

    if (html.match(JSON_VALUE)) {
      it('gives no wrong price when a JSON value changes its type', () => {
        checkDamagedPages(url, replaceAnyMatch(html, JSON_VALUE, WRONG_JSON_VALUES));
      });
    }

    it('gives no wrong price when it is random bytes', () => {
      checkDamagedPages(url, fc.uint8Array({ maxLength: 500 }));
    });
  });
}
