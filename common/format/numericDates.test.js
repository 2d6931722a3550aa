import { formatNumericDate, parseNumericDate } from './numericDates';

describe('a numeric date', () => {
  it('is written day first', () => {
    expect(formatNumericDate('2027-01-12')).toBe('12/01/2027');
  });

  it.each(['02/01/2027', ' 2.1.2027 ', '2-1-2027', '02012027', '2027-01-02'])('is read from "%s"', (text) => {
    expect(parseNumericDate(text)).toBe('2027-01-02');
  });

  it.each(['', '02/01/20', '29/02/2027', '01/13/2027', '02/01/0002', 'soon'])('is null for "%s"', (text) => {
    expect(parseNumericDate(text)).toBeNull();
  });
});
