import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { AddressFileError } from './AddressFileError.js';
import { readCsvRecords } from './csvRecords.js';
import { isGeoJson, readGeoJsonRecords } from './geoJsonRecords.js';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const HEAD_LENGTH = 16_384;

async function isGzipFile(filePath) {
  const signature = await buffer(createReadStream(filePath, { end: GZIP_SIGNATURE.length - 1 }));
  return signature.equals(GZIP_SIGNATURE);
}

async function readHead(stream) {
  let head = '';
  for await (const text of stream.setEncoding('utf8')) {
    head += text;
    if (head.length >= HEAD_LENGTH) break;
  }
  return head;
}

/**
 * Yields the rows of an address file as `{ lineNumber, number, street, locality, postcode, countryCode, lat, lng }`,
 * as the file writes them. The format is recognized from the content.
 *
 * @param {(fraction: number) => void} onProgress Gets the part of the file that has been read.
 */
export async function* readAddressFile(filePath, onProgress) {
  const { size } = await stat(filePath);
  const isGzip = await isGzipFile(filePath);
  // pipeline destroys its last stream with any error, which the reader of that stream then throws.
  const decompressStream = (fileStream) =>
    isGzip ? pipeline(fileStream, createGunzip(), () => {}) : fileStream;

  let lineNumber = 0;
  try {
    const head = await readHead(decompressStream(createReadStream(filePath)));
    const readRecords = isGeoJson(head) ? readGeoJsonRecords : readCsvRecords;
    const fileStream = createReadStream(filePath);
    for await (const record of readRecords(decompressStream(fileStream), head)) {
      lineNumber = record.lineNumber;
      onProgress(fileStream.bytesRead / size);
      yield record;
    }
  } catch (error) {
    if (!error.code?.startsWith('Z_')) throw error;
    throw new AddressFileError(lineNumber + 1, `The gzip data is damaged or incomplete (${error.message})`);
  }
}
