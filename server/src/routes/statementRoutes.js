import { defineRoute } from '../http/defineRoute.js';
import { RESERVATION_READ_ALL_PRIVILEGES } from '../rules/reservationTransitions.js';
import { statementFileQuerySchema, statementParamsSchema, statementSchema } from '../schemas/statements.js';
import { getStatement, getStatementFile } from '../services/statements.js';
import { SPREADSHEET_CONTENT_TYPES } from '../spreadsheets/spreadsheetFile.js';

// A caller who reads only some of a client's trips would get totals that look complete and are not.
export const statementRoutes = [
  defineRoute({
    operationId: 'getStatement',
    method: 'get',
    path: '/clients/:id/statements/:month',
    summary: "Get the totals of a client's completed trips in a month",
    anyPrivilege: RESERVATION_READ_ALL_PRIVILEGES,
    params: statementParamsSchema,
    response: statementSchema,
    handler: (context, { params }) => getStatement(context, params.id, params.month),
  }),
  defineRoute({
    operationId: 'getStatementFile',
    method: 'get',
    path: '/clients/:id/statements/:month/file',
    summary: "Get a client's statement for a month as PDF, CSV or XLSX",
    anyPrivilege: RESERVATION_READ_ALL_PRIVILEGES,
    params: statementParamsSchema,
    query: statementFileQuerySchema,
    fileResponse: { contentType: ['application/pdf', ...SPREADSHEET_CONTENT_TYPES] },
    handler: (context, { params, query }) => getStatementFile(context, params.id, params.month, query),
  }),
];
