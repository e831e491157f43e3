import type { Alarm } from '@/types/alarm';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

const ALARMS: Table<Alarm> = {
  name: 'alarms',
  keyColumns: ['sessionId'],
  columns: [
    'sessionId',
    'windowStart',
    'ringAt',
    'toneId',
    'snoozeCount',
    'ringingSince',
    'triggerPhase',
  ],
};

export interface AlarmRepository {
  find(): Promise<Alarm | null>;
  replace(alarm: Alarm | null): Promise<void>;
}

export function createAlarmRepository(database: Database): AlarmRepository {
  return {
    async find() {
      const [alarm = null] = await database.query<Alarm>(buildSelect(ALARMS));
      return alarm;
    },
    replace: (alarm) =>
      database.runTransaction(async (transaction) => {
        await transaction.query('DELETE FROM alarms');
        if (alarm) await upsertRows(transaction, ALARMS, [alarm]);
      }),
  };
}
