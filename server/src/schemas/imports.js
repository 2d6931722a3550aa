import { z } from 'zod';
import { FIELDS_BY_RESOURCE } from '../imports/resources.js';
import { ROW_ERROR_CODES } from '../rules/importErrors.js';
import { searchTextSchema } from './common.js';
import { LIMITS } from './limits.js';

const columnLetterSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{0,2}$/, 'Expected a column letter, such as B')
  .optional()
  .describe("The letter of the field's column, in place of the header's match. Empty for no column");

const defaultValueSchema = searchTextSchema
  .optional()
  .describe('The value for a new record whose cell is missing or empty, written as in a cell');

export const inspectImportQuerySchema = z.object({
  sheet: z
    .string()
    .max(LIMITS.maxNameLength)
    .optional()
    .describe('By default, the sheet whose header names the most fields'),
});

// Strict, because a mistyped dryRun would otherwise write.
function createImportQuerySchema(fields, otherOptions) {
  return z.strictObject({
    dryRun: z.stringbool().default(false).describe('Reports what the import would do, and writes nothing'),
    ...otherOptions,
    ...inspectImportQuerySchema.shape,
    ...Object.fromEntries(fields.map(({ name }) => [`column.${name}`, columnLetterSchema])),
    ...Object.fromEntries(
      fields
        .filter((field) => field.acceptsDefault)
        .map(({ name }) => [`default.${name}`, defaultValueSchema]),
    ),
  });
}

export const importVehiclesQuerySchema = createImportQuerySchema(FIELDS_BY_RESOURCE.vehicles, {
  dateOrder: z
    .enum(['dayFirst', 'monthFirst'])
    .meta({ id: 'DateOrder' })
    .optional()
    .describe('How to read 03/04/2027'),
});

export const importUsersQuerySchema = createImportQuerySchema(FIELDS_BY_RESOURCE.users, {
  sendInvites: z
    .stringbool()
    .default(false)
    .describe('Mails an invite to each active user in the file who has neither one nor a password'),
});

export const importColumnsSchema = z
  .object({
    sheet: z.string().nullable().describe('Null for CSV'),
    sheets: z.array(z.string()),
    headerRow: z.int(),
    rowCount: z.int(),
    columns: z.array(
      z.object({ letter: z.string(), header: z.string(), samples: z.array(z.string()), emptyCount: z.int() }),
    ),
    fields: z
      .array(
        z.object({
          name: z.string(),
          column: z.string().nullable().describe('The letter of the column whose header names the field'),
          isRequired: z.boolean().describe('For a new record'),
          acceptsDefault: z.boolean(),
        }),
      )
      .describe('The first is the key that identifies a record'),
  })
  .meta({ id: 'ImportColumns' });

const rowErrorSchema = z
  .object({
    row: z.int().describe('As a spreadsheet program numbers it'),
    column: z
      .string()
      .nullable()
      .describe("The header, or the field's name when the file has no such column"),
    field: z.string().nullable(),
    code: z.enum(ROW_ERROR_CODES).meta({ id: 'ImportErrorCode' }),
    value: z.string().nullable(),
    details: z
      .object({ firstRow: z.int(), min: z.int(), max: z.int(), choices: z.array(z.string()) })
      .partial(),
    message: z.string().describe('Technical English. Apps translate `code`'),
  })
  .meta({ id: 'ImportRowError' });

const previewValuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

export const importResultSchema = z
  .object({
    sheet: z.string().nullable(),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    rejectedCount: z.int().describe('Rows with an error, which are left out'),
    errorCount: z.int(),
    errors: z.array(rowErrorSchema).describe(`The first ${LIMITS.maxImportErrors}, by row`),
    preview: z
      .array(
        z.object({
          row: z.int(),
          values: previewValuesSchema,
          previousValues: previewValuesSchema.nullable(),
        }),
      )
      .describe(
        `The first ${LIMITS.maxImportPreviewRows} created and ${LIMITS.maxImportPreviewRows} updated records`,
      ),
    affectedTripCount: z
      .int()
      .nullable()
      .describe('Assigned trips that an updated vehicle or driver cannot take. Null in a dry run'),
  })
  .meta({ id: 'ImportResult' });

export const userImportResultSchema = importResultSchema
  .extend({
    invitedCount: z.int(),
    uninvitedCount: z.int().describe('Users whom sendInvites would invite'),
  })
  .meta({ id: 'UserImportResult' });
