import { defineRoute } from '../http/defineRoute.js';
import { REPORT_EDIT_PRIVILEGES } from '../rules/reports.js';
import { LIMITS } from '../schemas/limits.js';
import { photoParamsSchema, photoQuerySchema, photoSchema } from '../schemas/photos.js';
import { getPhotoFile, uploadPhoto } from '../services/photos.js';

export const photoRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    method: 'put',
    path: '/reports/:id/photos/:photoId',
    summary: 'Upload a JPEG, PNG or WebP photo that a version of the report lists',
    anyPrivilege: REPORT_EDIT_PRIVILEGES,
    params: photoParamsSchema,
    fileBody: { contentType: 'image/*', maxBytes: LIMITS.maxPhotoBytes },
    response: photoSchema,
    // The service opens its transaction after the image work.
    transaction: 'none',
    handler: (context, { params, body }) => uploadPhoto(context, params.id, params.photoId, body),
  }),
  defineRoute({
    operationId: 'getPhoto',
    method: 'get',
    path: '/reports/:id/photos/:photoId',
    summary: 'Get a photo or its thumbnail',
    access: 'member',
    params: photoParamsSchema,
    query: photoQuerySchema,
    fileResponse: { contentType: 'image/jpeg' },
    handler: (context, { params, query }) => getPhotoFile(context, params.id, params.photoId, query.size),
  }),
];
