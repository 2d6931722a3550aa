import * as fc from 'fast-check';

const repeatText = (text, length) => text.repeat(Math.ceil(length / text.length)).slice(0, length);

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\r\n', '\u202e\ufeff\u00a0', '\u0301', '\uffff', '🚐'],
  ...[
    '%',
    '_',
    '\\',
    "'",
    '"',
    '-',
    '--',
    ',',
    '{}',
    '{"a":',
    '(',
    'a & | ! b:*',
    "' OR 1=1 --",
    '$1',
    '=1+1',
  ],
  ...['%{name}', '<script>', '../..', '__proto__', 'constructor', 'toString', 'null', 'NaN', 'true', 'false'],
  ...[
    'İß',
    'ﷺ',
    '＇＆＼',
    '½℅',
    '０１２',
    'R-',
    'R-0',
    'R-2147483648',
    `R-${'9'.repeat(30)}`,
    '9'.repeat(30),
  ],
  ...['1 1 1 1 1 1 1 1 1 1 1 1', '1e9 rue', '90, 180', '-0.0,1e-400', 'Europe/Paris', '+05:30', 'Factory'],
];

// As JSON text, because JSON.stringify cannot write some of them.
const NUMBER_TEXTS = [
  ...['0', '-0', '1', '-1', '0.5', '1e-50', '5e-324', '1e-999', '90', '-90', '180', '-180', '32768'],
  ...['2147483647', '2147483648', '-2147483649', '9007199254740991', '-9007199254740991', '9007199254740993'],
  ...['9223372036854775808', '1e21', '1e39', '1.7e308', '1e999', '-1e999'],
];

const DATES = [
  ...['2027-02-29', '2027-13-01', '2027-00-00', '0000-01-01', '0001-01-01', '9999-12-31', '+275760-09-13'],
  ...['1899-12-31', '1900-01-01', '1911-03-10', '1969-12-31', '2038-01-19', '2199-12-31', '2200-01-01'],
  ...['2027-01-11', '2027-01-12', '2027-01-13', '2027-03-28', '2027-10-31', '2028-02-29', '2027-1-1'],
];

const TIMES = [
  ...[
    'T00:00:00Z',
    'T07:05:00Z',
    'T23:59:59.999999999Z',
    'T02:30:00+01:00',
    'T00:00:00+23:59',
    'T23:59:59-23:59',
  ],
  ...['T07:00:00.0001Z', 'T24:00:00Z', 'T23:59:60Z', 'T08:00Z', 'T08:00:00', 'T08:00:00+99:99'],
];

const MONTHS = DATES.map((date) => date.slice(0, date.lastIndexOf('-')));
const NIL_ID = '00000000-0000-0000-0000-000000000000';

// These have broken the most servers, so every field of their type gets them whatever the seed.
const FIXED_VALUES_BY_TYPE = {
  string: ['a\0b', 'a\ud800', "\\'%:*&("],
  integer: [2147483648],
  number: [1e-50, 1e39],
  date: ['2027-02-29', '0000-01-01', '2199-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '2199-12-31T23:59:59-23:59'],
  uuid: ['1'],
};

export function listFixedValues(schema) {
  if (schema.anyOf) return schema.anyOf.flatMap(listFixedValues);
  if (schema.enum) return [];
  return FIXED_VALUES_BY_TYPE[schema.format] ?? FIXED_VALUES_BY_TYPE[[schema.type].flat()[0]] ?? [];
}

const textArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...TEXTS), weight: 5 },
  fc.string({ unit: 'binary', maxLength: 12 }),
);
const numberArbitrary = fc.constantFrom(...NUMBER_TEXTS).map(JSON.rawJSON);
const dateArbitrary = fc.constantFrom(...DATES);
const timestampArbitrary = fc.tuple(dateArbitrary, fc.constantFrom(...TIMES)).map((parts) => parts.join(''));

/** What a spreadsheet's cell may hold. */
export const cellTextArbitrary = fc.oneof(textArbitrary, fc.constantFrom(...NUMBER_TEXTS), dateArbitrary);

/** Any value, whatever the field's type. */
export const anyValueArbitrary = fc.oneof(
  textArbitrary,
  numberArbitrary,
  timestampArbitrary,
  fc.constantFrom(undefined, null, true, [], [null], [[]], {}, { toString: null, valueOf: null }),
  fc.constant(
    JSON.parse('{"__proto__":{"isPolluted":true},"constructor":{"prototype":{"isPolluted":true}}}'),
  ),
  fc.constant('a'.repeat(3000)),
);

function buildStringArbitrary({ format, maxLength = 200 }, recordIds) {
  const idArbitrary = fc.constantFrom(NIL_ID, ...recordIds);
  if (format === 'uuid')
    return fc.oneof(
      idArbitrary,
      idArbitrary.map((id) => id.toUpperCase()),
    );
  if (format === 'date') return dateArbitrary;
  if (format === 'date-time') return timestampArbitrary;

  const longTextArbitrary = fc
    .tuple(textArbitrary, fc.constantFrom(maxLength, maxLength + 1))
    .map(([text, length]) => repeatText(text || 'a', length));
  if (format === 'email') return textArbitrary.map((text) => `${text}@example.com`);
  return fc.oneof({ arbitrary: textArbitrary, weight: 3 }, longTextArbitrary, fc.constantFrom(...MONTHS));
}

function buildNumberArbitrary({ minimum = 0, maximum = 1 }) {
  return fc.oneof(numberArbitrary, fc.constantFrom(minimum, maximum, minimum - 1, maximum + 1));
}

function buildArrayArbitrary({ items = {}, maxItems = 50 }, recordIds) {
  const itemArbitrary = buildTypedArbitrary(items, recordIds);
  const repeatedItemArbitrary = fc
    .tuple(itemArbitrary, fc.constantFrom(2, maxItems, maxItems + 1))
    .map(([item, length]) => Array(length).fill(item));
  return fc.oneof(fc.array(itemArbitrary, { maxLength: 3 }), repeatedItemArbitrary);
}

function buildObjectArbitrary({ properties = {} }, recordIds) {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    buildTypedArbitrary(schema, recordIds),
  ]);
  return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
}

const ARBITRARY_BUILDERS = {
  string: buildStringArbitrary,
  number: buildNumberArbitrary,
  integer: buildNumberArbitrary,
  array: buildArrayArbitrary,
  object: buildObjectArbitrary,
  boolean: () => fc.boolean(),
  null: () => fc.constant(null),
};

/** Extreme values of the schema's own type. Many of them pass validation and so reach the handler. */
export function buildTypedArbitrary(schema, recordIds) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return fc.oneof(...variants.map((variant) => buildTypedArbitrary(variant, recordIds)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (!schema.type) return anyValueArbitrary;
  return fc.oneof(...[schema.type].flat().map((type) => ARBITRARY_BUILDERS[type](schema, recordIds)));
}

/** Well-formed cursors with the shapes of sort keys, and extreme values in them. */
export const forgedCursorArbitrary = fc
  .oneof(
    fc.tuple(fc.oneof(numberArbitrary, textArbitrary)),
    fc.tuple(
      fc.oneof(textArbitrary, dateArbitrary, timestampArbitrary),
      fc.oneof(fc.constant(NIL_ID), numberArbitrary),
    ),
    anyValueArbitrary,
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey) ?? '').toString('base64url'));
