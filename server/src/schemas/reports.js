import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  searchTextSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js';
import { LIMITS } from './limits.js';
import { photoSchema } from './photos.js';
import { languageSchema } from './users.js';
import { mileageSchema } from './vehicles.js';

const reportTypeSchema = z.enum(['intervention', 'incident', 'note']).meta({ id: 'ReportType' });
const syncStateSchema = z.enum(['local', 'pending', 'synced', 'conflict']).meta({ id: 'SyncState' });
const reportActionSchema = z.enum(['edit', 'approve']).meta({ id: 'ReportAction' });
const versionNumberSchema = z.int32().min(0);

const reportVersionSchema = z
  .object({
    version: z.int(),
    editorId: idSchema.describe('Who saved this version'),
    editorName: z.string(),
    updatedAt: timestampSchema.describe('When the server received this version'),
    reservationId: idSchema.nullable(),
    reservation: z
      .object({ id: idSchema, number: z.int(), plate: z.string().nullable() })
      .meta({ id: 'ReportReservation' })
      .nullable(),
    title: z.string(),
    type: reportTypeSchema,
    body: z.string(),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    mileageStartKm: z.int().nullable(),
    mileageEndKm: z.int().nullable(),
    photoIds: z.array(idSchema),
    photos: z.array(photoSchema).describe('In the order of photoIds'),
    signatureName: z.string().nullable(),
  })
  .meta({ id: 'ReportVersion' });

const approvalSchema = z
  .object({
    approverId: idSchema,
    approverName: z.string(),
    approvedAt: timestampSchema,
    version: z.int().describe('The version that was approved'),
  })
  .meta({ id: 'ReportApproval' });

export const reportSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    authorId: idSchema,
    authorName: z.string(),
    ...reportVersionSchema.shape,
    createdAt: timestampSchema,
    syncState: syncStateSchema.describe('From the server: pending while a photo is missing, else synced'),
    approval: approvalSchema.nullable(),
    allowedActions: z.array(reportActionSchema),
  })
  .meta({ id: 'Report' });

export const reportPageSchema = createPageSchema(reportSchema).meta({ id: 'ReportPage' });
export const reportVersionPageSchema = createPageSchema(reportVersionSchema).meta({
  id: 'ReportVersionPage',
});

export const listReportsQuerySchema = createPageQuerySchema([timestampInputSchema, idSchema]).extend({
  q: searchTextSchema.optional().describe("Title, body, signature, author's name or reservation number"),
  type: reportTypeSchema.optional(),
  authorId: idSchema.optional(),
  reservationId: idSchema.optional(),
  date: dateSchema.optional().describe("The day of startedAt in the organization's time zone"),
  approved: z.stringbool().optional(),
});

export const listReportVersionsQuerySchema = createPageQuerySchema([versionNumberSchema]);

export const reportPdfQuerySchema = z.object({
  language: languageSchema.optional().describe("The caller's language by default"),
});

function checkRanges({ startedAt, endedAt, mileageStartKm, mileageEndKm }, refinement) {
  if (endedAt !== null && endedAt < startedAt) {
    refinement.addIssue({
      code: 'custom',
      path: ['endedAt'],
      params: { code: 'ended_before_start' },
      message: 'Expected a time at or after startedAt',
    });
  }
  if (mileageStartKm !== null && mileageEndKm !== null && mileageEndKm < mileageStartKm) {
    refinement.addIssue({
      code: 'custom',
      path: ['mileageEndKm'],
      params: { code: 'mileage_below_start' },
      message: `Expected at least mileageStartKm (${mileageStartKm}), received ${mileageEndKm}`,
    });
  }
}

export const saveReportSchema = z
  .object({
    version: versionNumberSchema.describe('The version that this edit is based on; 0 for a new report'),
    reservationId: idSchema.nullable().default(null),
    title: nameSchema,
    type: reportTypeSchema,
    body: createTextSchema(LIMITS.maxReportBodyLength).default(''),
    startedAt: timestampInputSchema,
    endedAt: timestampInputSchema.nullable().default(null),
    mileageStartKm: mileageSchema.nullable().default(null),
    mileageEndKm: mileageSchema.nullable().default(null),
    photoIds: z
      .array(idSchema)
      .max(LIMITS.maxPhotosPerReport)
      .refine((photoIds) => new Set(photoIds).size === photoIds.length, 'Expected distinct ids')
      .default([]),
    signatureName: createTextSchema(LIMITS.maxNameLength)
      .transform((name) => name || null)
      .nullable()
      .default(null),
  })
  .superRefine(checkRanges)
  .meta({ id: 'SaveReport' });

export const approveReportSchema = z
  .object({ version: versionNumberSchema.describe('The version that the reviewer has read') })
  .meta({ id: 'ApproveReport' });
