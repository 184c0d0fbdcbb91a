import { parseTerms } from './parseTerms.js';

/** Brands with their Korean and English aliases, as `[{ name, aliases }]`. */
export const BRANDS = parseTerms(`
  삼성|삼성전자|samsung LG|엘지|lg전자 애플|apple 소니|sony 샤오미|xiaomi 로지텍|logitech
  닌텐도|nintendo ASUS|에이수스|아수스 레노버|lenovo 나이키|nike 아디다스|adidas
  농심 오뚜기 동원 비비고 펩시|pepsi 코카콜라|cocacola
`);
