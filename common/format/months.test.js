import { createFormatters } from './formatters';
import { formatMonth, getLocalMonth, listMonths } from './months';

describe('months', () => {
  it("start at midnight in the organization's time zone", () => {
    expect(getLocalMonth('2026-12-31T23:30:00Z', 'Europe/Paris')).toBe('2027-01');
  });

  it("are listed latest first, across a year's end", () => {
    expect(listMonths('2026-11', '2027-01')).toEqual(['2027-01', '2026-12', '2026-11']);
  });

  it('are named with a capital', () => {
    const locale = createFormatters({ language: 'fr', timeZone: 'America/Montevideo' });

    expect(formatMonth(locale, '2027-02')).toBe('Février 2027');
  });
});
