import { Router } from 'express';
import { z } from 'zod';

import type { Queryable } from '../database/database.ts';

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export function createHealthRoutes(database: Queryable): Router {
  return Router().get('/health', async (_request, response) => {
    await database.query('SELECT 1');
    response.json({ status: 'ok' } satisfies z.infer<typeof healthSchema>);
  });
}
