import { z } from 'zod';

export const basemapSchema = z
  .object({
    bounds: z
      .object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() })
      .nullable()
      .describe('The area of /api/basemap.pmtiles. Null when the server has no basemap'),
  })
  .meta({ id: 'Basemap' });
