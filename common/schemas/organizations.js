import { z } from 'zod';
import { LIMITS } from '../api/generated/constants';
import { createIntegerSchema, createRequiredChoiceSchema, createRequiredTextSchema } from './fields';

/** Parses the form's values to the body of POST /orgs. */
export function createOrganizationFormSchema(t) {
  return z.object({
    name: createRequiredTextSchema(t),
    mode: createRequiredChoiceSchema(t),
    timeZone: createRequiredChoiceSchema(t),
  });
}

/** Parses the form's values to the body of PATCH /orgs/:id. */
export function createOrganizationSettingsFormSchema(t) {
  return createOrganizationFormSchema(t).extend({
    averageSpeedKmh: createIntegerSchema(t, { min: 1, max: LIMITS.maxAverageSpeedKmh }),
    positionRetentionDays: createIntegerSchema(t, { min: 1, max: LIMITS.maxPositionRetentionDays }),
  });
}

export function getOrganizationSettingsFormValues(organization) {
  return {
    name: organization.name,
    mode: organization.mode,
    timeZone: organization.timeZone,
    averageSpeedKmh: String(organization.averageSpeedKmh),
    positionRetentionDays: String(organization.positionRetentionDays),
  };
}
