import { strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/schemas/limits.js';
import { getRefusal } from '../accounts/fixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { buildVehicleLine, buildWorkbook, listErrors, postFile, VEHICLE_HEADER } from './importFixtures.js';

const LINE = buildVehicleLine('AB-123');
const HEADER_CELLS = VEHICLE_HEADER.split(',');
const CELLS = ['AB-123', 'Citroën', 'Jumpy', 2024, 'Diesel', 9, 12_500];
const VALUES = {
  plate: 'AB-123',
  make: 'Citroën',
  model: 'Jumpy',
  year: 2024,
  fuel: 'diesel',
  seats: 9,
  mileageKm: 12_500,
};

// Every request is a dry run, so the tests share one organization.
let dispatcher;

beforeAll(async () => {
  ({ dispatcher } = await createTestOrganization());
});

function checkFile(file, query) {
  return postFile(dispatcher, 'vehicles', file, { dryRun: true, ...query });
}

/** A workbook with the header and one vehicle, whose sheet's XML passes through `editXml`. */
async function buildEditedWorkbook(editXml) {
  const parts = unzipSync(await buildWorkbook({ Fleet: [HEADER_CELLS, CELLS] }));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  parts[sheetPath] = strToU8(editXml(Buffer.from(parts[sheetPath]).toString()));
  return Buffer.from(zipSync(parts));
}

describe('a CSV file', () => {
  it.each([
    [
      'a byte order mark, semicolons and CRLF',
      2,
      [`\ufeff${VEHICLE_HEADER}\r`, `${LINE}\r`, ''].map((line) => line.replaceAll(',', ';')),
    ],
    [
      'tabs and an empty first column',
      2,
      [VEHICLE_HEADER, LINE].map((line) => `,${line}`.replaceAll(',', '\t')),
    ],
    [
      'a sep= line, which Excel hides',
      2,
      ['sep=;', ...[VEHICLE_HEADER, LINE].map((line) => line.replaceAll(',', ';'))],
    ],
    ['a title and empty rows', 6, ['Fleet; January', '', VEHICLE_HEADER, ',,,,,,', '', LINE, '']],
    ['a title of two lines in one cell', 3, ['"Fleet\nJanuary"', VEHICLE_HEADER, LINE]],
    ['a repeated header', 3, [VEHICLE_HEADER, VEHICLE_HEADER, LINE]],
    [
      'French headers in capitals',
      2,
      ['IMMATRICULATION,MARQUE,MODELE,ANNEE,CARBURANT,PLACES,KILOMÉTRAGE (KM)', LINE],
    ],
    [
      'synonyms and padding',
      2,
      [
        'License #, Brand, Model, Model year, Fuel type, Seats*, Odometer',
        ' AB-123 , "Citroe\u0308n",Jumpy,2024,diesel,9, "12,500"',
      ],
    ],
  ])('is read with %s', async (_, expectedRow, lines) => {
    const { body } = await checkFile(lines);

    expect(body).toMatchObject({ errors: [], preview: [{ row: expectedRow, values: VALUES }] });
  });

  it('has a row refused whose unquoted comma shifts its values', async () => {
    const response = await checkFile([VEHICLE_HEADER, LINE.replace('12500', '12,500')]);

    expect(listErrors(response)).toEqual([[2, null, 'extra_cells']]);
  });

  it('does not have a column of miles taken for kilometres', async () => {
    const response = await checkFile([`${VEHICLE_HEADER} (miles)`, LINE]);

    expect(listErrors(response)).toEqual([[2, 'mileageKm', 'missing_column']]);
  });

  it('is refused with the row of a quote that is never closed', async () => {
    const { body } = await checkFile([VEHICLE_HEADER, LINE, `"${LINE}`, LINE]);

    expect(body).toMatchObject({ code: 'import_unclosed_quote', row: 3 });
  });
});

describe('a workbook', () => {
  it('is read from the sheet that has the header, with its dates', async () => {
    const workbook = await buildWorkbook({
      Notes: [['Read', 'me']],
      Fleet: [['Our fleet'], [], [...HEADER_CELLS, 'Next service'], [...CELLS, new Date('2027-04-03')]],
    });

    expect((await checkFile(workbook)).body).toMatchObject({
      sheet: 'Fleet',
      preview: [{ row: 4, values: { ...VALUES, nextServiceDate: '2027-04-03' } }],
    });
  });

  it('is read from the sheet that the request names', async () => {
    const workbook = await buildWorkbook({ Cars: [HEADER_CELLS], Vans: [HEADER_CELLS, CELLS] });

    expect((await checkFile(workbook, { sheet: 'Vans' })).body.createdCount).toBe(1);
  });

  it("gives a formula's stored result", async () => {
    const workbook = await buildEditedWorkbook((xml) =>
      xml.replace('<v>12500</v>', '<f>2*7000</f><v>14000</v>'),
    );

    expect((await checkFile(workbook)).body.preview[0].values.mileageKm).toBe(14_000);
  });

  it('is refused for one distant cell, which the refusal names', async () => {
    const distantRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const workbook = await buildEditedWorkbook((xml) => xml.replace('</sheetData>', `${distantRow}$&`));

    expect((await checkFile(workbook)).body).toMatchObject({
      code: 'import_cell_too_far',
      cell: 'XFD1048576',
    });
  });

  it('is refused for a distant row without values', async () => {
    const workbook = await buildEditedWorkbook((xml) =>
      xml.replace('</sheetData>', '<row r="2000000000"/>$&'),
    );

    expect(getRefusal(await checkFile(workbook))).toEqual([413, 'import_cell_too_far']);
  });

  it.each([
    ['declares more than the unpacked limit', LIMITS.maxImportUnpackedBytes + 1, [413, 'import_too_large']],
    ['unpacks to more than it declares', 10, [400, 'import_unreadable']],
  ])('is refused when a part %s', async (_, declaredSize, expectedRefusal) => {
    const workbook = await buildEditedWorkbook((xml) => xml);
    const uncompressedSizeOffset = workbook.indexOf('PK\x01\x02') + 24;
    workbook.writeUInt32LE(declaredSize, uncompressedSizeOffset);

    expect(getRefusal(await checkFile(workbook))).toEqual(expectedRefusal);
  });
});

describe('a file that cannot be imported', () => {
  const tooManyLines = [VEHICLE_HEADER, ...Array(LIMITS.maxImportRows + 1).fill(LINE)];

  it.each([
    ['Windows-1252 text', Buffer.from(`${VEHICLE_HEADER}\n${LINE}`, 'latin1'), [400, 'import_not_utf8']],
    ['binary data', Buffer.from([1, 0, 2, 0]), [400, 'import_unreadable']],
    ['an XLS workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), [400, 'import_unreadable']],
    ['another archive', Buffer.from(zipSync({ 'notes.txt': strToU8('text') })), [400, 'import_unreadable']],
    ['no body', undefined, [422, 'import_empty']],
    ['no plate column', ['Make,Model', 'Renault,Clio'], [422, 'import_key_column_missing']],
    ['one row too many', tooManyLines, [413, 'import_too_many_rows']],
    ['too many columns', [`${','.repeat(LIMITS.maxImportColumns)}x`], [413, 'import_cell_too_far']],
    ['one byte too many', Buffer.alloc(LIMITS.maxImportBytes + 1), [413, 'payload_too_large']],
  ])('is refused: %s', async (_, file, expectedRefusal) => {
    expect(getRefusal(await checkFile(file))).toEqual(expectedRefusal);
  });
});

describe("a file's columns", () => {
  it('are listed with samples and the fields that they match', async () => {
    const lines = ['Fleet', 'Tag,,Make,Model', 'A1,,Ford,Ka', 'A2,,Ford,'];

    const { body } = await postFile(dispatcher, 'vehicles/columns', lines);

    expect(body).toMatchObject({
      headerRow: 2,
      rowCount: 2,
      columns: [
        { letter: 'A', header: 'Tag', samples: ['A1', 'A2'], emptyCount: 0 },
        { letter: 'C', header: 'Make', samples: ['Ford'], emptyCount: 0 },
        { letter: 'D', header: 'Model', samples: ['Ka'], emptyCount: 1 },
      ],
    });
    expect(body.fields.slice(0, 2)).toEqual([
      { name: 'plate', column: null, isRequired: true, acceptsDefault: false },
      { name: 'make', column: 'C', isRequired: true, acceptsDefault: true },
    ]);
  });

  it('can be chosen and left out by letter', async () => {
    const query = { 'column.plate': 'H', 'column.fuel': '', 'default.fuel': 'hybrid' };

    const { body } = await checkFile([`${VEHICLE_HEADER},Tag`, `${LINE},ZZ-9`], query);

    expect(body.preview[0].values).toMatchObject({ plate: 'ZZ-9', fuel: 'hybrid' });
  });

  it.each([{ 'column.make': 'Z' }, { 'default.seats': '500' }, { sheet: 'Vans' }])(
    'refuse the option %j',
    async (query) => {
      const { status, body } = await checkFile([VEHICLE_HEADER, LINE], query);

      expect([status, Object.keys(body.fieldErrors)]).toEqual([422, Object.keys(query)]);
    },
  );
});
