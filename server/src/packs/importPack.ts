import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { difference } from 'es-toolkit';
import pMap from 'p-map';

import {
  listStoredTracks,
  type StoredTrackRow,
  upsertFingerprints,
  upsertTracks,
} from './importQueries.ts';
import { FILE_CONCURRENCY, type PackEntry, readPack, validateEntryContent } from './readPack.ts';
import { storeEntry } from './storeEntry.ts';
import { acquireTransactionLock, type Database, type Queryable } from '../database/database.ts';

export interface ImportTarget {
  database: Database;
  mediaDirectory: string;
}

interface ImportResult {
  trackCount: number;
  /** Tracks that were added or updated. */
  changedCount: number;
  /** Synthetic-voice tracks that were skipped, because the catalog has a person's recording. */
  skippedCount: number;
}

/** The lock keeps one import from deleting a file that another is about to refer to. */
function runImportTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    await acquireTransactionLock(transaction, 'catalog-import');
    return callback(transaction);
  });
}

/** A person's recording takes precedence over a synthetic voice, whatever the order of imports. */
function omitSupersededEntries(entries: PackEntry[], storedTracks: StoredTrackRow[]): PackEntry[] {
  const recordedIds = new Set(
    storedTracks.filter((track) => !track.is_synthetic_voice).map((track) => track.id),
  );
  return entries.filter(
    ({ track }) => !(track.credits.isSyntheticVoice && recordedIds.has(track.id)),
  );
}

async function findOutdatedEntries(
  entries: PackEntry[],
  storedTracks: StoredTrackRow[],
  mediaDirectory: string,
): Promise<PackEntry[]> {
  const mediaFileNames = new Set(await readdir(mediaDirectory));
  const completeTracks = storedTracks.filter((track) =>
    track.file_names.every((fileName) => mediaFileNames.has(fileName)),
  );
  const fingerprints = new Set(completeTracks.map((track) => track.fingerprint));
  return entries.filter((entry) => !fingerprints.has(entry.fingerprint));
}

async function writeEntries(
  transaction: Queryable,
  mediaDirectory: string,
  entries: PackEntry[],
  signal?: AbortSignal,
): Promise<number> {
  const options = { concurrency: FILE_CONCURRENCY, signal };
  await pMap(entries, validateEntryContent, options);
  // Files are copied before the commit, so the catalog never lists a missing file.
  const rows = await pMap(entries, (entry) => storeEntry(mediaDirectory, entry), options);
  const changedCount = await upsertTracks(transaction, rows);
  await upsertFingerprints(transaction, entries);
  return changedCount;
}

async function deleteReplacedFiles(
  { database, mediaDirectory }: ImportTarget,
  previousTracks: StoredTrackRow[],
): Promise<void> {
  await runImportTransaction(database, async (transaction) => {
    const currentTracks = await listStoredTracks(transaction);
    const fileNames = difference(
      previousTracks.flatMap((track) => track.file_names),
      currentTracks.flatMap((track) => track.file_names),
    );
    for (const fileName of fileNames) {
      await rm(path.join(mediaDirectory, fileName), { force: true });
    }
  });
}

/** Adds or updates all of the pack's tracks, or none. Other tracks stay in the catalog. */
export async function importPack(
  target: ImportTarget,
  packDirectory: string,
  signal?: AbortSignal,
): Promise<ImportResult> {
  const { database, mediaDirectory } = target;
  const packEntries = await readPack(packDirectory);
  await mkdir(mediaDirectory, { recursive: true });
  const { previousTracks, ...counts } = await runImportTransaction(
    database,
    async (transaction) => {
      const previousTracks = await listStoredTracks(transaction);
      const entries = omitSupersededEntries(packEntries, previousTracks);
      const outdatedEntries = await findOutdatedEntries(entries, previousTracks, mediaDirectory);
      const changedCount = await writeEntries(transaction, mediaDirectory, outdatedEntries, signal);
      return { previousTracks, changedCount, skippedCount: packEntries.length - entries.length };
    },
  );
  if (counts.changedCount > 0) await deleteReplacedFiles(target, previousTracks);
  return { trackCount: packEntries.length, ...counts };
}

export function formatImportResult({
  trackCount,
  changedCount,
  skippedCount,
}: ImportResult): string {
  const unchangedCount = trackCount - changedCount - skippedCount;
  const parts = [`${changedCount} added or updated`, `${unchangedCount} unchanged`];
  if (skippedCount > 0) parts.push(`${skippedCount} skipped to keep a person's recording`);
  return `Tracks: ${parts.join(', ')}.`;
}
