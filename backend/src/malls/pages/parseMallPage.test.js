import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { parseHtml, renderJsonLd } from '../../../test/mallPages.js';
import { parseMallPage } from './parseMallPage.js';

const PAGE_URL = 'https://tea.example/products/7001';
const PRODUCT_HTML = renderJsonLd({ '@type': 'Product', name: '똠얌꿍', offers: { price: 4900 } });

describe('parseMallPage', () => {
  const blockPages = {
    Akamai: '<title>Access Denied</title><p>https://errors&#46;edgesuite&#46;net/1</p>',
    Cloudflare: '<title>Just a moment...</title>',
    'Naver Shopping': '<div>쇼핑 서비스 접속이 일시적으로 제한되었습니다.</div>',
    'Naver sign-in': '<title>NAVER 로그인</title>',
    'Naver error': '<title>[에러] 에러페이지 - 시스템오류</title>',
    G마켓: '<title>G마켓</title><h1>사용자 활동 검토 요청</h1>',
    'AliExpress captcha': '<title>Captcha Interception</title>',
    'AliExpress redirect': '<script>location = "/_____tmd_____/punish?x5secdata=a"</script>',
  };
  for (const [name, html] of Object.entries(blockPages)) {
    it(`reports the ${name} page as blocked`, () => {
      assert.equal(parseHtml(PAGE_URL, html).outcome, 'blocked');
    });
  }

  it('does not report a page as blocked because it mentions a captcha', () => {
    const html = '<title>녹차</title><script>loadCaptcha("captcha")</script>';
    assert.equal(parseHtml(PAGE_URL, html).outcome, 'no-price');
  });

  it('does not report an item as sold out because its page mentions 품절', () => {
    const { items } = parseHtml(PAGE_URL, `${PRODUCT_HTML}<p>품절 시 주문이 취소돼요.</p>`);
    assert.equal(items[0].inStock, true);
  });

  it('takes no price from 롯데온, which states only the price before discounts', () => {
    assert.equal(
      parseHtml('https://www.lotteon.com/p/product/LO7', PRODUCT_HTML).outcome,
      'no-price',
    );
  });

  it('takes no price from plain text', () => {
    assert.equal(
      parseHtml(PAGE_URL, '<h1>녹차</h1><p class="price">9,900원</p>').outcome,
      'no-price',
    );
  });

  it('C1: decodes a page that is served as EUC-KR', () => {
    const body = iconv.encode(PRODUCT_HTML, 'cp949');
    assert.equal(parseMallPage({ url: PAGE_URL, body, charset: 'euc-kr' }).items[0].name, '똠얌꿍');
  });
});
