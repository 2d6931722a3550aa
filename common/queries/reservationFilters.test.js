import { resolveReservationFilters } from './reservationFilters';

describe('resolveReservationFilters', () => {
  it('lists the open trips, earliest first, without a filter', () => {
    expect(resolveReservationFilters({ status: null, q: '' }).query).toMatchObject({
      status: 'open',
      order: 'asc',
    });
  });

  it('searches the trips that are over too, latest first', () => {
    expect(resolveReservationFilters({ status: null, q: 'R-1048' }).query).toMatchObject({
      status: null,
      order: 'desc',
    });
  });

  it("lists all of a month's trips in their order", () => {
    expect(resolveReservationFilters({ status: null, month: '2027-01' }).query).toMatchObject({
      status: null,
      order: 'asc',
    });
  });

  it("lists one day's trips in their order", () => {
    expect(resolveReservationFilters({ status: 'completed', date: '2027-01-12' }).query.order).toBe('asc');
  });
});
