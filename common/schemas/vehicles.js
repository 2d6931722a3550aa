import { z } from 'zod';
import { LIMITS } from '../api/generated/constants';
import { selectChangedValues } from '../forms/selectChangedValues';
import { createIntegerSchema, createRequiredChoiceSchema, createRequiredTextSchema } from './fields';

/** Parses the form's values to the body of POST or PATCH /vehicles. */
export function createVehicleFormSchema(t) {
  return z
    .object({
      plate: createRequiredTextSchema(t, LIMITS.maxPlateLength),
      make: createRequiredTextSchema(t),
      model: createRequiredTextSchema(t),
      year: createIntegerSchema(t, { min: LIMITS.minVehicleYear, max: LIMITS.maxVehicleYear }),
      fuel: createRequiredChoiceSchema(t),
      seats: z.number(),
      mileageKm: createIntegerSchema(t, { min: 0, max: LIMITS.maxMileageKm }),
      nextServiceDate: z.string().nullable(),
      insuranceExpiry: z.string().nullable(),
      status: createRequiredChoiceSchema(t),
      parkedAt: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    })
    .transform(({ parkedAt, ...values }) => ({ ...values, lastLat: parkedAt?.lat, lastLng: parkedAt?.lng }));
}

export function getVehicleFormValues(vehicle) {
  return {
    plate: vehicle?.plate ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: String(vehicle?.year ?? ''),
    fuel: vehicle?.fuel ?? null,
    seats: vehicle?.seats ?? 5,
    mileageKm: String(vehicle?.mileageKm ?? ''),
    nextServiceDate: vehicle?.nextServiceDate ?? null,
    insuranceExpiry: vehicle?.insuranceExpiry ?? null,
    status: vehicle?.baseStatus ?? 'available',
    parkedAt: null,
  };
}

/** The parsed `values` that differ from `vehicle`, so that an edit keeps what others changed in the meantime. */
export function getVehicleChanges(vehicle, { lastLat, lastLng, ...values }) {
  const changes = selectChangedValues({ ...vehicle, status: vehicle.baseStatus }, values);
  return lastLat === undefined ? changes : { ...changes, lastLat, lastLng };
}

/** Whether saving `changes` can leave the vehicle unable to take a trip that it is assigned to. */
export function canChangesAffectTrips(changes) {
  return ['status', 'seats', 'nextServiceDate'].some((fieldName) => fieldName in changes);
}
