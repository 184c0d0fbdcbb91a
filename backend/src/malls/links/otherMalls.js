import { matchPath, matchQuery } from './idExtractors.js';

function defineMall(name, domain, ...extractors) {
  return { id: domain, name, domains: [domain], extractors };
}

/** Malls whose canonical URL is the posted URL without its tracking parameters. */
export const OTHER_MALLS = [
  defineMall('29CM', '29cm.co.kr', matchPath(/^\/(?:products|catalog)\/(\d+)/)),
  defineMall('CJ더마켓', 'cjthemarket.com', matchQuery('prdCd', /prod/)),
  defineMall('CJ온스타일', 'cjonstyle.com', matchPath(/\/item\/(\d+)/)),
  defineMall('GS샵', 'gsshop.com', matchQuery('prdid'), matchQuery('dealNo')),
  defineMall('NS몰', 'nsmall.com', matchPath(/^\/goods\/(\d+)/)),
  defineMall('SK스토아', 'skstoa.com', matchPath(/^\/display\/goods\/(\d+)/)),
  defineMall('SSF샵', 'ssfshop.com', matchPath(/\/(\w+)\/good$/)),
  defineMall('W컨셉', 'wconcept.co.kr', matchPath(/^\/product\/(\d+)/i)),
  defineMall('남도장터', 'jnmall.kr', matchPath(/^\/product\/(\d+)/)),
  defineMall('동원몰', 'dongwonmall.com', matchQuery('productId')),
  defineMall('떠리몰', 'thirtymall.com', matchQuery('id', /^\/detail/)),
  defineMall('롯데홈쇼핑', 'lotteimall.com', matchQuery('goods_no', /^\/goods\//)),
  defineMall('아마존재팬', 'amazon.co.jp', matchPath(/\/(?:dp|gp\/product)\/(\w{10})\b/)),
  defineMall('아마존', 'amazon.com', matchPath(/\/(?:dp|gp\/product)\/(\w{10})\b/)),
  defineMall('아이허브', 'iherb.com', matchPath(/^\/pr\/(?:[^/]+\/)?(\d+)\/?$/)),
  defineMall('에픽게임즈', 'store.epicgames.com', matchPath(/\/p\/([\w-]+)/)),
  defineMall('우체국쇼핑', 'mall.epost.go.kr', matchQuery('goodsCd')),
  defineMall('인더마켓', 'inthemarket.co.kr', matchQuery('pcode')),
  defineMall('지오다노', 'giordano.co.kr', matchQuery('pno', /\/detail\.php/)),
  defineMall('컨셉원', 'concepts1one.co.kr', matchQuery('pno', /\/detail\.php/)),
  defineMall('컴퓨존', 'compuzone.co.kr', matchQuery('ProductNo')),
  defineMall('코스트코', 'costco.co.kr', matchPath(/\/p\/(\d+)/)),
  defineMall('KREAM', 'kream.co.kr', matchPath(/^\/products\/(\d+)/)),
  defineMall('현대Hmall', 'hmall.com', matchQuery('slitmCd', /itemPtc/)),
];
