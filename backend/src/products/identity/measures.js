import { groupBy, mapValues, round, uniq } from 'es-toolkit';

/** Each spelling of a unit that is not a pack size, with its dimension and conversion factor. */
const MEASURE_UNITS = {
  tb: ['storage', 1024],
  테라: ['storage', 1024],
  gb: ['storage', 1],
  기가: ['storage', 1],
  g: ['storage', 1],
  만원권: ['faceValue', 10_000],
  천원권: ['faceValue', 1000],
  원권: ['faceValue', 1],
  인치: ['inches', 1],
  mm: ['length', 1],
  cm: ['length', 10],
  m: ['length', 1000],
  mah: ['battery', 1],
  mg: ['dose', 1],
  hz: ['frequency', 1],
  w: ['power', 1],
  평형: ['area', 1],
  평량: ['fabricWeight', 1],
  gsm: ['fabricWeight', 1],
  평: ['area', 1],
  개월분: ['days', 30],
  개월: ['days', 30],
  일분: ['days', 1],
  년형: ['year', 1],
  년산: ['year', 1],
  년근: ['age', 1],
  년: ['year', 1],
  등급: ['grade', 1],
  인용: ['people', 1],
  인: ['people', 1],
  겹: ['plies', 1],
  도어: ['doors', 1],
  도: ['degrees', 1],
  포트: ['ports', 1],
  엽: ['blades', 1],
  단계: ['stage', 1],
  단: ['speeds', 1],
  종: ['kinds', 1],
};

const UNIT = Object.keys(MEASURE_UNITS).join('|');
const MEASURE_PATTERN = new RegExp(
  String.raw`(?<![a-z\d.-])(\d{1,6}(?:\.\d{1,2})?(?:\+\d{1,4})?) ?(${UNIT})(?![a-z]|(?<=[a-z])\d|(?<= .)[가-힣])`,
  'g',
);

/**
 * Takes the measurements out of lower-case `text`. `measures` maps a dimension to its values:
 * "12+256GB 27인치" gives `{ storage: [12, 256], inches: [27] }`.
 */
export function extractMeasures(text) {
  const entries = [...text.matchAll(MEASURE_PATTERN)].flatMap(([, amounts, unit]) => {
    const [dimension, factor] = MEASURE_UNITS[unit];
    const toValue = (amount) => (dimension === 'year' ? amount % 100 : round(amount * factor, 2));
    return amounts.split('+').map((amount) => ({ dimension, value: toValue(Number(amount)) }));
  });
  const measures = mapValues(
    groupBy(entries, ({ dimension }) => dimension),
    (group) => uniq(group.map(({ value }) => value)),
  );
  return { measures, rest: text.replace(MEASURE_PATTERN, ' ') };
}
