import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { cellTextArbitrary } from './values.js';

// A mutation is a function from an HTTP message, `{ url, headers, content }`, to a changed copy of it.

const NESTING_DEPTH = 50_000;
const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const DEEP_OBJECT = '{"a":'.repeat(NESTING_DEPTH) + '1' + '}'.repeat(NESTING_DEPTH);
const COMPRESSION_BOMB = gzipSync(Buffer.alloc(20_000_000, ' '));

const HEADERS = [
  ...['gzip', 'br', 'deflate', 'zstd', 'gzip, gzip', '__proto__'].map((value) => ({
    'Content-Encoding': value,
  })),
  ...['', ';', 'text/plain', 'multipart/form-data'].map((value) => ({ 'Content-Type': value })),
  ...['utf-16le', 'utf-7', 'utf-99', 'latin1', '"'].map((name) => ({
    'Content-Type': `application/json; charset=${name}`,
  })),
  ...['', 'Bearer', 'Bearer a b', 'Basic \xff', `Bearer ${'a'.repeat(4000)}`].map((value) => ({
    Authorization: value,
  })),
  ...['', 'unknown', '::ffff:1.2.3', 'fe80::1%a', 'a'.repeat(300)].map((value) => ({
    'X-Forwarded-For': value,
  })),
  { Accept: ';q=', 'Accept-Language': '*;q=x', 'Accept-Encoding': 'identity;q=0' },
  { Range: 'bytes=9-1', 'If-Modified-Since': 'never', 'Last-Event-ID': '\xff', Origin: 'null' },
];

const CONTENTS = [
  ...['', ' ', 'null', '1', '"a"', '[]', '{', '{}{}', '\ufeff{}', 'a=1', DEEP_ARRAY, DEEP_OBJECT],
  '{"__proto__":{"isPolluted":true}}',
  `"${'a'.repeat(1_100_000)}"`,
].map((text) => Buffer.from(text));

const BAD_ESCAPES = ['%', '%zz', '%00', '%ff', '%c0%af', '%ed%a0%80', '%e2%82', '%2f'];

function buildQueryTexts(name) {
  return [
    `${name}=1&${name}=2`,
    `${name}[]=1`,
    `${name}[a][b]=1`,
    name,
    `__proto__[${name}]=1&__proto__=1&constructor=1`,
    `${name}=&`.repeat(300),
    ...BAD_ESCAPES.map((escape) => `${name}=${escape}`),
  ];
}

const addHeaders = (headers) => (message) => ({ ...message, headers: { ...message.headers, ...headers } });
const changeUrl = (change) => (message) => ({ ...message, url: change(message.url) });
const changeContent = (change) => (message) => ({ ...message, content: change(message.content) });
const getOffset = (content, fraction) => Math.floor(content.length * fraction);

const fractionArbitrary = fc.noBias(fc.nat(999)).map((permille) => permille / 1000);

function replaceCell(content, fraction, text) {
  const parts = String(content).split(/([,;\n])/);
  const cellIndex = 2 * Math.floor((fraction * (parts.length + 1)) / 2);
  return Buffer.from(parts.with(cellIndex, `"${text.replaceAll('"', '""')}"`).join(''));
}

/** Replaces what would be a cell of a CSV file, truncates the content, or overwrites one of its bytes. */
export const corruptionArbitrary = fc.oneof(
  fc
    .tuple(fractionArbitrary, cellTextArbitrary)
    .map(([fraction, text]) => changeContent((content) => replaceCell(content, fraction, text))),
  fractionArbitrary.map((fraction) =>
    changeContent((content) => content.subarray(0, getOffset(content, fraction))),
  ),
  fc.tuple(fractionArbitrary, fc.constantFrom(0, 0x22, 0x7f, 0xff)).map(([fraction, byte]) =>
    // The fourth power favours the first bytes, where a file's header is.
    changeContent((content) =>
      content.map((value, index) => (index === getOffset(content, fraction ** 4) ? byte : value)),
    ),
  ),
);

function nestFirstValue(deepValue) {
  return changeContent((content) =>
    Buffer.from(String(content).replace(/:"[^"\\]*"|:[\d.]+/, `:${deepValue}`)),
  );
}

const contentMutationArbitrary = fc.oneof(
  corruptionArbitrary,
  fc.constantFrom(...CONTENTS).map((content) => changeContent(() => content)),
  fc.constantFrom(DEEP_ARRAY, DEEP_OBJECT).map(nestFirstValue),
  fc
    .constantFrom(
      (content) => gzipSync(content).subarray(0, -9),
      () => COMPRESSION_BOMB,
    )
    .map(
      (compress) => (message) => changeContent(compress)(addHeaders({ 'Content-Encoding': 'gzip' })(message)),
    ),
);

/** Damages the URL, the headers or the content below the level of its fields. */
export function buildMessageMutationArbitrary({ parameters = [], requestBody }) {
  const names = parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);
  return fc.oneof(
    fc.constantFrom(...HEADERS).map(addHeaders),
    fc
      .constantFrom(...['other', ...names].flatMap(buildQueryTexts))
      .map((text) => changeUrl((url) => `${url}&${text}`)),
    fc.constantFrom(...BAD_ESCAPES).map((escape) => changeUrl((url) => url.replace('?', `${escape}?`))),
    { arbitrary: contentMutationArbitrary, weight: requestBody ? 3 : 0 },
  );
}
