import { buildAlternation, parseWords } from './parseTerms.js';

/** Words that only look like a compound of a kind or a brand: 인버터 is not a 버터. */
export const FALSE_COMPOUNDS = parseWords(`
  와이파이 하이파이 차이파이 스포티파이 인버터 컨버터 시어버터 스트랩 제조기 성조기 원양산 받침대 플러그
  윈드스토퍼 서스펜션 쇼콜라 키친에이드 무설탕 고칼슘 앞치마 코브라 다이버즈 매킨토시 맥킨토시 프린스
  그래니트 클락스 카드수납 트리코트 플럼코트 스쿼드론 빌트인형 한그릇 스폰지밥 네모바지 유튜브구독
  스파클링 스파클링워터 밀키스무디 마데카소사이드 포스트바이오틱스 블루칩 싱글칩 목욕탕
  흑백레이저 컬러레이저 골프레이저
`);

/** The one-syllable kinds that keep their meaning at the end of a compound: 찰떡, 기린빵. */
export const COMPOUNDING_SYLLABLES = parseWords('떡 빵 즙 젓 밥 탕 쌀 칩');

/** Endings that leave the head noun of a compound unchanged: 과자세트 is 과자. */
export const VARIANT_SUFFIX = buildAlternation(`
  선물세트 세트 셋트 모음전 모음 리필 기획 스틱 구이 볶음 제로 제로슈거 제로라임 골드 플러스 프로 외 류
`);

/** Endings that leave a brand recognizable, however short it is: 펩시제로, 네파키즈. */
export const BRAND_SUFFIX = buildAlternation('제로 키즈 코리아 공식 공홈 식품 제과 제약');

/** Brands that are also everyday words or other companies, so they count only in their category. */
export const AMBIGUOUS_BRANDS = parseWords(`
  애플 보스 레이저 델 캐논 컬러풀 사파이어 크리에이티브 오디세이 갤럭시 포스트 크라운 종가 팔도
  스파클 투게더 이클립스 너구리 카누 맥심 조지아 엑설런트 코디 밀레 자라 챔피온 슈프림 디스커버리
`);
