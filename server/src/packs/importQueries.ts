import type { PackEntry } from './readPack.ts';
import { TRACK_COLUMNS, type TrackRow } from '../catalog/trackRow.ts';
import type { Queryable } from '../database/database.ts';

export interface StoredTrackRow {
  id: string;
  is_synthetic_voice: boolean;
  fingerprint: string | null;
  file_names: string[];
}

export async function listStoredTracks(database: Queryable): Promise<StoredTrackRow[]> {
  const { rows } = await database.query<StoredTrackRow>(
    `SELECT id, credits @> '{"isSyntheticVoice": true}' AS is_synthetic_voice, fingerprint,
            array_remove(ARRAY[audio_file, preview_file, cover_file, transcript_file], NULL)
              AS file_names
     FROM tracks LEFT JOIN track_sources ON track_sources.track_id = tracks.id`,
  );
  return rows;
}

/** Returns the number of rows that were inserted or changed. */
export async function upsertTracks(database: Queryable, rows: TrackRow[]): Promise<number> {
  const columns = TRACK_COLUMNS.join(', ');
  const assignments = TRACK_COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ');
  const { rowCount } = await database.query(
    `INSERT INTO tracks (${columns})
     SELECT ${columns} FROM jsonb_populate_recordset(NULL::tracks, $1)
     ON CONFLICT (id) DO UPDATE SET ${assignments} WHERE tracks IS DISTINCT FROM excluded`,
    [JSON.stringify(rows)],
  );
  return rowCount ?? 0;
}

export async function upsertFingerprints(database: Queryable, entries: PackEntry[]): Promise<void> {
  await database.query(
    `INSERT INTO track_sources (track_id, fingerprint)
     SELECT unnest($1::text[]), unnest($2::text[])
     ON CONFLICT (track_id) DO UPDATE SET fingerprint = excluded.fingerprint`,
    [entries.map(({ track }) => track.id), entries.map(({ fingerprint }) => fingerprint)],
  );
}
