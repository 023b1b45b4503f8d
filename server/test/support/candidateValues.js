import fc from 'fast-check';
import {UNKNOWN_ID} from './fieldRules.js';

const GENERATED_VALUE_COUNT = 4;

const TEXTS = [
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    `'"\\%_;--{}$1<b>`,
    'constructor',
    '12,5',
    'true',
  ],
  ...[
    '1950-01-01',
    '2100-12-31',
    '0000-01-01',
    '2026-02-30',
    '1950-01',
    '2100-12',
    '2026-13',
  ],
  ...[
    '00:00',
    '23:59',
    '24:00',
    '1950-01-01T00:00:00+23:59',
    '2100-12-31T23:59:59.999999999-23:59',
  ],
  ...[UNKNOWN_ID, `/uploads/${UNKNOWN_ID}`],
];
const NUMBERS = [
  0,
  -1,
  0.01,
  0.001,
  1e-7,
  5e-324,
  1950,
  2100,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
];
const STRUCTURES = [
  ...[undefined, null, true, false, {}, {toString: 1}, {length: 1}],
  ...[
    [],
    [null],
    [[]],
    [7, 7],
    ['a', 'b'],
    [UNKNOWN_ID],
    [`/uploads/${UNKNOWN_ID}`],
  ],
  [{id: UNKNOWN_ID, version: 2 ** 53 - 1}],
];

/** Well-formed and damaged sort keys of each kind of list. */
const FORGED_CURSORS = [
  ['2100-12'],
  ['2026-13'],
  ['name', UNKNOWN_ID],
  ['\ud800', UNKNOWN_ID],
  ['a\0b', UNKNOWN_ID],
  ['name', 'not an id'],
  ['1950-01-01T00:00:00+23:59', UNKNOWN_ID],
  ['2100-12-31T23:59:59Z', UNKNOWN_ID, null],
  ['2100-12-31T23:59:59Z', UNKNOWN_ID, '2026-02-30'],
  [2 ** 53 - 1, '2026-01-01', 'from', 'to'],
  [1e308, '2026-01-01', 'from', 'to'],
  {length: 2},
].map(keys => Buffer.from(JSON.stringify(keys)).toString('base64url'));

/** Returns fixed, boundary and generated values for a field with a `rule` of fieldRules.js. */
export function listBodyValues(rule, seed) {
  return [
    ...TEXTS,
    ...NUMBERS,
    ...STRUCTURES,
    ...rule.boundaries,
    ...fc.sample(
      fc.oneof(
        fc.string({unit: 'binary'}),
        fc.double({noNaN: true, noDefaultInfinity: true}),
        fc.array(fc.integer()),
      ),
      {seed, numRuns: GENERATED_VALUE_COUNT},
    ),
  ];
}

/** Like `listBodyValues`, as the server receives them in a URL. */
export function listUrlValues(rule, seed) {
  return [
    ...listBodyValues(rule, seed)
      .filter(
        value => value !== '' && ['string', 'number'].includes(typeof value),
      )
      .map(value => String(value).toWellFormed()),
    ...FORGED_CURSORS,
    ['repeated', 'parameter'],
  ];
}
