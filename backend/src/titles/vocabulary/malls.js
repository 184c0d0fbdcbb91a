import { buildAlternation, parseTerms, parseWords } from './parseTerms.js';

/** The most posted malls. Only these are also recognized outside a label. */
export const MARKETPLACES = parseTerms(`
  G마켓|지마켓|gmarket|쥐마켓|지마|g마|g라이브
  옥션|auction
  11번가|11st|십일번가|11마존
  쿠팡|coupang|로켓프레시|로켓직구|로켓배송|로켓와우
  네이버|naver|스마트스토어|브랜드스토어|n스토어|n라이브|네멤|네맴|네플멤|네쇼|슈퍼적립|넾다세일
  카카오|kakao|카톡|톡딜|톡스토어|카쇼라
  토스쇼핑|토스|toss
  롯데온|롯데on|lotteon|롯on|롯온
  SSG|쓱|쓱닷컴|이마트몰|신세계몰|비욘드신세계|신세계비욘드
  오늘의집|오집
  알리익스프레스|알리|aliexpress
  컬리|마켓컬리|뷰티컬리|kurly
  무신사|musinsa
  올리브영|올영|oliveyoung
  하이마트|롯데하이마트|himart
  GS샵|gsshop|gs숍|지에스샵
  29CM W컨셉
`);

export const PC_GAME_STORES = parseTerms(`
  스팀|steam 에픽게임즈|에픽|에픽게임|에픽모바일|에픽스토어|epicgames GOG 스토브|stove
  배틀넷|블리자드샵 유비소프트|ubisoft 다이렉트게임즈 그린맨게이밍|gmg 험블번들|험블|humblebundle
  파나티컬|fanatical 게이머즈게이트|gamersgate 윈게임스토어 인디갈라|indiegala
`);

export const CONSOLE_GAME_STORES = parseTerms(`
  닌텐도스토어|닌텐도|닌덴토|한국닌텐도|닌텐도e샵|닌텐도e숍|닌텐도eshop|일본e샵
  PS스토어|psn|한국ps스토어|플스스토어|플레이스테이션스토어 Xbox스토어|xbox|엑스박스|엑박스토어
  겜우리 게임터치몰 대원샵 예판런 플레이샵|playshop 플레이스위치 소프라노몰|소프라노
`);

export const APP_STORES = parseTerms(`
  구글플레이|구글|플레이스토어|play스토어|googleplay|android|안드로이드|wearos
  앱스토어|appstore|애플앱스토어|ios|ipados|macos|watchos
`);

export const FLIGHT_STORES = parseTerms('네이버항공권|네이버항공 스카이스캐너 플라이트네트워크');

const OTHER_MALLS = parseTerms(`
  네이버페이|npay|n페이 카카오페이 쿠팡이츠 쿠팡플레이
  아마존|amazon|미마존|미국아마존 아마존재팬|일마존|일본아마존|amazonjp|amazon.co.jp
  아마존독일|독마존|독일아마존|amazon.de 뉴에그|newegg 베스트바이|bestbuy Woot|우트 B&H|b&hphoto
  아이허브|iherb
  이베이|ebay 테무|temu 타오바오|taobao 큐텐|qoo10
  위메프 티몬 인터파크 다나와 컴퓨존 전자랜드 삼성닷컴 LG전자 반다이몰 텀블벅 와디즈
  CJ온스타일|cj온|온스타일 CJ더마켓 SK스토아|sk스토어 NS몰|nsmall|ns홈쇼핑
  현대Hmall|hmall|h몰|현대몰|현대홈쇼핑 더현대 롯데홈쇼핑|롯데아이몰 롯데백화점
  신세계쇼핑|신세계티비|신세계tv쇼핑|신세계라이브쇼핑 신세계백화점 홈앤쇼핑|hns몰 공영쇼핑 쇼핑엔티
  SSF샵|ssf LF몰|lf KREAM|크림 이랜드몰|이랜드 굿웨어몰 하프클럽 지그재그 지오다노 컨셉원
  우체국쇼핑|우체국 남도장터 농협몰 팔도감 동원몰 오뚜기몰 농심몰 하림몰 아워홈몰 떠리몰 인더마켓
  종근당건강몰|종근당건강|종근당몰 맛뜰무안|무안맛뜰
  온누리마켓 폰드그룹 딜릭|dillik A스토어|astore
  이마트 트레이더스 일렉트로마트 홈플러스 롯데마트 코스트코 다이소
  GS25|우리동네gs CU|cu편의점|포켓cu 세븐일레븐 이마트24
  배달의민족|배민 요기요 땡겨요 당근|당근마켓 KT멤버십 KT샵|kt쇼핑라운지 T딜|티딜
  예스24|yes24 알라딘 교보문고 리디|리디북스 애플TV스토어 MS스토어
  야놀자 여기어때 아고다|agoda 트립닷컴 클룩|klook 마이리얼트립 트립스토어 티켓스토어 한길담
  이야기모바일|이야기알뜰폰
`);

export const RESTAURANT_CHAINS = parseTerms(`
  맥도날드 버거킹 KFC 롯데잇츠|롯데이츠 롯데리아 맘스터치 노브랜드버거 파파이스 쉐이크쉑 써브웨이
  BBQ BHC 교촌치킨|교촌 도미노피자 피자헛 파파존스 빕스|vips 아웃백
  스타벅스 메가커피|메가mgc커피 컴포즈커피 이디야 투썸플레이스|투썸 빽다방 더벤티 할리스 공차
  던킨|던킨도너츠 배스킨라빈스|베스킨라빈스|베라|배라 파리바게뜨|파리바게트 뚜레쥬르
`);

/** Stores that share their name with a brand, whose products other malls sell too. */
export const BRAND_STORES = [
  ...RESTAURANT_CHAINS,
  ...parseTerms(`
    매일유업공식몰|매일유업|매일다이렉트 연세우유공식몰|연세우유|연세유업|연세샵 그리팅
    유니콘소프트|유니콘 넥슨 CGV 컬쳐랜드 스포티파이
  `),
];

/** Canonical mall names with their aliases, as `[{ name, aliases }]`. */
export const MALLS = [
  ...MARKETPLACES,
  ...PC_GAME_STORES,
  ...CONSOLE_GAME_STORES,
  ...APP_STORES,
  ...FLIGHT_STORES,
  ...BRAND_STORES,
  ...OTHER_MALLS,
];

/** Words that writers append to a mall's name. */
export const MALL_SUFFIX = buildAlternation(`
  앱 어플 몰 샵 숍 딜 쇼핑 스토어 닷컴 공홈 공식 온라인 선물 톡딜 라이브 직구 로켓 프레시 와우
  타임딜 코인 특가 쿠폰 페이 클럽 천원
`);

/** Words that are dropped from the end of a mall name that is not in `MALLS`. */
export const STOREFRONT_SUFFIX = buildAlternation(`
  앱 어플 공홈 공식 공식_몰 공식_홈 공식_홈페이지 공식_스토어 공식_온라인_스토어 자사몰
  코리아 등 외
`);

/** Words that turn a brand's name into that of its own store. */
export const BRAND_STORE_SUFFIX = buildAlternation('몰 샵 숍 스토어 쇼핑몰');

/** Words after a marketplace's name that make it part of a product's name: "무신사 스탠다드". */
export const MALL_PRODUCT = buildAlternation(`
  스탠다드 프렌즈 상품권 기프트 머니 캐시 포인트 플러스 멤버 맴버 페이 웹툰 시리즈 이모티콘 와우 x
`);

/** Labels that stand where the mall belongs but name none. */
export const MALL_PLACEHOLDERS = parseWords(`
  기타 자체 쇼핑몰 오픈마켓 온라인 오프라인 마트 대형마트 다양 판매처다양 여러곳 본문 본문참조
  국내 해외 알뜰폰 정보 없음 x - 직구 해외직구 공동 편의점 4대편의점 온라인서점 지역몰 게임몰 네고왕
  추석 추석선물 설 설날 설선물 선물세트 롯데 현대 신세계 비욘드 cj kt skt 유플러스 온누리
`);

/** Endings of payment services, which writers put where the mall belongs. */
export const PAYMENT_SERVICE_SUFFIX = buildAlternation('페이 pay 월렛 웰렛');
