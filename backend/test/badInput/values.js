import { range } from 'es-toolkit';
import fc from 'fast-check';

// Too large for a B-tree entry, also when compressed.
const INCOMPRESSIBLE_TEXT = String.fromCodePoint(...range(0xac00, 0xd7a3, 7));

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\n',
    '\u200b',
    '\u3164',
    '\ud800',
    '😀',
    '👨‍👩‍👧',
    'ㅋ',
    '\ufdfa'.repeat(30),
  ],
  ...['%', '_', '\\', "'", '"', '{', '(', '[a-', '*', '?', '$1', '$id', ':id', "'; --", 'null'],
  ...['__proto__', 'constructor', 'https://', 'https://[', 'https://mall.example/%', 'a@b.c'],
  ...[30, 100, 500].map((length) => '가'.repeat(length)),
  INCOMPRESSIBLE_TEXT,
];
const NUMBERS = [
  0,
  -1,
  1.5,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31),
  2 ** 53,
  1e308,
  '1e999',
  'NaN',
  '0x1',
];
const TIMES = [
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z'],
  ...['2027-02-30T00:00:00Z', '+275760-09-13T00:00:00Z', '0000-01-01', '2027-02-30', '24:00'],
];
const IDS = [
  ...['__deals__', '__products__', '__otherProduct__', '__otherComment__', '__blocks__'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];
const STRUCTURES = [undefined, null, true, [], [null], [[]], {}, { toString: 1 }, { length: 1e9 }];

const textArbitrary = fc.oneof(fc.constantFrom(...TEXTS), fc.string({ unit: 'binary' }));

export const anyValueArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...NUMBERS, ...TIMES, ...IDS),
  fc.constantFrom(...STRUCTURES),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A value of the same kind as a valid one is the most likely to pass validation. */
export function createSameKindArbitrary(validValue) {
  if (typeof validValue === 'number') return fc.constantFrom(...NUMBERS);
  if (/^(__|0{8}-)/.test(validValue)) return fc.constantFrom(...IDS);
  if (/^\d+[-:]/.test(validValue)) return fc.constantFrom(...TIMES);
  return fc.oneof(
    textArbitrary,
    textArbitrary.map((text) => `${validValue}${text}`),
  );
}

/** Each replaces a part of a request below the level of its fields. */
export const MALFORMED_PARTS = [
  ...['%', '%00', '%E0%A4%A', '%2F', 'a'.repeat(5000)].map((rawId) => ({ rawId })),
  ...['%', 'q=%', 'q=%ED%A0%80', 'q[a]=1', 'cursor=%00', 'cursor=e30', '__proto__=1'].map(
    (rawQuery) => ({ rawQuery }),
  ),
  ...[
    ...['{', 'null', '[]', '"text"', '{"\\u0000":1}', '{"__proto__":{"note":1}}', '{"a":1e999}'],
    `${'['.repeat(8000)}${']'.repeat(8000)}`,
  ].map((rawBody) => ({ rawBody })),
  ...[
    { Authorization: 'Bearer' },
    { Authorization: 'Bearer a.b.c' },
    { Authorization: 'Bearer eyJhbGciOiJub25lIn0.e30.' },
    { 'Content-Type': 'text/plain' },
    { 'Content-Type': 'application/json; charset=euc-kr' },
    { 'Content-Encoding': 'gzip' },
    { 'Content-Encoding': 'unknown' },
    { 'X-Forwarded-For': 'not an address' },
  ].map((headers) => ({ headers })),
];
