// Instants are milliseconds since the Unix epoch. Columns are named after the entities' fields.
export const CREATE_SLEEP_TABLES = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    goalHours REAL NOT NULL CHECK (goalHours BETWEEN 4 AND 12),
    targetBedtime TEXT NOT NULL,
    targetWake TEXT NOT NULL,
    language TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    sourceName TEXT,
    state TEXT NOT NULL CHECK (state IN ('recording', 'finished', 'aborted')),
    start INTEGER NOT NULL,
    end INTEGER,
    timeZone TEXT NOT NULL,
    sleepDate TEXT,
    smartWindowMin INTEGER NOT NULL,
    alarmAt INTEGER,
    soundTitle TEXT,
    isSnoreDetectionOn INTEGER NOT NULL,
    isInterrupted INTEGER NOT NULL,
    inBedMinutes INTEGER NOT NULL,
    asleepMinutes INTEGER NOT NULL,
    gapMinutes INTEGER NOT NULL,
    phaseMinutes TEXT,
    sleepLatencyMinutes INTEGER,
    awakeningCount INTEGER,
    signalQuality TEXT,
    efficiency REAL,
    qualityScore INTEGER,
    consistencyScore INTEGER,
    snoreMinutes REAL,
    usableAudioMinutes INTEGER NOT NULL,
    breathingPauseCount INTEGER NOT NULL,
    apneaRisk TEXT NOT NULL,
    noiseDbAvg REAL,
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    tags TEXT NOT NULL,
    syncedToHealth INTEGER NOT NULL
  );
  CREATE INDEX sessionsByDate ON sessions (state, sleepDate, start);
  CREATE UNIQUE INDEX singleRecordingSession ON sessions (state) WHERE state = 'recording';

  CREATE TABLE epochs (
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    start INTEGER NOT NULL,
    -- The three motion columns are null for a gap.
    standardDeviationMg REAL,
    meanAbsoluteDeltaMg REAL,
    maxAbsoluteDeltaMg REAL,
    -- The four sound columns are null when no audio arrived.
    levelDb REAL,
    snoreSec REAL,
    noiseSec REAL,
    usableSec REAL,
    PRIMARY KEY (sessionId, start)
  ) WITHOUT ROWID;

  CREATE TABLE phaseSegments (
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    start INTEGER NOT NULL,
    end INTEGER NOT NULL,
    phase TEXT NOT NULL,
    PRIMARY KEY (sessionId, start)
  ) WITHOUT ROWID;

  CREATE TABLE snoreEvents (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    start INTEGER NOT NULL,
    durationSec REAL NOT NULL,
    peakDb REAL NOT NULL,
    clip TEXT
  );
  CREATE INDEX snoreEventsBySession ON snoreEvents (sessionId, start);

  CREATE TABLE breathingPauses (
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    start INTEGER NOT NULL,
    durationSec REAL NOT NULL,
    PRIMARY KEY (sessionId, start)
  ) WITHOUT ROWID;

  CREATE TABLE notices (
    type TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE
  );

  -- At most one row. It has no foreign key, because an alarm outlives an interrupted session.
  CREATE TABLE alarms (
    sessionId TEXT PRIMARY KEY,
    windowStart INTEGER NOT NULL,
    ringAt INTEGER NOT NULL,
    toneId TEXT NOT NULL,
    snoozeCount INTEGER NOT NULL,
    ringingSince INTEGER,
    triggerPhase TEXT
  );
`;
