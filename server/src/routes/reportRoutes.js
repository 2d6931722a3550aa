import { defineRoute } from '../http/defineRoute.js';
import { REPORT_EDIT_PRIVILEGES } from '../rules/reports.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  approveReportSchema,
  listReportsQuerySchema,
  listReportVersionsQuerySchema,
  reportPageSchema,
  reportPdfQuerySchema,
  reportSchema,
  reportVersionPageSchema,
  saveReportSchema,
} from '../schemas/reports.js';
import { getReportPdfFile } from '../services/reportDocuments.js';
import {
  approveReport,
  getReport,
  listReports,
  listReportVersions,
  saveReport,
} from '../services/reports.js';

// Reading needs no privilege: the scope gives every member the reports that they wrote.
export const reportRoutes = [
  defineRoute({
    operationId: 'listReports',
    method: 'get',
    path: '/reports',
    summary: 'List reports, latest start first',
    access: 'member',
    query: listReportsQuerySchema,
    response: reportPageSchema,
    handler: (context, { query }) => listReports(context, query),
  }),
  defineRoute({
    operationId: 'getReport',
    method: 'get',
    path: '/reports/:id',
    summary: 'Get a report',
    access: 'member',
    params: idParamsSchema,
    response: reportSchema,
    handler: (context, { params }) => getReport(context, params.id),
  }),
  defineRoute({
    operationId: 'saveReport',
    method: 'put',
    path: '/reports/:id',
    summary: 'Create or replace a report. A 409 version_conflict carries currentReport',
    anyPrivilege: REPORT_EDIT_PRIVILEGES,
    params: idParamsSchema,
    body: saveReportSchema,
    response: reportSchema,
    idempotencyKeys: 'permanent',
    handler: (context, { params, body }) => saveReport(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listReportVersions',
    method: 'get',
    path: '/reports/:id/versions',
    summary: "List a report's versions, newest first",
    access: 'member',
    params: idParamsSchema,
    query: listReportVersionsQuerySchema,
    response: reportVersionPageSchema,
    handler: (context, { params, query }) => listReportVersions(context, params.id, query),
  }),
  defineRoute({
    operationId: 'approveReport',
    method: 'post',
    path: '/reports/:id/approve',
    summary: "Approve a report's current version. A 409 version_conflict carries currentReport",
    anyPrivilege: ['reports.review'],
    params: idParamsSchema,
    body: approveReportSchema,
    response: reportSchema,
    handler: (context, { params, body }) => approveReport(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getReportPdf',
    method: 'get',
    path: '/reports/:id/pdf',
    summary: 'Get a report as a PDF document',
    access: 'member',
    params: idParamsSchema,
    query: reportPdfQuerySchema,
    fileResponse: { contentType: 'application/pdf' },
    handler: (context, { params, query }) => getReportPdfFile(context, params.id, query.language),
  }),
];
