import { z } from 'zod';
import { AUDITED_RECORDS } from '../rules/auditedRecords.js';
import { EVENT_TYPES } from '../rules/eventTypes.js';
import {
  createPageQuerySchema,
  createPageSchema,
  dateSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js';

const recordTypeSchema = z.enum(Object.keys(AUDITED_RECORDS)).meta({ id: 'RecordType' });
const auditedFields = new Set(Object.values(AUDITED_RECORDS).flatMap(({ fields }) => fields));
const auditedFieldSchema = z.enum([...auditedFields]).meta({ id: 'AuditedField' });
const eventTypeSchema = z.enum(EVENT_TYPES).meta({ id: 'EventType' });
const valueSchema = z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]).nullable();

const changeSchema = z
  .object({
    field: auditedFieldSchema,
    previousValue: valueSchema,
    newValue: valueSchema,
  })
  .meta({
    id: 'ActivityChange',
    description: "For a field such as profileId, the values are the record's name, never its id",
  });

const eventSchema = z
  .object({
    id: z.int(),
    type: eventTypeSchema,
    recordType: recordTypeSchema,
    recordId: idSchema,
    recordLabel: z.string().describe("The record's name at the time"),
    actorId: idSchema.nullable().describe('Null for a change that the server made by itself'),
    actorName: z.string().nullable(),
    apiKeyName: z.string().nullable().describe('The API key through which the actor made the change'),
    changes: z.array(changeSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ActivityEvent' });

export const eventPageSchema = createPageSchema(eventSchema).meta({ id: 'ActivityEventPage' });

export const listEventsQuerySchema = createPageQuerySchema([timestampInputSchema, z.int()]).extend({
  actorId: idSchema.optional(),
  recordType: recordTypeSchema.optional(),
  date: dateSchema.optional().describe("A day in the organization's time zone"),
});
