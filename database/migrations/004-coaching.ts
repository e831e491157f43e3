export const CREATE_COACHING_TABLES = `
  CREATE TABLE recommendations (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('debt', 'circadian', 'environment', 'coaching')),
    text TEXT NOT NULL,
    dismissed INTEGER NOT NULL
  );
`;
