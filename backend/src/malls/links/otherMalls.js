import { inPath, inQuery } from './idExtractors.js';

function defineMall(name, domain, ...extractors) {
  return { id: domain, name, domains: [domain], extractors };
}

/** Malls whose canonical URL is the posted URL without its tracking parameters. */
export const OTHER_MALLS = [
  defineMall('29CM', '29cm.co.kr', inPath(/^\/(?:products|catalog)\/(\d+)/)),
  defineMall('CJ더마켓', 'cjthemarket.com', inQuery('prdCd', /prod/)),
  defineMall('CJ온스타일', 'cjonstyle.com', inPath(/\/item\/(\d+)/)),
  defineMall('GS샵', 'gsshop.com', inQuery('prdid'), inQuery('dealNo')),
  defineMall('NS몰', 'nsmall.com', inPath(/^\/goods\/(\d+)/)),
  defineMall('SK스토아', 'skstoa.com', inPath(/^\/display\/goods\/(\d+)/)),
  defineMall('SSF샵', 'ssfshop.com', inPath(/\/(\w+)\/good$/)),
  defineMall('W컨셉', 'wconcept.co.kr', inPath(/^\/product\/(\d+)/i)),
  defineMall('남도장터', 'jnmall.kr', inPath(/^\/product\/(\d+)/)),
  defineMall('동원몰', 'dongwonmall.com', inQuery('productId')),
  defineMall('떠리몰', 'thirtymall.com', inQuery('id', /^\/detail/)),
  defineMall('롯데홈쇼핑', 'lotteimall.com', inQuery('goods_no', /^\/goods\//)),
  defineMall('아마존재팬', 'amazon.co.jp', inPath(/\/(?:dp|gp\/product)\/(\w{10})\b/)),
  defineMall('아마존', 'amazon.com', inPath(/\/(?:dp|gp\/product)\/(\w{10})\b/)),
  defineMall('아이허브', 'iherb.com', inPath(/^\/pr\/(?:[^/]+\/)?(\d+)\/?$/)),
  defineMall('에픽게임즈', 'store.epicgames.com', inPath(/\/p\/([\w-]+)/)),
  defineMall('우체국쇼핑', 'mall.epost.go.kr', inQuery('goodsCd')),
  defineMall('인더마켓', 'inthemarket.co.kr', inQuery('pcode')),
  defineMall('지오다노', 'giordano.co.kr', inQuery('pno', /\/detail\.php/)),
  defineMall('컨셉원', 'concepts1one.co.kr', inQuery('pno', /\/detail\.php/)),
  defineMall('컴퓨존', 'compuzone.co.kr', inQuery('ProductNo')),
  defineMall('코스트코', 'costco.co.kr', inPath(/\/p\/(\d+)/)),
  defineMall('KREAM', 'kream.co.kr', inPath(/^\/products\/(\d+)/)),
  defineMall('현대Hmall', 'hmall.com', inQuery('slitmCd', /itemPtc/)),
];
