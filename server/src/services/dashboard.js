import { findAttentionReservations, findNextTrip } from '../models/dashboard.js';
import { countVehiclesByStatus, findDueVehicles } from '../models/vehicles.js';
import { getLocalDate } from '../rules/calendar.js';
import { FLEET_READ_PRIVILEGES, hasAnyPrivilege } from '../rules/privileges.js';
import { buildStatusCounts } from '../rules/statusCounts.js';
import { vehicleStatusSchema } from '../schemas/vehicles.js';
import { presentReservation } from './reservationAccess.js';
import { countReservations } from './reservationLists.js';
import { presentVehicles } from './vehicles.js';

const MAX_ATTENTION_ITEMS = 5;

async function getOwnTrips(context, date) {
  const nextTrip = await findNextTrip(context);
  // A user who is no longer a driver may still have a trip to end.
  if (!nextTrip && !context.actor.isDriver) return null;

  const counts = await countReservations(context, { date, driverId: context.actor.userId });
  return {
    todayCount: counts.total - counts.cancelled,
    remainingTodayCount: counts.open,
    nextTrip: nextTrip && presentReservation(context, nextTrip),
  };
}

async function getFleetSummary(context) {
  if (!hasAnyPrivilege(context.actor, FLEET_READ_PRIVILEGES))
    return { counts: null, dueVehicles: [], dueCount: 0 };

  const countRows = await countVehiclesByStatus(context);
  return {
    counts: buildStatusCounts(countRows, vehicleStatusSchema.options),
    dueVehicles: presentVehicles(context, await findDueVehicles(context, MAX_ATTENTION_ITEMS)),
    dueCount: countRows.reduce((sum, row) => sum + row.dueCount, 0),
  };
}

export async function getDashboard(context) {
  const date = getLocalDate(context.now, context.organization.timeZone);
  const [attention, todayCounts, myTrips, fleet] = await Promise.all([
    findAttentionReservations(context, MAX_ATTENTION_ITEMS),
    countReservations(context, { date }),
    getOwnTrips(context, date),
    getFleetSummary(context),
  ]);
  return {
    date,
    todayCounts,
    myTrips,
    fleetCounts: fleet.counts,
    needsAttention: {
      reservations: attention.items.map((reservation) => presentReservation(context, reservation)),
      reservationCount: attention.totalCount,
      vehicles: fleet.dueVehicles,
      vehicleCount: fleet.dueCount,
    },
  };
}
