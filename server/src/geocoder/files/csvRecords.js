import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { AddressFileError } from './AddressFileError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_BREAKS = ['\r\n', '\n', '\r'];
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_RECORD_LENGTH = 100_000;

const BAN_NUMBER_WITHOUT_HOUSE = '99999';
const BAN_DISTRICT_PATTERN = /\s\d+(er|e|ème) Arrondissement$/i;

function convertBanRow(row) {
  return {
    number: row.numero === BAN_NUMBER_WITHOUT_HOUSE ? '' : `${row.numero} ${row.rep ?? ''}`,
    street: row.nom_voie,
    // "Paris 2e Arrondissement" is written "Paris": the postcode gives the district.
    locality: row.nom_commune.replace(BAN_DISTRICT_PATTERN, ''),
    postcode: row.code_postal,
    countryCode: 'FR',
    lat: row.lat,
    lng: row.lon,
  };
}

function convertOpenAddressesRow({ number, street, city, postcode, lat, lon }) {
  return { number, street, locality: city, postcode, lat, lng: lon };
}

const FORMATS = [
  {
    name: 'OpenAddresses',
    requiredColumns: ['lon', 'lat', 'number', 'street'],
    convertRow: convertOpenAddressesRow,
  },
  {
    name: 'Base Adresse Nationale',
    requiredColumns: ['lon', 'lat', 'numero', 'nom_voie', 'nom_commune'],
    convertRow: convertBanRow,
  },
];

function splitColumnNames(line, delimiter) {
  return line.split(delimiter).map((name) =>
    name
      .replaceAll('"', '')
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, '_'),
  );
}

/** Tries each of the first lines with each delimiter and format, and keeps the one that lacks the fewest columns. */
function findHeader(head) {
  const lines = head.split(/\r\n|\n|\r/, MAX_HEADER_LINE_NUMBER);
  const headers = lines.flatMap((line, lineIndex) =>
    DELIMITERS.flatMap((delimiter) => {
      const columns = splitColumnNames(line, delimiter);
      return FORMATS.map((format) => {
        const missingColumns = format.requiredColumns.filter((column) => !columns.includes(column));
        return { lineNumber: lineIndex + 1, delimiter, columns, format, missingColumns };
      });
    }),
  );
  const [header] = headers.sort(
    (first, second) => first.missingColumns.length - second.missingColumns.length,
  );

  const { format, missingColumns, lineNumber } = header;
  if (missingColumns.length === 0) return header;
  if (missingColumns.length < format.requiredColumns.length) {
    throw new AddressFileError(
      lineNumber,
      `The ${format.name} header lacks the columns: ${missingColumns.join(', ')}`,
    );
  }
  throw new AddressFileError(
    1,
    'Expected UTF-8 text with an OpenAddresses header, a Base Adresse Nationale header or a GeoJSON feature',
  );
}

function convertToRow(fields, { columns }, lineNumber) {
  // A missing or extra field shifts the others, and a shifted coordinate still looks valid.
  const hasExtraValues = fields.slice(columns.length).some(Boolean);
  if (hasExtraValues || fields.length <= columns.findLastIndex(Boolean)) {
    throw new AddressFileError(
      lineNumber,
      `Expected ${columns.length} fields, as in the header, received ${fields.length}`,
    );
  }
  return Object.fromEntries(columns.map((column, index) => [column, fields[index]]));
}

/** Yields the rows of an OpenAddresses or Base Adresse Nationale file. `head` is the start of its text. */
export async function* readCsvRecords(stream, head) {
  const header = findHeader(head);
  let lastLineNumber = header.lineNumber;
  const parser = parse({
    bom: true,
    delimiter: header.delimiter,
    record_delimiter: LINE_BREAKS,
    from_line: header.lineNumber + 1,
    max_record_size: MAX_RECORD_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    on_record(fields, { lines }) {
      const lineNumber = lastLineNumber + 1;
      lastLineNumber = lines;
      if (!fields.some(Boolean)) return null;
      return { lineNumber, ...header.format.convertRow(convertToRow(fields, header, lineNumber)) };
    },
  });

  try {
    yield* pipeline(stream, parser, () => {});
  } catch (error) {
    throw error instanceof CsvError ? new AddressFileError(lastLineNumber + 1, error.message) : error;
  }
}
