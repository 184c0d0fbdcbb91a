import { parseTerms } from '../../../titles/vocabulary/parseTerms.js';

/** Spellings and abbreviations of one word. Brand aliases come from the title vocabulary. */
export const SYNONYMS = parseTerms(`
  프로|pro 플러스|plus 울트라|ultra 맥스|max 미니|mini 에어|air 라이트|lite|light 슬림|slim 슈퍼|super|수퍼
  제로|zero|제로슈거|제로슈가|제로칼로리 디카페인|제로카페인|디카프 오리지널|오리지날|original 클래식|classic
  스탠다드|스탠더드|standard 디럭스|deluxe 얼티밋|얼티메이트|ultimate 골드|gold 컴플리트|complete
  2|ii 3|iii 4|iv 6|vi 7|vii 8|viii
  아이스|ice 노이즈캔슬링|노캔 리모컨|리모콘 2in1|투인원 베개|베게 메쉬|매쉬 소고기|쇠고기
  갤럭시|galaxy 아이폰|iphone 아이패드|ipad 에어팟|airpods 맥북|macbook 워치|watch 버즈|buds 핏|fit 탭|tab
  스위치|switch|ns 컨트롤러|controller|콘트롤러 프로컨트롤러|프로콘 듀얼센스|dualsense 라이젠|ryzen 지포스|geforce
  라데온|radeon 게이밍|gaming|게임용 무선|wireless 블루투스|bluetooth 와이파이|wifi
  국내산|국산|국내생산 미국산 중국산 태국산 영국산 외국산
  펩시|펩시콜라 코카콜라|코크 아이스아메리카노|아아 메가커피|메가mgc커피 파리바게뜨|파리바게트
  휴지통|쓰레기통 러닝|런닝 서큘레이터|써큘레이터 키친타월|키친타올 타월|타올 재킷|자켓 트레킹|트래킹 프라이팬|후라이팬
  드라이기|드라이어 에어프라이어|에어프라이기|에어후라이어 선크림|썬크림 선스틱|썬스틱 화장지|롤화장지|롤휴지
  반팔티|반팔티셔츠 카라티|카라티셔츠 남성|남성용|남자|맨즈 여성|여성용|여자|우먼|우먼스 키즈|아동|아동용
  돈까스|돈가스|돈카츠 소시지|소세지 주스|쥬스 초콜릿|초콜렛|초코렛 케이크|케익 카스텔라|카스테라 모둠|모듬
  주꾸미|쭈꾸미 계란|달걀 올리브유|올리브오일 토마토|토망고 머스터드|머스타드 요거트|요구르트 내추럴|내츄럴
  기프트카드|기프트코드 투뿔|투쁠 파인애플|파인애플맛 라임|라임향|라임맛 레몬|레몬향|레몬맛
`);
