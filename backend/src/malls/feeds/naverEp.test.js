import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { collectFeedRows, renderTsv } from '../../../test/mallFeeds.js';

const ROW = {
  id: 'A1',
  title: '"매운" 똠얌꿍',
  price_pc: '4900',
  link: 'https://tea.example/view?no=1&from=naver',
  shipping: '2500',
};

const parseEp = (source, options) => collectFeedRows(source, { format: 'naver-ep', ...options });

async function parseRow(fields) {
  const [row] = await parseEp(renderTsv({ ...ROW, ...fields }));
  return row;
}

describe('Naver EP', () => {
  it('parses a row, in which quotation marks are data', async () => {
    assert.deepEqual((await parseRow({})).item, {
      itemKey: 'tea.example:feed-A1',
      url: 'https://tea.example/view?no=1&from=naver',
      name: '"매운" 똠얌꿍',
      price: 4900,
      shippingFee: 2500,
      inStock: true,
      isUsed: false,
      isFromPrice: false,
      imageUrl: null,
      options: [],
    });
  });

  const fieldCases = [
    [{ link: 'https://tea.example/product/detail.html?product_no=7' }, 'itemKey', 'tea.example:7'],
    [{ shipping: '0' }, 'shippingFee', 0],
    [{ shipping: '-1' }, 'shippingFee', null],
    [{ condition: '리퍼' }, 'isUsed', true],
    [{ condition: '신상품' }, 'isUsed', false],
    [{ product_flag: '렌탈' }, 'isFromPrice', true],
    [{ minimum_purchase_quantity: '2' }, 'isFromPrice', true],
    [{ class: '' }, 'inStock', true],
    [{ class: 'U' }, 'inStock', true],
    [{ class: 'D', price_pc: '0' }, 'inStock', false],
  ];
  for (const [fields, property, expected] of fieldCases) {
    it(`sets ${property} to ${expected} for ${JSON.stringify(fields)}`, async () => {
      assert.equal((await parseRow(fields)).item[property], expected);
    });
  }

  const errorCases = [
    [{ price_pc: '0' }, 'price_pc: expected a positive amount in whole won, got "0"'],
    [{ link: '/view?no=1' }, 'link: expected an absolute http(s) URL, got "/view?no=1"'],
    [{ title: '' }, 'title: expected a value, got ""'],
    [{ title: '똠얌꿍\t500' }, 'expected 5 columns, got 6'],
    [{ class: 'X' }, 'class: expected I, U or D, got "X"'],
  ];
  for (const [fields, expected] of errorCases) {
    it(`reports a row with ${JSON.stringify(fields)}`, async () => {
      assert.equal((await parseRow(fields)).error, expected);
    });
  }

  const text = renderTsv(ROW);
  const layouts = {
    'a byte order mark': `\ufeff${text}`,
    'CRLF line ends': text.replaceAll('\n', '\r\n'),
    'trailing tabs': text.replaceAll('\n', '\t\n'),
    'no final line end': text.trimEnd(),
    'trailing blank lines': `${text}\n\n`,
  };
  for (const [layout, source] of Object.entries(layouts)) {
    it(`accepts ${layout}`, async () => {
      assert.deepEqual(await parseEp(source), await parseEp(text));
    });
  }

  it('decodes EUC-KR characters that are split between chunks', async () => {
    const chunks = [...iconv.encode(text, 'cp949')].map((byte) => Buffer.of(byte));
    const [{ item }] = await parseEp(chunks, { encoding: 'euc-kr' });
    assert.equal(item.name, '"매운" 똠얌꿍');
  });

  it('reports a row that is not in the configured encoding', async () => {
    const [{ error }] = await parseEp([iconv.encode(text, 'cp949')]);
    assert.match(error, /^title: expected text in the feed's configured encoding/);
  });

  it('names the required columns that the header lacks', async () => {
    await assert.rejects(parseEp('id\ttitle\n'), /header with the columns price_pc, link/);
  });

  it('rejects a feed that ends inside a row', async () => {
    await assert.rejects(parseEp(`${text}A2\t녹차\t99`), /line 3: the feed is cut off/);
  });
});

describe('Naver EP in the old format', () => {
  const record = `<<<begin>>>\n<<<mapid>>>A1\n<<<pname>>>녹차 >>> 특가\n<<<price>>>4900
<<<pgurl>>>https://tea.example/view?no=1\n<<<deliv>>>0\n<<<ftend>>>\n`;
  const unterminatedRecord = record.replace('<<<ftend>>>\n', '');
  const parseOldEp = (text) => parseEp(text, { format: 'naver-ep-legacy' });

  it('parses a record', async () => {
    const [{ item }] = await parseOldEp(`<<<tocnt>>>1\n${record}`);
    assert.deepEqual([item.name, item.price, item.shippingFee], ['녹차 >>> 특가', 4900, 0]);
  });

  it('reports an unterminated record and parses the next', async () => {
    const rows = await parseOldEp(unterminatedRecord + record);
    assert.deepEqual(
      rows.map((row) => row.error ?? row.item.price),
      ['expected <<<ftend>>> before the next <<<begin>>>', 4900],
    );
  });

  it('rejects a feed that ends inside a record', async () => {
    await assert.rejects(parseOldEp(record + unterminatedRecord), /line 8: the feed is cut off/);
  });
});
