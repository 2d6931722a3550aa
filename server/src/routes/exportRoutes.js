import { defineRoute } from '../http/defineRoute.js';
import { FLEET_READ_PRIVILEGES } from '../rules/privileges.js';
import { exportVehiclesQuerySchema } from '../schemas/exports.js';
import { exportVehicles } from '../services/exports.js';
import { SPREADSHEET_CONTENT_TYPES } from '../spreadsheets/spreadsheetFile.js';

// Each export has the access rule and the filters of its list.
export const exportRoutes = [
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
