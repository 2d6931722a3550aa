import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './common.js';
import { LIMITS } from './limits.js';

function isTimeZoneName(name) {
  // Intl also accepts offsets such as +01:00, whose sign PostgreSQL reads the other way round.
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const organizationModeSchema = z.enum(['internal', 'b2b']).meta({ id: 'OrganizationMode' });
const timeZoneSchema = nameSchema.refine(isTimeZoneName, 'Expected an IANA time zone such as Europe/Paris');

export const organizationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    mode: organizationModeSchema,
    timeZone: z.string(),
    averageSpeedKmh: z.int(),
    positionRetentionDays: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Organization' });

export const createOrganizationSchema = z
  .object({ name: nameSchema, mode: organizationModeSchema, timeZone: timeZoneSchema })
  .meta({ id: 'CreateOrganization' });

export const updateOrganizationSchema = createOrganizationSchema
  .extend({
    averageSpeedKmh: z.int().min(1).max(LIMITS.maxAverageSpeedKmh),
    positionRetentionDays: z.int().min(1).max(LIMITS.maxPositionRetentionDays),
  })
  .partial()
  .meta({ id: 'UpdateOrganization' });
