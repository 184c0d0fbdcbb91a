import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { collectFeedRows, renderTsv } from '../../../test/mallFeeds.js';

const LINK = 'https://tea.example/view?no=1';

describe('Google Merchant TSV', () => {
  async function parseRow(fields) {
    const text = renderTsv({ id: 'A1', title: '녹차', link: LINK, price: '15000 KRW', ...fields });
    const [row] = await collectFeedRows(text, { format: 'google-tsv' });
    return row;
  }

  const fieldCases = [
    [{ 'Sale Price': '9900 KRW' }, 'price', 9900],
    [{ title: '"녹차 ""특선"""' }, 'name', '녹차 "특선"'],
    [{ availability: 'out of stock' }, 'inStock', false],
    [{ availability: 'preorder' }, 'inStock', true],
    [{ condition: 'refurbished' }, 'isUsed', true],
    [{ shipping: 'US:::30000 KRW,KR::택배:2,500 KRW' }, 'shippingFee', 2500],
    [{ 'shipping(country:price)': 'KR:0 KRW' }, 'shippingFee', 0],
    [{ shipping: 'US:::0 USD' }, 'shippingFee', null],
  ];
  for (const [fields, property, expected] of fieldCases) {
    it(`sets ${property} to ${expected} for ${JSON.stringify(fields)}`, async () => {
      assert.equal((await parseRow(fields)).item[property], expected);
    });
  }

  const salePeriodCases = [
    ['2027-01-08T03:00Z/2027-01-09T00:00Z', 9900],
    ['2027-01-08T03:01Z/2027-01-09T00:00Z', 15000],
    ['2027-01-01T00:00+0900/2027-01-08T11:59+0900', 15000],
    ['2027-01-01T00:00/2027-01-08T11:59', 15000],
    ['2027-01-01/2027-01-08', 9900],
  ];
  for (const [period, expected] of salePeriodCases) {
    it(`charges ${expected} at noon on 8 January with a sale over ${period}`, async () => {
      const { item } = await parseRow({
        sale_price: '9900 KRW',
        sale_price_effective_date: period,
      });
      assert.equal(item.price, expected);
    });
  }

  const invalidValues = {
    price: '15.00 USD',
    availability: '재고 있음',
    sale_price_effective_date: '1월 중',
  };
  for (const [column, value] of Object.entries(invalidValues)) {
    it(`reports a row whose ${column} is "${value}"`, async () => {
      assert.match((await parseRow({ [column]: value })).error, new RegExp(`^${column}: expected`));
    });
  }
});

describe('Google Merchant XML', () => {
  const NAMESPACE = 'xmlns:g="http://base.google.com/ns/1.0"';
  const FIELDS = `<g:id>A1</g:id><title><![CDATA[녹차 & 홍차]]></title><g:price>15000 KRW</g:price>
    <g:shipping><g:country>US</g:country><g:price>9 USD</g:price></g:shipping>
    <g:shipping><g:country>KR</g:country><g:price>2500 KRW</g:price></g:shipping>`;
  const ITEM = `<item>${FIELDS}<g:link>${LINK}</g:link></item>`;
  const parseXml = (text) => collectFeedRows(text, { format: 'google-xml' });

  const documents = {
    'RSS 2.0': `<rss ${NAMESPACE}><channel><title>가게</title>${ITEM}</channel></rss>`,
    'RSS 1.0': `<RDF xmlns="http://purl.org/rss/1.0/" ${NAMESPACE}><channel/>${ITEM}</RDF>`,
    Atom: `<feed ${NAMESPACE}><entry>${FIELDS}<link href="${LINK}"/></entry></feed>`,
  };
  for (const [dialect, text] of Object.entries(documents)) {
    it(`parses ${dialect}`, async () => {
      const [{ item }] = await parseXml(text);
      assert.deepEqual(
        [item.name, item.url, item.price, item.shippingFee],
        ['녹차 & 홍차', LINK, 15000, 2500],
      );
    });
  }

  it('rejects a feed that ends between two items', async () => {
    await assert.rejects(parseXml(`<rss ${NAMESPACE}><channel>${ITEM}`), /malformed or cut off/);
  });
});
