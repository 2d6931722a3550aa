import { z } from 'zod';
import { SPREADSHEET_FORMATS } from '../spreadsheets/spreadsheetFile.js';
import { listReportsQuerySchema } from './reports.js';
import { listReservationsQuerySchema } from './reservationLists.js';
import { languageSchema } from './users.js';
import { listVehiclesQuerySchema } from './vehicles.js';

export const spreadsheetQuerySchema = z.object({
  format: z.enum(SPREADSHEET_FORMATS).meta({ id: 'SpreadsheetFormat' }).default('csv'),
  language: languageSchema.optional().describe("The caller's language by default"),
});

function createExportQuerySchema(listQuerySchema) {
  return listQuerySchema.omit({ limit: true, cursor: true }).extend(spreadsheetQuerySchema.shape);
}

export const exportReservationsQuerySchema = createExportQuerySchema(listReservationsQuerySchema);
export const exportVehiclesQuerySchema = createExportQuerySchema(listVehiclesQuerySchema);
export const exportReportsQuerySchema = createExportQuerySchema(listReportsQuerySchema);
