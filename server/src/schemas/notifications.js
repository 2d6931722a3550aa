import { z } from 'zod';
import { FIELDS_BY_TRIP_CHANGE, ITEM_TYPES, MIXED_TYPES } from '../rules/notifications/types.js';
import { createPageQuerySchema, createPageSchema, dateSchema, idSchema, timestampSchema } from './common.js';

const itemTypeSchema = z.enum(ITEM_TYPES).meta({ id: 'NotificationItemType' });
const tripChangeSchema = z.enum(Object.keys(FIELDS_BY_TRIP_CHANGE)).meta({ id: 'TripChange' });

const notifiedReservationSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    startAt: timestampSchema,
    endAt: timestampSchema,
    pickupAddress: z.string(),
    destAddress: z.string(),
    plate: z.string().nullable(),
    driverName: z.string().nullable(),
    cancelReason: z.string().nullable(),
  })
  .meta({ id: 'NotifiedReservation' });

const notifiedReportSchema = z
  .object({ id: idSchema, title: z.string(), authorName: z.string() })
  .meta({ id: 'NotifiedReport' });

const notifiedVehicleSchema = z
  .object({ id: idSchema, plate: z.string(), make: z.string(), model: z.string(), dueDate: dateSchema })
  .meta({ id: 'NotifiedVehicle' });

const itemSchema = z
  .object({
    type: itemTypeSchema,
    reservation: notifiedReservationSchema.optional(),
    report: notifiedReportSchema.optional(),
    vehicle: notifiedVehicleSchema.optional(),
    changes: z.array(tripChangeSchema).optional().describe('For trip_changed'),
  })
  .meta({ id: 'NotificationItem', description: 'One record, as it was when the notification was sent' });

const targetSchema = z
  .object({
    recordType: z.enum(['reservation', 'report', 'vehicle']).meta({ id: 'NotificationRecordType' }),
    recordId: idSchema
      .nullable()
      .describe('Null for several records, or one that the caller cannot read now'),
    filters: z
      .object({
        seriesId: idSchema,
        date: dateSchema,
        status: z.string(),
        needsAttention: z.boolean(),
        hasWarnings: z.boolean(),
      })
      .partial()
      .describe("The filters of the record type's list, for when recordId is null"),
  })
  .meta({ id: 'NotificationTarget' });

const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum([...ITEM_TYPES, ...MIXED_TYPES]).meta({ id: 'NotificationType' }),
    counts: z.array(z.object({ type: itemTypeSchema, count: z.int() })).describe('Of all items, by type'),
    items: z.array(itemSchema).describe('The earliest ones, at most maxNotificationItems of x-limits'),
    target: targetSchema,
    actorName: z.string().nullable().describe('Null for a notification that time alone caused'),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema).meta({ id: 'NotificationPage' });

export const listNotificationsQuerySchema = createPageQuerySchema([z.int()]).extend({
  unread: z.stringbool().optional().describe('True lists only the unread ones'),
});

export const unreadCountSchema = z
  .object({ count: z.int().describe('Counted up to maxUnreadCount of x-limits') })
  .meta({ id: 'UnreadCount' });
