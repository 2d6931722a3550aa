import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { solveDay } from '../../src/rules/dayPlan/solver.js';
import { invalidDay, mixedDay, mixedDayWithSpareDrivers, uniformDay } from './solverArbitraries.js';
import { findOptimum, isAssignmentValid, measurePlan, planNearestVehicle } from './solverOracle.js';

const TOLERANCE_KM = 1e-4;
const anyDay = fc.oneof(mixedDay, invalidDay);

function assertProperty(dayArbitrary, checkDay) {
  fc.assert(fc.property(dayArbitrary, checkDay), { seed: 20_270_112, numRuns: 300 });
}

function solveToPlan(day) {
  return new Map(
    solveDay(day).assignments.map(({ reservationId, ...assignment }) => [reservationId, assignment]),
  );
}

function expectNoWorse(day, baselinePlan) {
  const baseline = measurePlan(day, baselinePlan);
  const proposal = measurePlan(day, solveToPlan(day));
  expect(proposal.assignedCount).toBeGreaterThanOrEqual(baseline.assignedCount);
  const maxEmptyKm =
    proposal.assignedCount > baseline.assignedCount ? Infinity : baseline.emptyKm + TOLERANCE_KM;
  expect(proposal.emptyKm).toBeLessThan(maxEmptyKm);
}

describe('solveDay', () => {
  it('breaks no rule', () => {
    assertProperty(anyDay, (day) => {
      const plan = solveToPlan(day);

      const plannedTrips = day.trips.filter((trip) => !trip.isFixed && plan.has(trip.id));
      expect(plannedTrips.filter((trip) => !isAssignmentValid(day, plan, trip))).toEqual([]);
    });
  });

  it('keeps fixed trips as they are', () => {
    assertProperty(anyDay, (day) => {
      const plan = solveToPlan(day);

      for (const { id, vehicleId, driverId } of day.trips.filter((trip) => trip.isFixed)) {
        expect(plan.get(id)).toEqual({ vehicleId, driverId });
      }
    });
  });

  it('lists every trip once, as assigned or as unserved', () => {
    assertProperty(anyDay, (day) => {
      const { assignments, unservedTrips } = solveDay(day);

      const listedIds = [...assignments, ...unservedTrips].map(({ reservationId }) => reservationId);
      expect(listedIds.sort()).toEqual(day.trips.map(({ id }) => id).sort());
    });
  });

  it('matches brute force for identical vehicles', () => {
    assertProperty(uniformDay, (day) => {
      const { assignedCount, emptyKm } = findOptimum(day);

      expect(solveDay(day).proposedMetrics).toMatchObject({
        servedCount: assignedCount,
        emptyKm: expect.closeTo(emptyKm, 4),
      });
    });
  });

  it('keeps each driver on one vehicle when there is a driver for each', () => {
    assertProperty(uniformDay, (day) => {
      const { assignments } = solveDay(day);

      const pairs = new Set(assignments.map(({ vehicleId, driverId }) => `${vehicleId} ${driverId}`));
      expect(pairs.size).toBe(new Set(assignments.map(({ driverId }) => driverId)).size);
    });
  });

  it('changes nothing in an optimal plan', () => {
    assertProperty(uniformDay, (day) => {
      const plan = solveToPlan(day);

      const trips = day.trips.map((trip) => ({ ...trip, ...plan.get(trip.id) }));
      expect(solveDay({ ...day, trips }).changes).toEqual([]);
    });
  });

  it('is never worse than a feasible current plan', () => {
    assertProperty(mixedDay, (day) => {
      expectNoWorse(day, new Map(day.trips.filter((trip) => trip.vehicleId).map((trip) => [trip.id, trip])));
    });
  });

  it('is never worse than the nearest vehicle that can arrive in time', () => {
    assertProperty(mixedDayWithSpareDrivers, (day) => expectNoWorse(day, planNearestVehicle(day)));
  });
});
