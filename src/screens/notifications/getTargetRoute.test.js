import { getTargetRoute } from './getTargetRoute';

describe("a notification's route", () => {
  it.each([
    ['reservation', 'ReservationDetail', { reservationId: 'a' }],
    ['report', 'ReportDetail', { reportId: 'a' }],
    ['vehicle', 'VehicleDetail', { vehicleId: 'a' }],
  ])('for one %s is %s', (recordType, name, params) => {
    expect(getTargetRoute({ recordType, recordId: 'a', filters: {} })).toEqual({ name, params });
  });

  it.each([
    ['reservation', { seriesId: 's' }, 'ReservationList', { seriesId: 's' }],
    ['reservation', { needsAttention: true }, 'NeedsAttention', undefined],
    ['report', {}, 'ReportList', { type: 'incident' }],
    ['vehicle', { hasWarnings: true }, 'NeedsAttention', { showsVehicles: true }],
  ])('for a %s group with %o is %s', (recordType, filters, name, params) => {
    expect(getTargetRoute({ recordType, recordId: null, filters })).toEqual({ name, params });
  });
});
