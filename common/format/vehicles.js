import { VEHICLE_STATUS_VALUES } from '../api/generated/constants';
import { describeWarning } from './assignment';

const WARNING_KINDS = {
  insurance_expired: { fieldName: 'insuranceExpiry', tone: 'danger' },
  service_overdue: { fieldName: 'nextServiceDate', tone: 'danger' },
  insurance_due: { fieldName: 'insuranceExpiry', tone: 'warning' },
  service_due: { fieldName: 'nextServiceDate', tone: 'warning' },
};

/** The vehicle's due dates as `{ code, fieldName, tone, title }`, most serious first. `locale` comes from useLocale. */
export function describeVehicleWarnings(locale, vehicle) {
  return vehicle.warnings.map((code) => ({
    code,
    ...WARNING_KINDS[code],
    title: describeWarning(locale, vehicle, code),
  }));
}

/** `{ status, count, percentage }` for each status, from the dashboard's `fleetCounts` of at least one vehicle. */
export function listFleetShares(fleetCounts) {
  return VEHICLE_STATUS_VALUES.map((status) => ({
    status,
    count: fleetCounts[status],
    percentage: Math.round((100 * fleetCounts[status]) / fleetCounts.total),
  }));
}
