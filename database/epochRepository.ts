import type { Epoch, EpochSound, MotionStatistics } from '@/types/epoch';
import type { Timestamp } from '@/types/time';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

type SignalColumn = keyof MotionStatistics | keyof EpochSound;
type EpochRow = { sessionId: string; start: Timestamp } & Record<SignalColumn, number | null>;

const EPOCHS: Table<Partial<EpochRow>> = {
  name: 'epochs',
  keyColumns: ['sessionId', 'start'],
  columns: [
    'sessionId',
    'start',
    'standardDeviationMg',
    'meanAbsoluteDeltaMg',
    'maxAbsoluteDeltaMg',
    'levelDb',
    'snoreSec',
    'noiseSec',
    'usableSec',
  ],
};

export interface EpochRepository {
  save(sessionId: string, epochs: Epoch[]): Promise<void>;
  /** Oldest first. */
  list(sessionId: string): Promise<Epoch[]>;
}

function decodeMotion(row: EpochRow): MotionStatistics | null {
  const { standardDeviationMg, meanAbsoluteDeltaMg, maxAbsoluteDeltaMg } = row;
  const isGap =
    standardDeviationMg === null || meanAbsoluteDeltaMg === null || maxAbsoluteDeltaMg === null;
  return isGap ? null : { standardDeviationMg, meanAbsoluteDeltaMg, maxAbsoluteDeltaMg };
}

function decodeSound({ levelDb, snoreSec, noiseSec, usableSec }: EpochRow): EpochSound | null {
  const hasNoAudio = snoreSec === null || noiseSec === null || usableSec === null;
  return hasNoAudio ? null : { levelDb, snoreSec, noiseSec, usableSec };
}

export function createEpochRepository(database: Database): EpochRepository {
  return {
    save(sessionId, epochs) {
      const rows = epochs.map(({ start, motion, sound }) => ({
        sessionId,
        start,
        ...motion,
        ...sound,
      }));
      return upsertRows(database, EPOCHS, rows);
    },
    async list(sessionId) {
      const sql = `${buildSelect(EPOCHS)} WHERE sessionId = ? ORDER BY start`;
      const rows = await database.query<EpochRow>(sql, [sessionId]);
      return rows.map((row) => ({
        start: row.start,
        motion: decodeMotion(row),
        sound: decodeSound(row),
      }));
    },
  };
}
