import { z } from 'zod';
import { LIMITS } from './limits.js';

const SUPPORTED_YEAR_PATTERN = /^(19|20|21)\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'Expected a year from 1900 to 2199';
const MAX_CURSOR_LENGTH = 2000;

/** A string that PostgreSQL can store: it rejects NUL in text and unpaired surrogates in JSON. */
const storableStringSchema = z
  .string()
  .refine((text) => !text.includes('\0') && text.isWellFormed(), 'Expected well-formed Unicode without NUL');

export function createTextSchema(maxLength) {
  return storableStringSchema.trim().max(maxLength);
}

export const nameSchema = createTextSchema(LIMITS.maxNameLength).min(1);
export const searchTextSchema = createTextSchema(LIMITS.maxNameLength);

// PostgreSQL returns UUIDs in lower case, and services compare them as strings.
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A refinement that requires both coordinates or neither. */
export function createCoordinatePairCheck(latitudeField, longitudeField) {
  return function checkCoordinatePair(values, refinement) {
    const hasLatitude = typeof values[latitudeField] === 'number';
    if (hasLatitude === (typeof values[longitudeField] === 'number')) return;
    refinement.addIssue({
      code: 'custom',
      path: [hasLatitude ? longitudeField : latitudeField],
      params: { code: 'required' },
      message: `Expected both ${latitudeField} and ${longitudeField}`,
    });
  };
}

/** A calendar date, YYYY-MM-DD. It stays a string. */
export const dateSchema = z.iso
  .date()
  .refine((text) => SUPPORTED_YEAR_PATTERN.test(text), UNSUPPORTED_YEAR_MESSAGE);

/** A calendar month, YYYY-MM. */
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM')
  .refine((text) => SUPPORTED_YEAR_PATTERN.test(text), UNSUPPORTED_YEAR_MESSAGE);

/** An instant in a response. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** An instant in a request, parsed to a Date. */
export const timestampInputSchema = timestampSchema
  .refine((text) => SUPPORTED_YEAR_PATTERN.test(text), UNSUPPORTED_YEAR_MESSAGE)
  .transform((text) => new Date(text));

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': nameSchema.optional().describe('A repeat with the same key returns the first response'),
});

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** `limit` and `cursor` of a list. `cursor` is parsed to the sort key, whose parts `sortKeySchemas` describe. */
export function createPageQuerySchema(sortKeySchemas) {
  const sortKeySchema = z.tuple(sortKeySchemas);
  return z.object({
    limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
    cursor: z
      .string()
      .max(MAX_CURSOR_LENGTH)
      .transform((cursor, refinement) => {
        const sortKey = sortKeySchema.safeParse(decodeCursor(cursor));
        if (sortKey.success) return sortKey.data;
        refinement.addIssue({ code: 'custom', input: cursor, message: 'Expected the nextCursor of a page' });
        return z.NEVER;
      })
      .optional(),
  });
}

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
