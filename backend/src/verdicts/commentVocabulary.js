/**
 * Expressions of sentiment. `polarity` applies as written, and `negated` under a negation: "안 싸"
 * is a complaint, while "못 샀어요" and "바이럴 아님" say nothing about the deal.
 *
 * Matches do not overlap, so "비싸" is never also parsed as "싸".
 */
export const SENTIMENT_TERMS = [
  // Cheaper elsewhere, or cheaper before.
  {
    pattern: /(?<!여기|보다.{0,8})[이가] ?(더|훨씬) ?(싸|싼|쌈|쌉|저렴)/,
    polarity: -1,
    negated: 0,
  },
  {
    pattern: /더 ?(쌌|저렴했)|(가격|값)[이을]? ?(많이 )?(올랐|올렸|오름)/,
    polarity: -1,
    negated: 0,
  },

  { pattern: /비[싸싼쌈쌉]|창렬|나[쁘쁜쁨빠]|맛이? ?없|후회/, polarity: -1, negated: 1 },
  {
    pattern: /바이럴|(?<!사)업자|광고글|뒷광고|낚시[글네냐임]|사기[네다임꾼]/,
    polarity: -1,
    negated: 0,
  },
  {
    pattern: /비추(?![는고어])|거[릅르름]|걸러|싸구려|최악|실망|노맛|사지 ?마/,
    polarity: -1,
    negated: 0,
  },
  { pattern: /평소 ?가|상시 ?가|평딜|노핫딜|쿨딜|애매|메리트가? ?없/, polarity: -1, negated: 0 },
  {
    pattern: /(?<!\p{L})별[로루](?=$|[\P{L}ㅋㅎㅠㅜ네에예임요던였라인입])(?! \p{L})/u,
    polarity: -1,
    negated: 0,
  },
  {
    pattern: /(?<!\p{L}|게임 |시즌 |우주 )패[스쓰](?=$|[\P{L}요함합할해했])/u,
    polarity: -1,
    negated: 0,
  },

  { pattern: /역대[가급]|최저가|[핫꿀]딜|혜자|대박|저렴|개?이득|개꿀/, polarity: 1, negated: -1 },
  {
    pattern: /(?<![감둘러])(싸(?=$|[\P{L}ㅋㅎ다네요고게긴길서지진])|싼|쌉니|(?<!\p{L})쌈$)/u,
    polarity: 1,
    negated: -1,
  },
  { pattern: /좋(?!겠|을|으면|은 ?(하루|주말))|괜찮|만족|굿|최고|훌륭/, polarity: 1, negated: -1 },
  {
    pattern: /맛있|맛나|존맛|꿀맛|강추|추천(?! ?(좀|부탁|해 ?주|받|인))|쓸 ?만/,
    polarity: 1,
    negated: -1,
  },
  { pattern: /삽니다|살 ?각|살게요|살래/, polarity: 1, negated: -1 },
  {
    pattern: /탑승|샀|질렀|지릅|득템|쟁[여였임]|재구매|(구매|주문|결제) ?(했|완)/,
    polarity: 1,
    negated: 0,
  },
  { pattern: /감사|고맙|ㄱㅅ/, polarity: 1, negated: 0 },
];

/** Subjects that a buyer would want to check. The keys are stored in `deals.comment_summary`. */
export const COMMENT_TOPICS = {
  expiry: { label: '소비기한', pattern: /(유통|소비) ?기[한간]|임박 ?(상품|제품)/ },
  slowDelivery: {
    label: '배송 지연',
    pattern: /배송[이은도]? ?(너무 |좀 )?(느[리려림]|늦|지연|오래)/,
  },
  shippingFee: { label: '배송비', pattern: /배송비|택배비|배송료/ },
  soldOut: { label: '품절', pattern: /품절|매진|재고가? ?없/ },
  cancellation: { label: '주문 취소', pattern: /(강제|주문) ?취소|취소 ?(당|됐|되|됨|문자|엔딩)/ },
  priceChange: {
    label: '가격 변동',
    pattern: /가격[이을]? ?(올랐|올렸|오름|바뀌|바꼈|변동|달라|다르)/,
  },
  coupon: { label: '쿠폰', pattern: /쿠폰/ },
  cardDiscount: { label: '카드 할인', pattern: /카드 ?할인|카할|청구 ?할인/ },
  defect: { label: '불량', pattern: /불량|고장|파손/ },
  warranty: { label: '사후 서비스', pattern: /(?<![a-z])a\/?s(?![a-z])|에이에스|보증/ },
  authenticity: {
    label: '정품 여부',
    pattern: /가품|짝퉁|짭(?![짤조쪼])|정품 ?(맞|인가|여부)|병행 ?수입/,
  },
  customs: { label: '관세', pattern: /관부?가?세|통관/ },
  advertising: { label: '광고 여부', pattern: /바이럴|(?<!사)업자|광고글|뒷광고/ },
};
