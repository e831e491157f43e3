import assert from 'node:assert';

import type { CatalogQuery, Track } from './catalogSchemas.ts';
import { splitSearchTerms } from './searchText.ts';
import { convertRowToTrack, TRACK_COLUMNS, type TrackRow } from './trackRow.ts';
import type { Queryable } from '../database/database.ts';
import { getPrimaryLanguage } from '../language.ts';

/** The ISO 639 code for "no linguistic content". */
const NEUTRAL_LANGUAGE = 'zxx';

export async function assertCatalogMigrated(database: Queryable): Promise<void> {
  await database.query(`SELECT ${TRACK_COLUMNS.join(', ')} FROM tracks LIMIT 0`);
}

export async function getCatalogRevision(database: Queryable): Promise<string> {
  const { rows } = await database.query<{ revision: string }>(
    'SELECT revision FROM catalog_revision',
  );
  assert(rows[0]);
  return rows[0].revision;
}

export async function listTracks(
  database: Queryable,
  { kind = '', language = '', q = '' }: CatalogQuery,
): Promise<Track[]> {
  // Unlike LIKE, strpos has no wildcard characters.
  const { rows } = await database.query<TrackRow>(
    `SELECT ${TRACK_COLUMNS.join(', ')} FROM tracks
     WHERE ($1 = '' OR kind = $1)
       AND ($2 = '' OR split_part(language, '-', 1) IN ($2, $3))
       AND NOT EXISTS (SELECT FROM unnest($4::text[]) AS term WHERE strpos(search_text, term) = 0)
     ORDER BY kind, category, series NULLS FIRST, position, title, id`,
    [kind, getPrimaryLanguage(language), NEUTRAL_LANGUAGE, splitSearchTerms(q)],
  );
  return rows.map(convertRowToTrack);
}
