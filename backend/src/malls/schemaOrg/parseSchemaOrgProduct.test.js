import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseItem, renderJsonLd } from '../../../test/mallPages.js';

const PAGE_URL = 'https://shop.example/products/7001';
const HEADING = '<title>울트라 모니터 27형 | 가게</title>';

const buildProduct = (fields) => ({ '@type': 'Product', name: '울트라 모니터 27형', ...fields });
const parseData = (data) => parseItem(PAGE_URL, HEADING + renderJsonLd(data));
const parseOffers = (offers) => parseData(buildProduct({ offers }));

describe('schema.org offers', () => {
  it('parses price, shipping, stock, condition and image', () => {
    const offers = {
      price: '480000',
      priceCurrency: 'KRW',
      availability: 'https://schema.org/InStock',
      itemCondition: 'https://schema.org/RefurbishedCondition',
      shippingDetails: { shippingRate: { value: 2500, currency: 'KRW' } },
    };
    assert.deepEqual(parseData(buildProduct({ offers, image: ['/monitor.jpg'] })), {
      itemKey: 'shop.example:7001',
      url: PAGE_URL,
      name: '울트라 모니터 27형',
      price: 480000,
      shippingFee: 2500,
      inStock: true,
      isUsed: true,
      isFromPrice: false,
      imageUrl: 'https://shop.example/monitor.jpg',
      options: [],
    });
  });

  it('leaves an unstated shipping fee unknown', () => {
    assert.equal(parseOffers({ price: 480000 }).shippingFee, null);
  });

  it('reports a sold-out item that has no price', () => {
    assert.equal(parseOffers({ availability: 'OutOfStock' }).inStock, false);
  });

  it('skips list, member and per-unit price specifications', () => {
    const priceSpecification = [
      { price: 600000, priceType: 'https://schema.org/StrikethroughPrice' },
      { price: 450000, validForMemberTier: { name: 'gold' } },
      { price: 1000, referenceQuantity: { value: 100 } },
      { price: 480000 },
    ];
    assert.equal(parseOffers({ price: null, priceSpecification }).price, 480000);
  });

  it('takes no price in another currency', () => {
    assert.equal(parseOffers({ price: 350, priceCurrency: 'USD' }), undefined);
  });

  it('marks a price range as a from-price', () => {
    assert.equal(parseOffers({ lowPrice: 480000, highPrice: 590000 }).isFromPrice, true);
  });

  it('lists the variants of a product group as options', () => {
    const hasVariant = [
      { name: '울트라 모니터 27형 무결점', offers: { price: 510000, availability: 'SoldOut' } },
      { name: '울트라 모니터 27형 일반', offers: { price: 480000 } },
    ];
    assert.deepEqual(parseData(buildProduct({ '@type': 'ProductGroup', hasVariant })).options, [
      { name: '무결점', price: 510000, inStock: false },
      { name: '일반', price: 480000, inStock: true },
    ]);
  });
});

describe('schema.org syntax', () => {
  it('parses a graph with trailing commas and a raw line break', () => {
    const html = `<script type="application/ld+json">
      { "@graph": [{ "@type": "Product", "name": "울트라\n모니터", "offers": { "price": "480000", }, }] }
    </script>`;
    assert.equal(parseItem(PAGE_URL, html).price, 480000);
  });

  it('parses microdata without the properties of nested items', () => {
    const html = `<div itemscope itemtype="https://schema.org/Product">
      <div itemprop="isRelatedTo" itemscope itemtype="https://schema.org/Product">
        <b itemprop="name">케이블</b>
        <p itemprop="offers" itemscope><meta itemprop="price" content="9900"></p>
      </div>
      <h1 itemprop="name">울트라 모니터</h1>
      <p itemprop="offers" itemscope><meta itemprop="price" content="480000"></p>
    </div>`;
    assert.equal(parseItem(PAGE_URL, html).price, 480000);
  });
});

describe('schema.org suggestions', () => {
  const cable = buildProduct({ name: '모니터 케이블', offers: { price: 9900 } });

  it('P3: takes the sold-out product and not the suggestion before it', () => {
    const monitor = buildProduct({ offers: { price: 480000, availability: 'OutOfStock' } });
    const { price, inStock } = parseData([cable, monitor]);
    assert.deepEqual({ price, inStock }, { price: 480000, inStock: false });
  });

  it('P3: ignores a lone product that the headings do not name', () => {
    assert.equal(parseData(cable), undefined);
  });

  it('P3: ignores a product of the same name that links to another item', () => {
    assert.equal(parseOffers({ price: 9900, url: '/products/7002' }), undefined);
  });

  it('P3: ignores the products of a list', () => {
    const itemListElement = [buildProduct({ offers: { price: 9900 } })];
    assert.equal(parseData({ '@type': 'ItemList', itemListElement }), undefined);
  });

  it('takes the product that links to the page, whatever the headings say', () => {
    assert.equal(parseData({ ...cable, url: PAGE_URL }).price, 9900);
  });
});
