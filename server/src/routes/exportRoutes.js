import { defineRoute } from '../http/defineRoute.js';
import { FLEET_READ_PRIVILEGES } from '../rules/privileges.js';
import {
  exportReportsQuerySchema,
  exportReservationsQuerySchema,
  exportVehiclesQuerySchema,
} from '../schemas/exports.js';
import { exportReports, exportReservations, exportVehicles } from '../services/exports.js';
import { SPREADSHEET_CONTENT_TYPES } from '../spreadsheets/spreadsheetFile.js';

// Each export has the access rule and the filters of its list.
export const exportRoutes = [
  defineRoute({
    operationId: 'exportReservations',
    method: 'get',
    path: '/exports/reservations',
    summary: 'Export the reservation list as CSV or XLSX',
    access: 'member',
    query: exportReservationsQuerySchema,
    fileResponse: { contentType: SPREADSHEET_CONTENT_TYPES },
    handler: (context, { query }) => exportReservations(context, query),
  }),
  defineRoute({
    operationId: 'exportReports',
    method: 'get',
    path: '/exports/reports',
    summary: 'Export the report list as CSV or XLSX',
    access: 'member',
    query: exportReportsQuerySchema,
    fileResponse: { contentType: SPREADSHEET_CONTENT_TYPES },
    handler: (context, { query }) => exportReports(context, query),
  }),
  defineRoute({
    operationId: 'exportVehicles',
    method: 'get',
    path: '/exports/vehicles',
    summary: 'Export the vehicle list as CSV or XLSX',
    anyPrivilege: FLEET_READ_PRIVILEGES,
    query: exportVehiclesQuerySchema,
    fileResponse: { contentType: SPREADSHEET_CONTENT_TYPES },
    handler: (context, { query }) => exportVehicles(context, query),
  }),
];
