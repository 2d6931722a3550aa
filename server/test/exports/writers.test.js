import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/schemas/limits.js';
import { addFormulaGuard, removeFormulaGuard } from '../../src/spreadsheets/formulaGuard.js';
import { createSpreadsheetFile } from '../../src/spreadsheets/spreadsheetFile.js';
import { readXlsxRows } from './exportFixtures.js';

const COLUMNS = [
  { field: 'title', header: { en: 'Title', fr: 'Intitulé' }, type: 'text', width: 20 },
  { field: 'lng', header: { en: 'Longitude', fr: 'Longitude' }, type: 'decimal', width: 10 },
  { field: 'dueDate', header: { en: 'Due', fr: 'Échéance' }, type: 'date', width: 12 },
  { field: 'startAt', header: { en: 'Start', fr: 'Début' }, type: 'dateTime', width: 18 },
];
const RECORD = {
  title: '=1+1',
  lng: -1.5536,
  dueDate: '2027-03-01',
  startAt: new Date('2027-05-31T22:30:00Z'),
};

async function writeFile(format, records, language = 'en') {
  const title = { en: 'Trips', fr: 'Trajets' };
  const sheet = { format, title, columns: COLUMNS, batches: [records], language, timeZone: 'Europe/Paris' };
  const { content } = await createSpreadsheetFile(sheet);
  return format === 'csv' ? String(await buffer(content)) : content;
}

async function writeCsvRows(records) {
  return parse(await writeFile('csv', records), { bom: true, columns: true });
}

describe('a CSV file', () => {
  it('has commas and decimal points in English', async () => {
    expect(await writeFile('csv', [RECORD])).toBe(
      "\ufeffTitle,Longitude,Due,Start\r\n'=1+1,-1.5536,2027-03-01,2027-06-01 00:30:00\r\n",
    );
  });

  it('has semicolons and decimal commas in French', async () => {
    expect(await writeFile('csv', [RECORD], 'fr')).toBe(
      "\ufeffIntitulé;Longitude;Échéance;Début\r\n'=1+1;-1,5536;2027-03-01;2027-06-01 00:30:00\r\n",
    );
  });

  it('keeps a zero and leaves a missing value empty', async () => {
    expect(await writeCsvRows([{ lng: 0, dueDate: null }])).toEqual([
      { Title: '', Longitude: '0', Due: '', Start: '' },
    ]);
  });

  it('quotes a text in which another delimiter would start a formula', async () => {
    expect(await writeFile('csv', [{ title: 'a;=1+1' }])).toContain('"a;=1+1"');
  });

  it('follows a daylight saving change', async () => {
    const records = ['2027-03-28T00:59:59Z', '2027-03-28T01:00:00Z'].map((time) => ({
      startAt: new Date(time),
    }));

    expect((await writeCsvRows(records)).map((row) => row.Start)).toEqual([
      '2027-03-28 01:59:59',
      '2027-03-28 03:00:00',
    ]);
  });
});

describe('the formula guard', () => {
  it.each(['=1+1', '+33 1', '-2+3', '@SUM(A1)', '\t=1', '＝1'])('prefixes %j', (text) => {
    expect(addFormulaGuard(text)).toBe(`'${text}`);
  });

  it('is undone for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."'=-@a \t"), maxLength: 5 });

    fc.assert(fc.property(texts, (text) => removeFormulaGuard(addFormulaGuard(text)) === text));
  });

  it('leaves the apostrophe of an ordinary text on import', () => {
    expect(removeFormulaGuard("'s-Hertogenbosch")).toBe("'s-Hertogenbosch");
  });
});

describe('an XLSX file', () => {
  it('holds text, numbers and local times in cells of their type', async () => {
    expect(await readXlsxRows(await writeFile('xlsx', [RECORD]))).toEqual([
      {
        Title: '=1+1',
        Longitude: -1.5536,
        Due: new Date('2027-03-01T00:00:00Z'),
        Start: new Date('2027-06-01T00:30:00Z'),
      },
    ]);
  });

  it('has a frozen bold header and no formula', async () => {
    const files = unzipSync(await writeFile('xlsx', [RECORD]));
    const sheetXml = strFromU8(files['xl/worksheets/sheet1.xml']);

    expect(sheetXml).toMatch(/<pane [^>]*state="frozen"/);
    expect(sheetXml).not.toContain('<f>');
    expect(strFromU8(files['xl/styles.xml'])).toContain('<b/>');
  });

  it('holds no character that XML forbids', async () => {
    const content = await writeFile('xlsx', [{ title: 'a\u0001\u000b\ufffe\uffff<&]]>🚐' }]);
    const forbiddenPattern = /[^\P{Cc}\t\n\r]|[\ufffe\uffff]/u;

    expect(strFromU8(unzipSync(content)['xl/sharedStrings.xml'])).not.toMatch(forbiddenPattern);
    expect((await readXlsxRows(content))[0].Title).toMatch(/^a.*<&]]>🚐$/s);
  });

  it('opens with its header alone', async () => {
    expect(await readXlsxRows(await writeFile('xlsx', []))).toEqual([]);
  });

  it.each([
    ['rows', Array(LIMITS.maxXlsxExportRows + 1).fill({})],
    ['bytes', [{ title: 'a'.repeat(LIMITS.maxXlsxExportBytes) }]],
  ])('is refused past the limit of %s, in favour of CSV', async (limitName, records) => {
    await expect(writeFile('xlsx', records)).rejects.toMatchObject({
      code: 'export_too_large',
      message: expect.stringContaining('format=csv'),
    });
  });
});
