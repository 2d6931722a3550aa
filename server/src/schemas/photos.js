import { z } from 'zod';
import { idParamsSchema, idSchema } from './common.js';

export const photoSchema = z
  .object({
    id: idSchema,
    reportId: idSchema,
    isUploaded: z.boolean(),
    width: z.int().nullable().describe('Null until the photo is uploaded, like height and remoteUrl'),
    height: z.int().nullable(),
    remoteUrl: z.string().nullable().describe('Needs the bearer token'),
  })
  .meta({ id: 'Photo' });

export const photoParamsSchema = idParamsSchema.extend({ photoId: idSchema });

export const photoQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail']).meta({ id: 'PhotoSize' }).default('full'),
});
