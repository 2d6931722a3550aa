import { ApiError, InvalidFieldError } from '../errors/ApiError.js';
import { getCellText } from './cellText.js';
import { formatColumnLetter, parseColumnLetter } from './columnLetters.js';
import { matchColumns } from './headers.js';
import { FIELDS_BY_RESOURCE, isRequiredField } from './resources.js';
import { parseDefaults, parseRows, truncateText } from './rowValues.js';
import { readTable } from './table.js';

const SAMPLE_COUNT = 3;

function describeColumn(header, columnIndex, rows) {
  const texts = rows.map(({ cells }) => getCellText(cells[columnIndex])).filter(Boolean);
  return {
    letter: formatColumnLetter(columnIndex),
    header: truncateText(header),
    samples: [...new Set(texts)].slice(0, SAMPLE_COUNT).map(truncateText),
    emptyCount: rows.length - texts.length,
  };
}

function describeField(field, columnIndex) {
  return {
    name: field.name,
    column: columnIndex === undefined ? null : formatColumnLetter(columnIndex),
    isRequired: isRequiredField(field),
    acceptsDefault: Boolean(field.acceptsDefault),
  };
}

async function inspectFile(content, fields, options) {
  const { headers, rows, ...location } = await readTable(content, fields, options.sheet);
  const indexesByField = matchColumns(fields, headers);
  return {
    ...location,
    rowCount: rows.length,
    columns: headers
      .map((header, columnIndex) => describeColumn(header, columnIndex, rows))
      .filter(({ header, samples }) => header || samples.length > 0),
    fields: fields.map((field) => describeField(field, indexesByField[field.name])),
  };
}

/** `lettersByField` overrides the headers. An empty letter leaves the field without a column. */
function selectColumns(fields, headers, lettersByField) {
  const indexesByField = matchColumns(fields, headers);
  return fields.flatMap((field) => {
    const letter = lettersByField[field.name];
    const columnIndex = letter ? parseColumnLetter(letter) : indexesByField[field.name];
    if (columnIndex >= headers.length) {
      throw new InvalidFieldError(`column.${field.name}`, 'not_found', `The file has no column ${letter}`);
    }
    return letter === '' || columnIndex === undefined ? [] : [{ field, columnIndex }];
  });
}

async function parseFile(content, fields, options) {
  const defaults = parseDefaults(fields, options.defaults, options.dateOrder);
  const table = await readTable(content, fields, options.sheet);
  const columns = selectColumns(fields, table.headers, options.columns);
  const keyField = fields[0].name;
  if (columns[0]?.field.name !== keyField) {
    throw new ApiError(
      'import_key_column_missing',
      `No header in row ${table.headerRow} names the field ${keyField}. Rename the column, or pass column.${keyField}`,
    );
  }

  const getHeader = (columnIndex) =>
    truncateText(table.headers[columnIndex]) || formatColumnLetter(columnIndex);
  return {
    sheet: table.sheet,
    keyField,
    requiredFields: fields.filter(isRequiredField).map(({ name }) => name),
    headersByField: Object.fromEntries(
      columns.map(({ field, columnIndex }) => [field.name, getHeader(columnIndex)]),
    ),
    defaults,
    rows: parseRows(table, columns, options.dateOrder),
  };
}

const TASKS = { inspectFile, parseFile };

/** The worker's entry point. It returns a refusal as data, because a thread boundary drops an error's fields. */
export async function runFileTask({ taskName, resource, bytes, options }) {
  try {
    const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    return { result: await TASKS[taskName](content, FIELDS_BY_RESOURCE[resource], options) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}
