import {
  findClientNames,
  findVehicleLifetimes,
  sumByBucketAndClient,
  sumByVehicle,
} from '../models/statistics.js';
import { getDayBounds } from '../rules/calendar.js';
import { FLEET_READ_PRIVILEGES, hasAnyPrivilege } from '../rules/privileges.js';
import { canViewAllReservations } from '../rules/reservationTransitions.js';
import {
  listBuckets,
  measureVehicleHours,
  selectBucketUnit,
  sumFigures,
  sumUsage,
} from '../rules/statistics.js';

/** Null for a caller who reads only some reservations, from which every vehicle would look idle. */
async function getFleetStatistics(context, selection) {
  const { actor, now } = context;
  if (!hasAnyPrivilege(actor, FLEET_READ_PRIVILEGES) || !canViewAllReservations(actor)) return null;

  const [lifetimes, rows] = await Promise.all([
    findVehicleLifetimes(context),
    sumByVehicle(context, selection),
  ]);
  const rowsByVehicleId = Map.groupBy(rows, (row) => row.vehicleId);
  const entries = lifetimes
    .map(({ addedAt, retiredAt, ...vehicle }) => {
      const vehicleRows = rowsByVehicleId.get(vehicle.id) ?? [];
      return {
        vehicle,
        figures: sumFigures(vehicleRows.filter((row) => row.isInPeriod)),
        hours: measureVehicleHours({ addedAt, retiredAt }, vehicleRows, { ...selection, now }),
      };
    })
    .filter(
      ({ figures, hours }) => figures.reservationCount > 0 || hours.fleetHours > 0 || hours.tripHours > 0,
    );

  return {
    ...sumUsage(entries.map(({ hours }) => hours)),
    vehicles: entries.map(({ vehicle, figures, hours }) => ({
      ...vehicle,
      ...figures,
      ...sumUsage([hours]),
    })),
  };
}

async function listClientStatistics(context, rows) {
  if (context.organization.mode !== 'b2b') return null;

  const rowsByClientId = Map.groupBy(rows, (row) => row.clientId);
  const clients = await findClientNames(context, [...rowsByClientId.keys()]);
  if (rowsByClientId.has(null)) clients.push({ id: null, name: null });
  return clients.map((client) => ({ ...client, ...sumFigures(rowsByClientId.get(client.id)) }));
}

export async function getStatistics(context, { clientId, ...period }) {
  const { timeZone } = context.organization;
  const bucketUnit = selectBucketUnit(period);
  const buckets = listBuckets(period, bucketUnit);
  const createSelection = ({ fromDate, toDate }) => ({
    startAt: getDayBounds(fromDate, timeZone).startAt,
    endAt: getDayBounds(toDate, timeZone).endAt,
    clientId,
  });

  // Two statements at once: PostgreSQL runs each on several cores, which it never does for grouping sets.
  const [rows, fleet] = await Promise.all([
    sumByBucketAndClient(context, buckets.map(createSelection)),
    getFleetStatistics(context, createSelection(period)),
  ]);
  const rowsByBucketIndex = Map.groupBy(rows, (row) => row.bucketIndex);

  return {
    totals: sumFigures(rows),
    bucketUnit,
    buckets: buckets.map((bucket, index) => ({ ...bucket, ...sumFigures(rowsByBucketIndex.get(index)) })),
    fleet,
    clients: await listClientStatistics(context, rows),
  };
}
