import { defineRoute } from '../http/defineRoute.js';
import { spreadsheetQuerySchema } from '../schemas/exports.js';
import {
  importColumnsSchema,
  importResultSchema,
  importUsersQuerySchema,
  importVehiclesQuerySchema,
  inspectImportQuerySchema,
  userImportResultSchema,
} from '../schemas/imports.js';
import { LIMITS } from '../schemas/limits.js';
import { createImportTemplate, importFile, inspectImportFile } from '../services/imports.js';
import { SPREADSHEET_CONTENT_TYPES } from '../spreadsheets/spreadsheetFile.js';

const FILE_UPLOAD = {
  method: 'post',
  fileBody: { contentType: 'application/octet-stream', maxBytes: LIMITS.maxImportBytes },
  // The service opens its transaction after it has read the file.
  transaction: 'none',
};

const TEMPLATE_DOWNLOAD = {
  method: 'get',
  query: spreadsheetQuerySchema,
  fileResponse: { contentType: SPREADSHEET_CONTENT_TYPES },
};

export const importRoutes = [
  defineRoute({
    ...FILE_UPLOAD,
    operationId: 'importVehicles',
    path: '/imports/vehicles',
    summary: 'Add or update vehicles, by plate, from the valid rows of a CSV or XLSX file',
    anyPrivilege: ['fleet.manage'],
    query: importVehiclesQuerySchema,
    response: importResultSchema,
    handler: (context, { body, query }) => importFile(context, 'vehicles', body, query),
  }),
  defineRoute({
    ...FILE_UPLOAD,
    operationId: 'inspectVehicleFile',
    path: '/imports/vehicles/columns',
    summary: "List a file's columns and the vehicle fields that their headers name",
    anyPrivilege: ['fleet.manage'],
    query: inspectImportQuerySchema,
    response: importColumnsSchema,
    handler: (context, { body, query }) => inspectImportFile('vehicles', body, query),
  }),
  defineRoute({
    ...FILE_UPLOAD,
    operationId: 'importUsers',
    path: '/imports/users',
    summary: 'Add or update users, by e-mail, from the valid rows of a CSV or XLSX file',
    anyPrivilege: ['users.manage'],
    query: importUsersQuerySchema,
    response: userImportResultSchema,
    handler: (context, { body, query }) => importFile(context, 'users', body, query),
  }),
  defineRoute({
    ...FILE_UPLOAD,
    operationId: 'inspectUserFile',
    path: '/imports/users/columns',
    summary: "List a file's columns and the user fields that their headers name",
    anyPrivilege: ['users.manage'],
    query: inspectImportQuerySchema,
    response: importColumnsSchema,
    handler: (context, { body, query }) => inspectImportFile('users', body, query),
  }),
  defineRoute({
    ...TEMPLATE_DOWNLOAD,
    operationId: 'getVehicleTemplate',
    path: '/imports/vehicles/template',
    summary: 'Get an empty file with the headers of a vehicle import',
    anyPrivilege: ['fleet.manage'],
    handler: (context, { query }) => createImportTemplate(context, 'vehicles', query),
  }),
  defineRoute({
    ...TEMPLATE_DOWNLOAD,
    operationId: 'getUserTemplate',
    path: '/imports/users/template',
    summary: 'Get an empty file with the headers of a user import',
    anyPrivilege: ['users.manage'],
    handler: (context, { query }) => createImportTemplate(context, 'users', query),
  }),
];
