export const CREATE_MIX_TABLES = `
  CREATE TABLE mixes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    masterVolume INTEGER NOT NULL CHECK (masterVolume BETWEEN 0 AND 100),
    timerMin INTEGER,
    isDriftOn INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE mixLayers (
    mixId TEXT NOT NULL REFERENCES mixes ON DELETE CASCADE,
    trackId TEXT NOT NULL,
    volume INTEGER NOT NULL CHECK (volume BETWEEN 0 AND 100),
    sortOrder INTEGER NOT NULL,
    PRIMARY KEY (mixId, trackId)
  );
`;
