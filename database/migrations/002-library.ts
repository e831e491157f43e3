export const CREATE_LIBRARY_TABLES = `
  CREATE TABLE listeningProgress (
    trackId TEXT PRIMARY KEY,
    positionSec REAL NOT NULL,
    isCompleted INTEGER NOT NULL,
    didFallAsleep INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE favorites (
    trackId TEXT PRIMARY KEY,
    addedAt INTEGER NOT NULL
  );

  -- A row is written after the track's last file. Its JSON metadata outlives the catalog's entry.
  CREATE TABLE downloads (
    trackId TEXT PRIMARY KEY,
    track TEXT NOT NULL
  );
`;
