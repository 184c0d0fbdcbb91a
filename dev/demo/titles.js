import { formatNumber, formatWon } from '@salgak/common/money';

const MALL_SPELLINGS = {
  G마켓: ['G마켓', '지마켓', 'g마켓'],
  네이버: ['네이버', '네이버쇼핑'],
  SSG: ['SSG', 'ssg'],
  롯데온: ['롯데온', '롯데ON'],
};
const FREE_SHIPPING_SPELLINGS = ['무료', '무료', '무배', '무료배송'];
const SIZE_AND_COUNT = /(\d(?:ml|L|g|kg)) (\d+\S+)$/;

const NAME_VARIANTS = [
  (name) => name,
  (name) => name,
  (name) => name.replace(SIZE_AND_COUNT, '$1 x $2'),
  (name) => name.replace(SIZE_AND_COUNT, '$1, $2'),
  (name) => name.replace(/(?<=[가-힣]) (?=제로|프로|에어)/, ''),
  (name) => `${name} 특가`,
];

const formatTextbookTitle = ({ mall, name, price, shipping }) =>
  `[${mall}] ${name} (${price}/${shipping})`;

const BOARD_LAYOUTS = {
  ppomppu: (parts) => ({ title: formatTextbookTitle(parts).replace('] ', ']') }),
  dealbada: (parts) => ({ title: formatTextbookTitle(parts).replace('/', ' / ') }),
  ruliweb: (parts) => ({ title: formatTextbookTitle(parts) }),
  clien: ({ mall, name, price }) => ({ title: `[${mall}] ${name} ${price}` }),
  eomisae: ({ name, price }) => ({ title: `${name} ${price}` }),
  quasarzone: ({ mall, name, amount, shipping, card }) => ({
    title: `[${mall}] ${name}${card && ` (${card})`}`,
    boardPrice: `￦${formatNumber(amount)}`,
    boardShipping: shipping,
  }),
  arca: ({ mall, name, amount, shipping, card }) => ({
    title: `${card && `${card}) `}${name}`,
    boardMall: mall,
    boardPrice: formatWon(amount),
    boardShipping: shipping,
  }),
};

/** Words a deal as a writer on `board` would. Returns `title` and the board's own columns. */
export function composeTitle({ board, offer, amount, card = '' }, random) {
  return BOARD_LAYOUTS[board]({
    amount,
    card,
    mall: random.pickItem(MALL_SPELLINGS[offer.mallName] ?? [offer.mallName]),
    name: random.pickItem(NAME_VARIANTS)(offer.name),
    price: `${card} ${formatWon(amount)}`.trim(),
    shipping: offer.shippingFee
      ? formatWon(offer.shippingFee)
      : random.pickItem(FREE_SHIPPING_SPELLINGS),
  });
}
