import { defineRoute } from '../http/defineRoute.js';
import { ABSENCE_WRITE_PRIVILEGES } from '../rules/absences.js';
import {
  absencePageSchema,
  absenceSchema,
  createAbsenceSchema,
  listAbsencesQuerySchema,
} from '../schemas/absences.js';
import { idParamsSchema } from '../schemas/common.js';
import { createAbsence, listAbsences, removeAbsence } from '../services/absences.js';

export const absenceRoutes = [
  defineRoute({
    operationId: 'listAbsences',
    method: 'get',
    path: '/absences',
    summary: "List drivers' absences by first day",
    access: 'member',
    query: listAbsencesQuerySchema,
    response: absencePageSchema,
    handler: (context, { query }) => listAbsences(context, query),
  }),
  defineRoute({
    operationId: 'createAbsence',
    method: 'post',
    path: '/absences',
    summary: 'Mark a driver as absent',
    anyPrivilege: ABSENCE_WRITE_PRIVILEGES,
    body: createAbsenceSchema,
    status: 201,
    response: absenceSchema,
    transaction: 'schedule',
    handler: (context, { body }) => createAbsence(context, body),
  }),
  defineRoute({
    operationId: 'deleteAbsence',
    method: 'delete',
    path: '/absences/:id',
    summary: 'Delete an absence',
    anyPrivilege: ABSENCE_WRITE_PRIVILEGES,
    params: idParamsSchema,
    transaction: 'schedule',
    handler: (context, { params }) => removeAbsence(context, params.id),
  }),
];
