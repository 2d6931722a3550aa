import { describe, expect, it } from 'vitest';
import { formatColumnLetter, parseColumnLetter } from '../../src/imports/columnLetters.js';
import { parseRows } from '../../src/imports/rowValues.js';
import { VEHICLE_FIELDS } from '../../src/imports/vehicleFields.js';

/** Each cell's value, or its error code. */
function parseColumn(fieldName, cells, dateOrder) {
  const table = { headers: [fieldName], rows: cells.map((cell) => ({ number: 2, cells: [cell] })) };
  const field = VEHICLE_FIELDS.find(({ name }) => name === fieldName);
  return parseRows(table, [{ field, columnIndex: 0 }], dateOrder).map(
    ({ values, errors }) => errors[0]?.code ?? values[fieldName],
  );
}

describe('a mileage', () => {
  it.each([
    ...[
      '12500',
      '12 500',
      '12\u00a0500',
      '12\u202f500 km',
      '12,500',
      '12.500 km',
      "12'500",
      '12500KM',
      '１２５００',
    ],
    ...['12,500.00', '12.500,00', '12 500,4', '12500.0', '1.25E+04', '="12500"', 12_500, 12_499.6],
  ])('reads %j as 12500', (cell) => {
    expect(parseColumn('mileageKm', [cell])).toEqual([12_500]);
  });

  it.each(['12,500 mi', '12,50,0', '12.5', 12.345, 'many', '12k'])('refuses %j', (cell) => {
    expect(parseColumn('mileageKm', [cell])).toEqual(['invalid_number']);
  });

  it("has the form's range", () => {
    expect(parseColumn('mileageKm', ['-1', '5 000 001'])).toEqual(['out_of_range', 'out_of_range']);
  });
});

describe('a date', () => {
  it.each([
    ...['2027-03-25', '2027/3/25', '20270325', '2027-03-25T00:00:00.000Z', '2027-03-25 14:30', '25/03/2027'],
    ...['25.03.27', '3/25/2027', '3/25/27 12:00 AM', '25-Mar-27', '25 mars 2027', 'jeudi 25 mars 2027'],
    ...['March 25th, 2027', 'Mar 25, 2027', 'Thu, 25 Mar 2027', '46471', 46_471, new Date('2027-03-25')],
  ])('reads %j as 25 March 2027', (cell) => {
    expect(parseColumn('nextServiceDate', [cell])).toEqual(['2027-03-25']);
  });

  it.each(['31/02/2027', '2027-13-01', '13/13/2027', '1 jui 2027', 'March 2027', '2027', 'soon'])(
    'refuses %j',
    (cell) => {
      expect(parseColumn('nextServiceDate', [cell])).toEqual(['invalid_date']);
    },
  );

  it.each(['', '-', 'N/A'])('is empty for %j', (cell) => {
    expect(parseColumn('nextServiceDate', [cell])).toEqual([undefined]);
  });

  it('is ambiguous when nothing in its column settles the order', () => {
    expect(parseColumn('nextServiceDate', ['03/04/2027', '05/05/2027'])).toEqual([
      'ambiguous_date',
      '2027-05-05',
    ]);
  });

  it.each([
    ['25/04/2027', '2027-04-03'],
    ['04/25/2027', '2027-03-04'],
  ])('takes the order that %s proves', (otherCell, expectedDate) => {
    expect(parseColumn('nextServiceDate', ['03/04/2027', otherCell])[0]).toBe(expectedDate);
  });

  it('is ambiguous when its column proves both orders', () => {
    expect(parseColumn('nextServiceDate', ['03/04/2027', '25/04/2027', '04/25/2027'])[0]).toBe(
      'ambiguous_date',
    );
  });

  it('follows a stated order, and is refused when it contradicts it', () => {
    const values = parseColumn('nextServiceDate', ['03/04/2027', '25/04/2027'], 'monthFirst');

    expect(values).toEqual(['2027-03-04', 'invalid_date']);
  });
});

describe('a choice', () => {
  it('is read in both languages, whatever its case and accents', () => {
    const values = parseColumn('fuel', ['ELECTRIQUE', 'gazole', 'Petrol', 'coal']);

    expect(values).toEqual(['electric', 'diesel', 'petrol', 'unknown_choice']);
  });
});

describe('a column letter', () => {
  it.each([
    [0, 'A'],
    [25, 'Z'],
    [26, 'AA'],
    [16_383, 'XFD'],
  ])('converts between %i and %s', (columnIndex, letter) => {
    expect([formatColumnLetter(columnIndex), parseColumnLetter(letter)]).toEqual([letter, columnIndex]);
  });
});
