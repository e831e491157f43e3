import type { MediaRole } from './mediaFiles.ts';
import type { Queryable } from '../database/database.ts';

export interface MediaAccessRow {
  file_name: string | null;
  premium: boolean;
  is_authenticated: boolean;
  is_entitled: boolean;
}

/** Players send many range requests, so one prepared statement reads the file and its access. */
export async function findMediaAccess(
  database: Queryable,
  trackId: string,
  role: MediaRole,
  tokenHash: Buffer | null,
): Promise<MediaAccessRow | undefined> {
  const { rows } = await database.query<MediaAccessRow>({
    name: `find-${role}-access`,
    text: `SELECT tracks.${role}_file AS file_name, tracks.premium,
                  sessions.account_id IS NOT NULL AS is_authenticated,
                  EXISTS (SELECT FROM subscriptions
                          WHERE subscriptions.account_id = sessions.account_id
                            AND subscriptions.expires_at > $3) AS is_entitled
           FROM tracks
           LEFT JOIN sessions ON sessions.token_hash = $2 AND sessions.expires_at > $3
           WHERE tracks.id = $1`,
    values: [trackId, tokenHash, new Date()],
  });
  return rows[0];
}
