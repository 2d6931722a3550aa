import { z } from 'zod';
import { UNASSIGNED_CAUSES } from '../rules/assignment.js';
import { RESERVATION_ACTIONS, RESERVATION_STATUSES } from '../rules/reservationTransitions.js';
import {
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js';
import { LIMITS } from './limits.js';
import { tripProgressSchema } from './tripProgress.js';

export const reservationStatusSchema = z.enum(RESERVATION_STATUSES).meta({ id: 'ReservationStatus' });
const purposeSchema = z.enum(['pickup', 'mission']).meta({ id: 'Purpose' });
const assignModeSchema = z.enum(['auto', 'manual']).meta({ id: 'AssignMode' });
const actionSchema = z.enum(RESERVATION_ACTIONS).meta({ id: 'ReservationAction' });
export const unassignedCauseSchema = z.enum(UNASSIGNED_CAUSES).meta({ id: 'UnassignedCause' });

export const alertSchema = z
  .enum(['overdue', 'not_started', 'assignment_due', 'vehicle_unavailable', 'driver_unavailable'])
  .meta({ id: 'ReservationAlert' });

const contactSchema = z
  .object({ id: idSchema, displayName: z.string(), phone: z.string().nullable() })
  .meta({ id: 'ReservationContact' });

const assignedVehicleSchema = z
  .object({
    id: idSchema,
    plate: z.string(),
    make: z.string(),
    model: z.string(),
    seats: z.int(),
    mileageKm: z.int(),
  })
  .meta({ id: 'ReservationVehicle' });

export const recurrenceSchema = z
  .object({
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).describe('Monday is 1 and Sunday is 7'),
    endDate: dateSchema.describe('The last date on which an occurrence may start'),
  })
  .meta({ id: 'Recurrence' });

export const reservationSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    number: z.int().describe('Unique in the organization; shown as R-1048'),
    clientId: idSchema.nullable(),
    clientName: z.string().nullable(),
    requesterId: idSchema,
    requester: contactSchema,
    purpose: purposeSchema,
    pickupAddress: z.string(),
    pickupLat: z.number(),
    pickupLng: z.number(),
    destAddress: z.string(),
    destLat: z.number(),
    destLng: z.number(),
    startAt: timestampSchema,
    endAt: timestampSchema,
    passengers: z.int(),
    notes: z.string(),
    assignMode: assignModeSchema,
    seriesId: idSchema.nullable(),
    series: recurrenceSchema.nullable(),
    vehicleId: idSchema.nullable(),
    vehicle: assignedVehicleSchema.nullable(),
    driverId: idSchema.nullable(),
    driver: contactSchema.nullable(),
    status: reservationStatusSchema,
    cancelReason: z.string().nullable(),
    unassignedCause: unassignedCauseSchema.nullable().describe('Why automatic assignment found nothing'),
    earliestStartAt: timestampSchema,
    startedAt: timestampSchema.nullable(),
    completedAt: timestampSchema.nullable(),
    positionShared: z.boolean().nullable().describe('Null until the trip starts'),
    pickupReachedAt: timestampSchema.nullable(),
    distanceKm: z.number().nullable(),
    progress: tripProgressSchema.nullable(),
    allowedActions: z.array(actionSchema).describe('For the caller, whatever the time'),
    alerts: z.array(alertSchema).describe('Most urgent first'),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    version: z.int(),
  })
  .meta({ id: 'Reservation' });

const reservationFieldsSchema = z.object({
  purpose: purposeSchema,
  clientId: idSchema.nullish().describe("Replaced by the requester's client when they have one"),
  requesterId: idSchema.nullish().describe('The caller by default. Another user needs reservations.assign'),
  pickupAddress: nameSchema,
  pickupLat: latitudeSchema,
  pickupLng: longitudeSchema,
  destAddress: nameSchema,
  destLat: latitudeSchema,
  destLng: longitudeSchema,
  startAt: timestampInputSchema,
  endAt: timestampInputSchema,
  passengers: z
    .int()
    .min(1)
    .max(LIMITS.maxSeats - 1),
  notes: createTextSchema(LIMITS.maxNotesLength).optional(),
  assignMode: assignModeSchema,
});

export const createReservationSchema = reservationFieldsSchema.meta({ id: 'CreateReservation' });

export const reservationVersionSchema = z
  .object({
    version: z.int().describe('The version that the caller knows. A 409 carries currentReservation'),
  })
  .meta({ id: 'ReservationVersion' });

export const updateReservationSchema = reservationFieldsSchema
  .partial()
  .extend(reservationVersionSchema.shape)
  .meta({ id: 'UpdateReservation' });

export const cancelReservationSchema = reservationVersionSchema
  .extend({ reason: createTextSchema(LIMITS.maxNotesLength).min(1) })
  .meta({ id: 'CancelReservation' });

const timelineEntrySchema = z
  .object({
    id: z.int(),
    type: z.string().describe('The event type, such as reservation.assigned'),
    occurredAt: timestampSchema.describe("For a start or an end, the time of the driver's tap"),
    actorName: z.string().nullable().describe('Null for automatic assignment'),
    apiKeyName: z.string().nullable().describe('The API key through which the actor made the change'),
    changedFields: z.array(z.string()),
    vehiclePlate: z.string().nullable().describe('The vehicle that the event assigned'),
    driverName: z.string().nullable().describe('The driver that the event assigned'),
    cancelReason: z.string().nullable(),
  })
  .meta({ id: 'TimelineEntry' });

export const timelinePageSchema = createPageSchema(timelineEntrySchema).meta({ id: 'TimelinePage' });
export const timelineQuerySchema = createPageQuerySchema([z.int()]);
