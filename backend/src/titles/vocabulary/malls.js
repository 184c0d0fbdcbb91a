import { parseTerms } from './parseTerms.js';

/** Canonical mall names with their aliases, as `[{ name, aliases }]`. */
export const MALLS = parseTerms(`
  G마켓|지마켓|gmarket|쥐마켓|지마|g마
  옥션|auction
  11번가|11st|십일번가|11마존
  쿠팡|coupang|로켓프레시|로켓직구|로켓배송
  네이버|naver|스마트스토어|브랜드스토어|n스토어|네멤|네맴|네쇼|슈퍼적립
  네이버페이|npay|n페이
  네이버항공권|네이버항공
  카카오|kakao|카톡|톡딜|톡스토어|카쇼라
  카카오페이
  토스쇼핑|토스|toss
  롯데온|롯데on|lotteon|롯on|롯온
  SSG|쓱|쓱닷컴|이마트몰|신세계몰
  오늘의집|오집
  컬리|마켓컬리|뷰티컬리|kurly
  무신사|musinsa
  올리브영|올영|oliveyoung
  하이마트|롯데하이마트|himart
  알리익스프레스|알리|aliexpress
  아마존|amazon|미마존
  아마존재팬|일마존|일본아마존|amazonjp
  아이허브|iherb
  이베이|ebay 테무|temu 타오바오|taobao 큐텐|qoo10
  위메프 티몬 인터파크 다나와 컴퓨존 전자랜드 삼성닷컴
  GS샵|gsshop|gs숍|지에스샵
  CJ온스타일|cj온|온스타일
  CJ더마켓 SK스토아|sk스토어 NS몰|nsmall|ns홈쇼핑
  현대Hmall|hmall|h몰|현대몰|현대홈쇼핑
  롯데홈쇼핑|롯데아이몰 홈앤쇼핑 공영쇼핑 쇼핑엔티
  29CM W컨셉 SSF샵|ssf LF몰|lf KREAM|크림
  우체국쇼핑|우체국 남도장터 농협몰 동원몰 떠리몰
  이마트 홈플러스 롯데마트 코스트코 예스24|yes24 알라딘 교보문고
  스팀|steam
  에픽게임즈|에픽|epicgames
  구글플레이|플레이스토어|play스토어|googleplay
  앱스토어|appstore
  닌텐도스토어|닌텐도e샵|닌텐도e숍|닌텐도eshop
  PS스토어|psn|플스스토어|플레이스테이션스토어
`);
