import { isInDomain, parseHttpUrl } from '../malls/links/urls.js';

const TRAVEL_SITES = [
  ['아고다|agoda', 'https://www.agoda.com/ko-kr/'],
  ['트립닷컴|trip.com', 'https://kr.trip.com/'],
  ['클룩|klook', 'https://www.klook.com/ko/'],
  ['호텔스닷컴|hotels.com', 'https://kr.hotels.com/'],
  ['익스피디아|expedia', 'https://www.expedia.co.kr/'],
  ['부킹닷컴|booking.com', 'https://www.booking.com/'],
  ['마이리얼트립|myrealtrip', 'https://www.myrealtrip.com/'],
  ['KKday|케이케이데이', 'https://www.kkday.com/ko'],
  ['야놀자', 'https://www.yanolja.com/'],
  ['여기어때', 'https://www.yeogi.com/'],
];

const OVERSEAS_MALLS = [
  ['알리익스프레스|알리|aliexpress', 'https://ko.aliexpress.com/'],
  ['아이허브|iherb', 'https://kr.iherb.com/'],
  ['아마존재팬|일마존', 'https://www.amazon.co.jp/'],
  ['아마존|amazon', 'https://www.amazon.com/'],
  ['이베이|ebay', 'https://www.ebay.com/'],
  ['테무|temu', 'https://www.temu.com/kr'],
  ['마이프로틴|myprotein', 'https://www.myprotein.co.kr/'],
  ['파페치|farfetch', 'https://www.farfetch.com/kr/'],
  ['샵밥|shopbop', 'https://www.shopbop.com/'],
];

function defineSite(kind, [names, url]) {
  return {
    kind,
    name: names.split('|')[0],
    aliases: names.toLowerCase().split('|'),
    url,
    domain: new URL(url).hostname.replace(/^\w+\./, ''),
  };
}

/** The sites whose codes are collected. Names equal the mall names that titles resolve to. */
const SITES = [
  ...TRAVEL_SITES.map((entry) => defineSite('travel', entry)),
  ...OVERSEAS_MALLS.map((entry) => defineSite('overseas', entry)),
];

export function findSiteByName(name) {
  return SITES.find((site) => site.aliases.includes(name.toLowerCase()));
}

export function findSiteByUrl(text) {
  const url = parseHttpUrl(text);
  return url ? SITES.find((site) => isInDomain(url, site.domain)) : undefined;
}
