import type { SqlValue } from '@/types/platform/storage';
import type { BreathingPause, SnoreEvent } from '@/types/sleep';
import type { DateRange, Timestamp } from '@/types/time';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

const SNORE_EVENTS: Table<SnoreEvent> = {
  name: 'snoreEvents',
  keyColumns: ['id'],
  columns: ['id', 'sessionId', 'start', 'durationSec', 'peakDb', 'clip'],
};

const BREATHING_PAUSES: Table<BreathingPause> = {
  name: 'breathingPauses',
  keyColumns: ['sessionId', 'start'],
  columns: ['sessionId', 'start', 'durationSec'],
};

type SnoreEventRow = Omit<SnoreEvent, 'clip'> & { clip: string | null };

/** Every list is ordered oldest first. */
export interface SnoreRepository {
  saveEvents(events: SnoreEvent[]): Promise<void>;
  deleteEvent(id: string): Promise<void>;
  listEvents(sessionId: string): Promise<SnoreEvent[]>;
  /** The events of the finished sessions in `range`. */
  listEventsInRange(range: DateRange): Promise<SnoreEvent[]>;
  listEventsWithClipBefore(time: Timestamp): Promise<SnoreEvent[]>;
  savePauses(pauses: BreathingPause[]): Promise<void>;
  listPauses(sessionId: string): Promise<BreathingPause[]>;
}

export function createSnoreRepository(database: Database): SnoreRepository {
  async function selectEvents(condition: string, parameters: SqlValue[]): Promise<SnoreEvent[]> {
    const sql = `${buildSelect(SNORE_EVENTS)} WHERE ${condition} ORDER BY start`;
    const rows = await database.query<SnoreEventRow>(sql, parameters);
    return rows.map((row) => ({ ...row, clip: row.clip === null ? null : JSON.parse(row.clip) }));
  }

  return {
    saveEvents: (events) => upsertRows(database, SNORE_EVENTS, events),
    async deleteEvent(id) {
      await database.query('DELETE FROM snoreEvents WHERE id = ?', [id]);
    },
    listEvents: (sessionId) => selectEvents('sessionId = ?', [sessionId]),
    listEventsInRange: ({ firstDate, lastDate }) =>
      selectEvents(
        `sessionId IN (
           SELECT id FROM sessions WHERE state = 'finished' AND sleepDate BETWEEN ? AND ?
         )`,
        [firstDate, lastDate],
      ),
    listEventsWithClipBefore: (time) => selectEvents('clip IS NOT NULL AND start < ?', [time]),
    savePauses: (pauses) => upsertRows(database, BREATHING_PAUSES, pauses),
    listPauses: (sessionId) =>
      database.query<BreathingPause>(
        `${buildSelect(BREATHING_PAUSES)} WHERE sessionId = ? ORDER BY start`,
        [sessionId],
      ),
  };
}
