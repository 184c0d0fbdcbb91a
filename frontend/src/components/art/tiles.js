import {
  Armchair,
  Cosmetics,
  Devices,
  Gamepad,
  GiftBox,
  RiceBowl,
  Shirt,
  Suitcase,
} from './categoryDrawings';
import { Coffee, Drinks, Fish, Meat, Produce, Snack, Supplement } from './foodDrawings';
import {
  Appliances,
  CleaningSupplies,
  Headphones,
  Processor,
  Sneaker,
  Trousers,
} from './goodsDrawings';

const CATEGORY_TILES = {
  digital: { Drawing: Devices, hue: 'indigo' },
  food: { Drawing: RiceBowl, hue: 'orange' },
  fashion: { Drawing: Shirt, hue: 'blue' },
  home: { Drawing: Armchair, hue: 'green' },
  beauty: { Drawing: Cosmetics, hue: 'pink' },
  travel: { Drawing: Suitcase, hue: 'teal' },
  game: { Drawing: Gamepad, hue: 'purple' },
  etc: { Drawing: GiftBox, hue: 'brown' },
};

const createVariant = (Drawing, hue, kinds) => ({ Drawing, hue, kinds: kinds.split(/\s+/) });

// The largest categories have variants, or half of the feed would be one picture. `kinds` are the
// server's product kind tags.
const VARIANT_TILES = {
  food: [
    createVariant(RiceBowl, 'orange', '즉석밥 볶음밥 도시락 카레 라면 냉면 국수 만두 김치 소스'),
    createVariant(Supplement, 'teal', '비타민 유산균 오메가3 루테인 홍삼 프로틴 영양제'),
    createVariant(Coffee, 'brown', '커피 캡슐커피 커피믹스 차'),
    createVariant(Drinks, 'blue', '생수 탄산수 이온음료 우유 두유 요거트'),
    createVariant(
      Drinks,
      'red',
      '콜라 사이다 탄산음료 에너지음료 주스 식혜 콤부차 아이스티 스무디 무알콜맥주 건강즙',
    ),
    createVariant(Snack, 'purple', '과자 초콜릿 젤리 사탕 아이스크림 빵 케이크 시리얼 견과류'),
    createVariant(Fish, 'blue', '고등어 갈치 연어 장어 전복 새우 오징어 문어 꽃게 생선 조개 참치'),
    createVariant(
      Meat,
      'red',
      `돼지고기 삼겹살 소고기 한우 갈비 떡갈비 불고기 곱창 족발 스테이크 닭가슴살 닭고기 오리고기
      소시지 햄 육포`,
    ),
    createVariant(
      Produce,
      'green',
      `복숭아 사과 배 수박 참외 멜론 자두 포도 체리 키위 귤 오렌지 망고 바나나 파인애플 블루베리
      딸기 아보카도 과일 토마토 옥수수 감자 고구마 호박 양파 마늘 당근 오이 버섯 채소`,
    ),
  ],
  digital: [
    createVariant(Devices, 'indigo', '노트북 태블릿 스마트폰'),
    createVariant(Headphones, 'indigo', '이어폰 헤드폰 헤드셋'),
    createVariant(Processor, 'indigo', '그래픽카드 메인보드 CPU 램 SSD HDD 메모리카드'),
    createVariant(
      Appliances,
      'teal',
      `냉장고 세탁기 건조기 청소기 로봇청소기 에어컨 선풍기 서큘레이터 제습기 가습기 공기청정기
      식기세척기 전자레인지 에어프라이어 밥솥`,
    ),
  ],
  fashion: [
    createVariant(Sneaker, 'teal', '운동화 러닝화 등산화 샌들 슬리퍼 구두 부츠'),
    createVariant(Trousers, 'indigo', '바지 반바지 청바지 슬랙스 레깅스'),
  ],
  home: [
    createVariant(
      CleaningSupplies,
      'green',
      '물티슈 화장지 키친타월 세탁세제 섬유유연제 주방세제 세정제 청소용품 탈취제',
    ),
  ],
};

/** A Korean compound ends in its head noun: "흙당근" is a 당근, and "주스용" is not a 주스. */
function isKindOf(word, kind) {
  return kind.length > 1 ? word.endsWith(kind) : word === kind;
}

/**
 * Picks the `{ Drawing, hue }` for an item that has no picture. Only deals have `tags`; for other
 * items, the last word of `name` that is a known kind decides.
 */
export function selectTile({ category, name, tags }) {
  const variants = VARIANT_TILES[category] ?? [];
  const findVariant = (word) =>
    variants.find(({ kinds }) => kinds.some((kind) => isKindOf(word, kind)));
  const words = tags ?? name.split(/[\s,()/+]+/);

  return words.map(findVariant).findLast(Boolean) ?? CATEGORY_TILES[category] ?? CATEGORY_TILES.etc;
}
