import { z } from 'zod';
import { ERROR_CATALOGUE } from '../errors/catalogue.js';

export const errorSchema = z
  .looseObject({
    code: z.enum(Object.keys(ERROR_CATALOGUE)).meta({ id: 'ErrorCode' }),
    message: z.string().describe('Technical English. Apps translate `code`'),
    fieldErrors: z.record(z.string(), z.string()).optional().describe('A code for each invalid field'),
  })
  .meta({ id: 'Error' });
