function getReservationRoute({ recordId, filters: { needsAttention, ...filters } }) {
  if (recordId) return { name: 'ReservationDetail', params: { reservationId: recordId } };
  return needsAttention ? { name: 'NeedsAttention' } : { name: 'ReservationList', params: filters };
}

function getReportRoute({ recordId }) {
  if (recordId) return { name: 'ReportDetail', params: { reportId: recordId } };
  return { name: 'ReportList', params: { type: 'incident' } };
}

function getVehicleRoute({ recordId }) {
  if (recordId) return { name: 'VehicleDetail', params: { vehicleId: recordId } };
  return { name: 'NeedsAttention', params: { showsVehicles: true } };
}

const ROUTE_GETTERS = { reservation: getReservationRoute, report: getReportRoute, vehicle: getVehicleRoute };

/** The screen's `{ name, params }` for a notification's `target`: its record, or else the list of its records. */
export function getTargetRoute(target) {
  return ROUTE_GETTERS[target.recordType](target);
}
