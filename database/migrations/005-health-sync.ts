// Triggers keep this bookkeeping in the transaction that changes the session, also while sync is off.
export const CREATE_HEALTH_SYNC_TABLES = `
  CREATE INDEX unwrittenSessions ON sessions (start)
  WHERE state = 'finished' AND source != 'healthStore' AND syncedToHealth = 0;

  -- Sessions that may have samples in the health store. A row outlives its session.
  CREATE TABLE healthWrites (
    sessionId TEXT PRIMARY KEY,
    isSessionDeleted INTEGER NOT NULL
  );
  CREATE INDEX pendingHealthDeletions ON healthWrites (sessionId) WHERE isSessionDeleted = 1;

  -- Intervals that are never imported again.
  CREATE TABLE deletedNights (
    sessionId TEXT NOT NULL,
    start INTEGER NOT NULL,
    end INTEGER NOT NULL
  );
  CREATE INDEX deletedNightsByEnd ON deletedNights (end);

  CREATE TRIGGER recordDeletedNight AFTER DELETE ON sessions WHEN old.state = 'finished'
  BEGIN
    INSERT INTO deletedNights VALUES (old.id, old.start, old.end);
    UPDATE healthWrites SET isSessionDeleted = 1 WHERE sessionId = old.id;
  END;

  ${buildReplacementTrigger('replaceImportedNightOnInsert', 'INSERT')}
  ${buildReplacementTrigger('replaceImportedNightOnFinish', 'UPDATE OF state')}
`;

/**
 * Deletes the imported nights that the user's own session overlaps. Finished sessions last at least
 * 20 minutes, so this includes starts within 5 minutes. The `sleepDate` range selects the index.
 */
function buildReplacementTrigger(name: string, event: string): string {
  return `
    CREATE TRIGGER ${name} AFTER ${event} ON sessions
    WHEN new.state = 'finished' AND new.source != 'healthStore'
    BEGIN
      DELETE FROM sessions
      WHERE state = 'finished' AND source = 'healthStore'
        AND sleepDate BETWEEN date(new.sleepDate, '-2 days') AND date(new.sleepDate, '+2 days')
        AND sessions.start < new.end AND sessions.end > new.start;
    END;`;
}
