import { millisecondsInHour } from 'date-fns/constants';
import type { Logger } from 'pino';

import type { Queryable } from '../database/database.ts';

export async function deleteExpiredRecords(database: Queryable): Promise<void> {
  const now = new Date();
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}

export function scheduleRecordCleanup(database: Queryable, logger: Logger): NodeJS.Timeout {
  return setInterval(() => {
    deleteExpiredRecords(database).catch((error: unknown) =>
      logger.error({ err: error }, 'Failed to delete expired records'),
    );
  }, millisecondsInHour);
}
