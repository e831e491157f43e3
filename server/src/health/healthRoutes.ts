import { Router } from 'express';
import { z } from 'zod';

import { assertCatalogMigrated } from '../catalog/catalogQueries.ts';
import type { Queryable } from '../database/database.ts';

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export function createHealthRoutes(database: Queryable): Router {
  return Router().get('/health', async (_request, response) => {
    await assertCatalogMigrated(database);
    response.json({ status: 'ok' } satisfies z.infer<typeof healthSchema>);
  });
}
