import type { TimeInterval, Timestamp } from '@/types/time';

import type { Database } from './database';

export interface HealthSyncRepository {
  /** The user's own finished sessions that the health store lacks, newest first. */
  findUnwrittenSessionId(offset: number): Promise<string | null>;
  /** Call before writing, because a failed write can leave samples behind. */
  recordWriteAttempt(sessionId: string): Promise<void>;
  markWritten(sessionId: string): Promise<void>;
  /** Deleted sessions that may still have samples in the health store. */
  findPendingDeletionId(offset: number): Promise<string | null>;
  completeDeletion(sessionId: string): Promise<void>;
  listDeletedNights(endingAfter: Timestamp): Promise<TimeInterval[]>;
  /** Unlike a deletion by the user, this leaves the interval open to imports. */
  deleteSupersededSession(sessionId: string): Promise<void>;
}

export function createHealthSyncRepository(database: Database): HealthSyncRepository {
  async function findId(select: string, offset: number): Promise<string | null> {
    const rows = await database.query<{ id: string }>(`${select} LIMIT 1 OFFSET ?`, [offset]);
    return rows.at(0)?.id ?? null;
  }

  return {
    // Without INDEXED BY, SQLite prefers `sessionsByDate` and scans every finished session.
    findUnwrittenSessionId: (offset) =>
      findId(
        `SELECT id FROM sessions INDEXED BY unwrittenSessions
         WHERE state = 'finished' AND source != 'healthStore' AND syncedToHealth = 0
         ORDER BY start DESC`,
        offset,
      ),
    async recordWriteAttempt(sessionId) {
      const sql = 'INSERT OR IGNORE INTO healthWrites SELECT id, 0 FROM sessions WHERE id = ?';
      await database.query(sql, [sessionId]);
    },
    async markWritten(sessionId) {
      await database.query('UPDATE sessions SET syncedToHealth = 1 WHERE id = ?', [sessionId]);
    },
    findPendingDeletionId: (offset) =>
      findId(
        'SELECT sessionId AS id FROM healthWrites WHERE isSessionDeleted = 1 ORDER BY sessionId',
        offset,
      ),
    async completeDeletion(sessionId) {
      await database.query('DELETE FROM healthWrites WHERE sessionId = ?', [sessionId]);
    },
    listDeletedNights: (endingAfter) =>
      database.query<TimeInterval>('SELECT start, end FROM deletedNights WHERE end > ?', [
        endingAfter,
      ]),
    deleteSupersededSession: (sessionId) =>
      database.runTransaction(async (transaction) => {
        await transaction.query('DELETE FROM sessions WHERE id = ?', [sessionId]);
        await transaction.query('DELETE FROM deletedNights WHERE sessionId = ?', [sessionId]);
      }),
  };
}
