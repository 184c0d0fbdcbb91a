import { parseWords } from '../../../titles/vocabulary/parseTerms.js';

const TIERS = `
  프로 플러스 울트라 맥스 미니 에어 슬림 슈퍼 엘리트 디럭스 얼티밋 컴플리트 컬렉터스 리마스터 리메이크
  디지털 디스크 셀룰러 폴드 플립 엣지 주니어 키즈 더블 트리플 투뿔 ti xt xtx se fe oc lte oled dlc evo`;

const FLAVORS = `
  제로 제로제로 디카페인 저당 무가당 저칼로리 저지방 무지방 언스위트 고단백 고칼슘 락토프리
  무염 저염 저나트륨 마일드 골드
  매운 매콤 순한 얼큰 불닭 마라 로제 짜장 짬뽕 카레 김치 고추 마늘 갈릭 어니언 치즈 버터 허니 양념 훈제 새우
  초코 바닐라 딸기 바나나 말차 녹차 카라멜 민트 라떼 모카 헤이즐넛 흑임자 검은콩 아몬드 호두 고구마
  그린애플 선라이즈 펀치 생강 단팥 슈크림 인절미 시나몬
  라임 레몬 자몽 오렌지 사과 포도 복숭아 피치 망고 파인애플 유자 매실 체리 블루베리 멜론 수박 석류 자두
  현미 잡곡 흑미 오곡 귀리 곤약 라벤더 머스크 실내건조`;

const FORMS = '리필 큰컵 소컵 작은컵 컵라면 사발 콤보 스테비아 못난이 흠과 기모 조끼';

const ACCESSORIES = `
  케이스 필름 강화유리 스트랩 충전독 컨트롤러 조이콘 드라이브 호환 소모품 완본체 노트북 조립pc`;

/** Words that make another product. When one title has one, the other must have it too. */
export const VARIANTS = parseWords(`${TIERS} ${FLAVORS} ${FORMS} ${ACCESSORIES}`);

/** A colour does not matter on a mouse, but "신라면 블랙" is another product than "신라면". */
export const COLOR_VARIANTS = parseWords('블랙 화이트 레드');

/** Words that contain a variant without being one. */
export const LOOKALIKES = parseWords(`
  프로틴 프로바이오틱스 프로폴리스 프로젝터 프로젝트 프로필 프로그램 에어컨 에어프라이어 에어로 에어서큘레이터
  미니멀 미니언즈 슈퍼푸드 플립플랍 프로모션 인버터 에어펌프 울트라기어 로즈골드 핑크골드
  프라임 아디제로 슈퍼라이트 슈퍼스트라이크 슈퍼플라워 롯데슈퍼 유무선 오곡으로`);

/** Grades and forms. A title may leave them out, but two titles must not state different ones. */
export const DETAILS = parseWords(`
  소과 중소과 중과 중대과 대과 특대 왕특 로얄과 혼합과 특품 중품 특등급 상등급
  순살 슬라이스 파우더 분말 스틱 캡슐 싱글 슈퍼싱글`);

/** Details that count only as whole words: grades, lengths and the letter of a model. */
export const WHOLE_WORD_DETAILS = parseWords('소 중 대 특 상 컵 롱 숏 퀸 킹 s m l r q');

/** A title may leave these out, but two titles must not choose differently within a row. */
export const EXCLUSIVE_GROUPS = [
  '남성 여성',
  '냉장 냉동',
  '유선 무선',
  '롱 미드 숏',
  '조거 스트레이트 테이퍼드 와이드',
  '반팔 긴팔 민소매',
  '벽걸이 스탠드 창문형 탁상용',
  '드럼 일반',
  '구스 덕다운',
  '강아지 고양이',
  '스위치 ps4 ps5 xbox 스팀',
  '국내산 수입산 미국산 호주산 중국산 칠레산 캐나다산 스페인산 노르웨이',
].map(parseWords);

/** A title with one of these and a console's price is the console, whatever game it names. */
export const CONSOLES = parseWords('스위치 switch ns2 ps5 플레이스테이션 플스 xbox 엑스박스');
