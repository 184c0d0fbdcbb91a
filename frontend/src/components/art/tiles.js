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

// The largest categories have variants, or half of the feed would be one picture. The first match
// wins, so a product's form ("주스") comes before its ingredient ("사과").
const VARIANT_TILES = {
  food: [
    {
      ...CATEGORY_TILES.food,
      pattern: /밥|라면|냉면|국수|짬뽕|만두|김치|찌개|[곰비계어자]탕|육수/,
    },
    { Drawing: Supplement, hue: 'teal', pattern: /비타민|유산균|오메가|영양제|루테인|콜라겐|홍삼/ },
    { Drawing: Coffee, hue: 'brown', pattern: /커피|아메리카노|라떼|원두|카누|콜드브루/ },
    { Drawing: Drinks, hue: 'blue', pattern: /생수|삼다수|샘물|탄산수|우유|두유/ },
    {
      Drawing: Snack,
      hue: 'purple',
      pattern: /과자|스낵|칩|쿠키|초코|젤리|시리얼|견과|아이스크림|새우깡/,
    },
    {
      Drawing: Drinks,
      hue: 'red',
      pattern: /콜라|펩시|사이다|음료|주스|에이드|스파클링|ml.*\d[캔펫페병개입팩]/i,
    },
    {
      Drawing: Fish,
      hue: 'blue',
      pattern: /고등어|갈치|연어|장어|굴비|오징어|새우|전복|참치|꽃게/,
    },
    {
      Drawing: Meat,
      hue: 'red',
      pattern: /고기|한우|한돈|삼겹|목살|갈비|등심|스테이크|닭가슴살|소시지/,
    },
    {
      Drawing: Produce,
      hue: 'green',
      pattern:
        /과일|사과|복숭아|토마토|수박|참외|자두|귤|딸기|망고|키위|포도|블루베리|감자|고구마|양파|호박|옥수수/,
    },
  ],
  digital: [
    { Drawing: Headphones, hue: 'indigo', pattern: /이어폰|헤드폰|헤드셋|에어팟|버즈/ },
    {
      Drawing: Appliances,
      hue: 'teal',
      pattern: /냉장고|세탁기|건조기|청소기|에어컨|선풍기|제습기|청정기|밥솥/,
    },
    { ...CATEGORY_TILES.digital, pattern: /노트북/ },
    {
      Drawing: Processor,
      hue: 'indigo',
      pattern: /그래픽카드|메인보드|라이젠|라데온|RTX|CPU|SSD|DDR\d/i,
    },
  ],
  fashion: [
    {
      Drawing: Sneaker,
      hue: 'teal',
      pattern: /운동화|러닝화|등산화|스니커즈|신발|슈즈|슬리퍼|샌들/,
    },
    { Drawing: Trousers, hue: 'indigo', pattern: /바지|팬츠|슬랙스/ },
  ],
  home: [
    {
      Drawing: CleaningSupplies,
      hue: 'green',
      pattern: /세제|유연제|세정제|티슈|화장지|휴지|키친타[월올]/,
    },
  ],
};

/** Picks the `{ Drawing, hue }` for a product that has no picture. */
export function selectTile(category, name = '') {
  const variant = VARIANT_TILES[category]?.find(({ pattern }) => pattern.test(name));
  return variant ?? CATEGORY_TILES[category] ?? CATEGORY_TILES.etc;
}
