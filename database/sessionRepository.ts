import type { SessionWithSegments } from '@/domain/scores/hypnogram';
import type { SqlValue } from '@/types/platform/storage';
import type { CheckIn, EndedSession, PhaseSegment, SleepSession } from '@/types/sleep';
import type { DateRange, LocalDate } from '@/types/time';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

const SESSIONS: Table<SleepSession> = {
  name: 'sessions',
  keyColumns: ['id'],
  columns: [
    'id',
    'source',
    'sourceName',
    'state',
    'start',
    'end',
    'timeZone',
    'sleepDate',
    'smartWindowMin',
    'alarmAt',
    'soundTitle',
    'isSnoreDetectionOn',
    'isInterrupted',
    'inBedMinutes',
    'asleepMinutes',
    'gapMinutes',
    'phaseMinutes',
    'sleepLatencyMinutes',
    'awakeningCount',
    'signalQuality',
    'efficiency',
    'qualityScore',
    'consistencyScore',
    'snoreMinutes',
    'usableAudioMinutes',
    'breathingPauseCount',
    'apneaRisk',
    'noiseDbAvg',
    'mood',
    'tags',
    'syncedToHealth',
  ],
};

const PHASE_SEGMENTS: Table<PhaseSegment & { sessionId: string }> = {
  name: 'phaseSegments',
  keyColumns: ['sessionId', 'start'],
  columns: ['sessionId', 'start', 'end', 'phase'],
};

interface EncodedColumns {
  isSnoreDetectionOn: number;
  isInterrupted: number;
  syncedToHealth: number;
  phaseMinutes: string | null;
  tags: string;
}
type SessionRow = Omit<SleepSession, keyof EncodedColumns> & EncodedColumns;

interface SessionEntry {
  session: SleepSession;
  segments: PhaseSegment[];
}

export interface SessionRepository {
  /** Inserts or updates the session and replaces its phase segments. */
  save(session: SleepSession, segments?: PhaseSegment[]): Promise<void>;
  /** Like `save`, for every entry in one transaction. */
  saveAll(entries: SessionEntry[]): Promise<void>;
  saveCheckIn(id: string, checkIn: CheckIn): Promise<void>;
  saveSnoreScores(
    id: string,
    scores: Pick<SleepSession, 'snoreMinutes' | 'qualityScore'>,
  ): Promise<void>;
  delete(id: string): Promise<void>;
  findRecording(): Promise<SleepSession | null>;
  findEnded(id: string): Promise<EndedSession | null>;
  /** Oldest first. */
  listFinished(range: DateRange): Promise<EndedSession[]>;
  /** Newest first. */
  listLatestFinished(lastDate: LocalDate, count: number): Promise<EndedSession[]>;
  listSegments(sessionId: string): Promise<PhaseSegment[]>;
  /** Takes one query, however many sessions there are. */
  attachSegments(sessions: EndedSession[]): Promise<SessionWithSegments[]>;
}

function decodeSession(row: SessionRow): SleepSession {
  return {
    ...row,
    isSnoreDetectionOn: Boolean(row.isSnoreDetectionOn),
    isInterrupted: Boolean(row.isInterrupted),
    syncedToHealth: Boolean(row.syncedToHealth),
    phaseMinutes: row.phaseMinutes === null ? null : JSON.parse(row.phaseMinutes),
    tags: JSON.parse(row.tags),
  };
}

function hasEnded(session: SleepSession): session is EndedSession {
  return session.state !== 'recording';
}

export function createSessionRepository(database: Database): SessionRepository {
  async function selectSessions(clauses: string, parameters: SqlValue[]): Promise<SleepSession[]> {
    const rows = await database.query<SessionRow>(
      `${buildSelect(SESSIONS)} ${clauses}`,
      parameters,
    );
    return rows.map(decodeSession);
  }

  function saveAll(entries: SessionEntry[]): Promise<void> {
    const sessions = entries.map(({ session }) => session);
    const segmentRows = entries.flatMap(({ session, segments }) =>
      segments.map((segment) => ({ sessionId: session.id, ...segment })),
    );
    return database.runTransaction(async (transaction) => {
      await upsertRows(transaction, SESSIONS, sessions);
      await transaction.query(
        'DELETE FROM phaseSegments WHERE sessionId IN (SELECT value FROM json_each(?))',
        [JSON.stringify(sessions.map(({ id }) => id))],
      );
      await upsertRows(transaction, PHASE_SEGMENTS, segmentRows);
    });
  }

  return {
    save: (session, segments = []) => saveAll([{ session, segments }]),
    saveAll,
    async saveCheckIn(id, { mood, tags }) {
      const sql = 'UPDATE sessions SET mood = ?, tags = ? WHERE id = ?';
      await database.query(sql, [mood, JSON.stringify(tags), id]);
    },
    async saveSnoreScores(id, { snoreMinutes, qualityScore }) {
      const sql = 'UPDATE sessions SET snoreMinutes = ?, qualityScore = ? WHERE id = ?';
      await database.query(sql, [snoreMinutes, qualityScore, id]);
    },
    async delete(id) {
      await database.query('DELETE FROM sessions WHERE id = ?', [id]);
    },
    async findRecording() {
      const [session = null] = await selectSessions("WHERE state = 'recording'", []);
      return session;
    },
    async findEnded(id) {
      const sessions = await selectSessions('WHERE id = ?', [id]);
      return sessions.find(hasEnded) ?? null;
    },
    async listFinished({ firstDate, lastDate }) {
      const sessions = await selectSessions(
        "WHERE state = 'finished' AND sleepDate BETWEEN ? AND ? ORDER BY sleepDate, start",
        [firstDate, lastDate],
      );
      return sessions.filter(hasEnded);
    },
    async listLatestFinished(lastDate, count) {
      const sessions = await selectSessions(
        "WHERE state = 'finished' AND sleepDate <= ? ORDER BY sleepDate DESC, start DESC LIMIT ?",
        [lastDate, count],
      );
      return sessions.filter(hasEnded);
    },
    listSegments: (sessionId) =>
      database.query<PhaseSegment>(
        'SELECT start, end, phase FROM phaseSegments WHERE sessionId = ? ORDER BY start',
        [sessionId],
      ),
    async attachSegments(sessions) {
      const rows = await database.query<PhaseSegment & { sessionIndex: number }>(
        `SELECT ids.key AS sessionIndex, start, end, phase
         FROM json_each(?) AS ids CROSS JOIN phaseSegments ON sessionId = ids.value ORDER BY start`,
        [JSON.stringify(sessions.map(({ id }) => id))],
      );
      const results = sessions.map((session): SessionWithSegments => ({ session, segments: [] }));
      for (const { sessionIndex, start, end, phase } of rows) {
        results[sessionIndex].segments.push({ start, end, phase });
      }
      return results;
    },
  };
}
