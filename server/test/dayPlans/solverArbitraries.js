import * as fc from 'fast-check';
import { assignToFirstValid } from './solverOracle.js';

const DATE = '2027-01-12';
const NEXT_DATE = '2027-01-13';
const MS_PER_MINUTE = 60_000;
// Trips start within 4 hours, and the last of them cross midnight.
const MIDNIGHT_MS = 240 * MS_PER_MINUTE;

function generateInteger(min, max) {
  return fc.noBias(fc.integer({ min, max }));
}

/** `rareValue` in one case of five. */
function generateMostly(usualValue, rareValue) {
  return generateInteger(0, 4).map((draw) => (draw === 0 ? rareValue : usualValue));
}

function generateList(item, idPrefix, minLength, maxLength) {
  return fc
    .array(item, { minLength, maxLength, size: 'max' })
    .map((items) => items.map((values, index) => ({ ...values, id: `${idPrefix}${index}` })));
}

const latitude = generateInteger(0, 100_000).map((step) => 48.8 + step / 1e6);
const longitude = generateInteger(0, 150_000).map((step) => 2.3 + step / 1e6);
const generateMinutes = (min, max) => generateInteger(min, max).map((minutes) => minutes * MS_PER_MINUTE);

const origin = fc.record({ destLat: latitude, destLng: longitude, endAt: generateMinutes(-30, 0) });
const UNKNOWN_ORIGIN = { destLat: null, destLng: null, endAt: 0 };

const nextTrip = fc.record({
  pickupLat: latitude,
  pickupLng: longitude,
  startAt: generateMinutes(240, 320),
  isAfterDay: fc.constant(true),
});

const trip = fc
  .record({
    pickupLat: latitude,
    pickupLng: longitude,
    destLat: latitude,
    destLng: longitude,
    startAt: generateMinutes(0, 239),
    durationMs: generateMinutes(5, 50),
    passengers: generateInteger(1, 8),
  })
  .map(({ durationMs, ...values }) => ({
    ...values,
    endAt: values.startAt + durationMs,
    fromDate: DATE,
    toDate: values.startAt + durationMs > MIDNIGHT_MS ? NEXT_DATE : DATE,
    isFixed: false,
    vehicleId: null,
    driverId: null,
    requiredDriverId: null,
  }));

const FREE_RESOURCE = { blockedUntil: 0, nextTrip: null };
const UNIFORM_VEHICLE = { ...FREE_RESOURCE, seats: 9, baseStatus: 'available', nextServiceDate: null };
const FREE_DRIVER = { ...FREE_RESOURCE, origin: UNKNOWN_ORIGIN, isActiveDriver: true, absences: [] };

const mixedVehicle = fc.record({
  origin,
  blockedUntil: fc.constant(0),
  nextTrip: fc.option(nextTrip, { freq: 2 }),
  seats: fc.constantFrom(5, 7, 9),
  baseStatus: generateMostly('available', 'maintenance'),
  nextServiceDate: fc.constantFrom(null, null, null, null, DATE, NEXT_DATE),
});

const mixedDriver = fc.record({
  origin: fc.option(origin, { nil: UNKNOWN_ORIGIN, freq: 2 }),
  blockedUntil: fc.constant(0),
  nextTrip: fc.option(nextTrip, { freq: 2 }),
  isActiveDriver: generateMostly(true, false),
  absences: fc
    .constantFrom(null, null, null, DATE, NEXT_DATE)
    .map((date) => (date ? [{ fromDate: date, toDate: date }] : [])),
});

function createDay({ trips, vehicles, drivers }) {
  const sortedTrips = trips.toSorted((first, second) => first.startAt - second.startAt);
  return { averageSpeedKmh: 30, trips: sortedTrips, vehicles, drivers };
}

function listFreeDrivers(driverCount) {
  return Array.from({ length: driverCount }, (_, index) => ({ ...FREE_DRIVER, id: `driver${index}` }));
}

/** Identical vehicles with one driver each, and few enough trips for brute force. */
export const uniformDay = fc
  .record({
    trips: generateList(trip, 'trip', 1, 8),
    vehicles: generateList(
      origin.map((values) => ({ ...UNIFORM_VEHICLE, origin: values })),
      'vehicle',
      1,
      3,
    ),
  })
  .map(({ trips, vehicles }) => createDay({ trips, vehicles, drivers: listFreeDrivers(vehicles.length) }));

/** Gives the trips a valid current plan, in which some are fixed and some are their driver's own mission. */
function addCurrentPlan(day, draws) {
  const plan = new Map();
  day.trips.forEach((dayTrip, index) => {
    if (draws[index] > 0) assignToFirstValid(day, plan, dayTrip, day.vehicles);
  });
  const trips = day.trips.map((dayTrip, index) => {
    const assignment = plan.get(dayTrip.id);
    if (!assignment) return dayTrip;
    const requiredDriverId = draws[index] === 1 ? assignment.driverId : null;
    return { ...dayTrip, ...assignment, isFixed: draws[index] === 2, requiredDriverId };
  });
  return { ...day, trips };
}

function generateMixedDay(vehicle, drivers) {
  const maxTripCount = 30;
  return fc
    .record({
      trips: generateList(trip, 'trip', 0, maxTripCount),
      vehicles: generateList(vehicle, 'vehicle', 0, 8),
      drivers,
      draws: fc.array(generateInteger(0, 5), { minLength: maxTripCount, maxLength: maxTripCount }),
    })
    .map(({ draws, ...records }) => addCurrentPlan(createDay(records), draws));
}

export const mixedDay = generateMixedDay(mixedVehicle, generateList(mixedDriver, 'driver', 0, 10));

/** Here the choice of drivers cannot change what the nearest-vehicle rule achieves. */
export const mixedDayWithSpareDrivers = generateMixedDay(mixedVehicle, fc.constant(listFreeDrivers(30))).map(
  (day) => ({ ...day, trips: day.trips.map((dayTrip) => ({ ...dayTrip, requiredDriverId: null })) }),
);

/** Assigned without regard to any rule. */
export const invalidDay = fc.tuple(mixedDay, fc.nat()).map(([day, offset]) => {
  if (day.vehicles.length === 0 || day.drivers.length === 0) return day;
  const assignWithoutChecks = (dayTrip, index) => ({
    ...dayTrip,
    vehicleId: day.vehicles[(index + offset) % day.vehicles.length].id,
    driverId: dayTrip.requiredDriverId ?? day.drivers[index % day.drivers.length].id,
  });
  return { ...day, trips: day.trips.map(assignWithoutChecks) };
});
