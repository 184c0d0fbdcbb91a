import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { z } from 'zod';
import { parseConfig } from '../core/config.js';
import { buildDealOutboundUrl, buildOutboundUrl } from './affiliateUrls.js';
import { affiliateConfigShape } from './config.js';

const parseTemplates = (text) =>
  parseConfig(z.object(affiliateConfigShape), { AFFILIATE_URL_TEMPLATES: text });
const config = parseTemplates('{"G마켓": "https://affiliate.example/go?id=7&to={url}"}');

describe('buildOutboundUrl', () => {
  it('wraps the link, with its parameters, in the template of its mall', () => {
    const url = new URL(
      buildOutboundUrl(config, 'https://item.gmarket.co.kr/Item?goodscode=12345&jaehuid=200'),
    );
    assert.equal(url.host, 'affiliate.example');
    assert.equal(
      url.searchParams.get('to'),
      'https://item.gmarket.co.kr/Item?goodscode=12345&jaehuid=200',
    );
  });

  it('returns the plain link for a mall without a template', () => {
    const link = 'https://www.11st.co.kr/products/12345?coupon=A';
    assert.equal(buildOutboundUrl(config, link), link);
  });

  it('returns null for a link that is not http(s)', () => {
    assert.equal(buildOutboundUrl(config, 'javascript:alert(1)'), null);
  });
});

describe('buildDealOutboundUrl', () => {
  const shopUrl = 'https://naver.me/abc';

  it('uses the item page behind a short link', () => {
    const resolvedShopUrl = 'https://smartstore.naver.com/shop/products/12345';
    assert.equal(buildDealOutboundUrl(config, { shopUrl, resolvedShopUrl }), resolvedShopUrl);
  });

  it('keeps a short link that led to a sign-in page', () => {
    const resolvedShopUrl = 'https://nid.naver.com/nidlogin.login';
    assert.equal(buildDealOutboundUrl(config, { shopUrl, resolvedShopUrl }), shopUrl);
  });
});

describe('AFFILIATE_URL_TEMPLATES', () => {
  it('rejects text that is not JSON', () => {
    assert.throws(() => parseTemplates('G마켓=https://affiliate.example'), /JSON/);
  });

  it('rejects a template without the placeholder', () => {
    assert.throws(
      () => parseTemplates('{"G마켓": "https://affiliate.example"}'),
      /G마켓: expected the placeholder/,
    );
  });
});
