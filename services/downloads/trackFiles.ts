import type { Transcript } from '@/types/catalog';
import type { CatalogTrack, LoadOptions, TransferOutcome } from '@/types/media';
import type { FileDirectory, FileLocation, FileStore } from '@/types/platform/storage';

import type { TransferFile } from './fileTransfer';

const TRACK_FILE_TYPES = ['transcript', 'cover', 'audio'] as const;
type TrackFileType = (typeof TRACK_FILE_TYPES)[number];
export type TrackFiles = Record<TrackFileType, FileLocation>;

export function locateTrackFiles(
  track: CatalogTrack,
  directory: FileDirectory,
  baseName = track.id,
): TrackFiles {
  return {
    // iOS selects the decoder by the file's extension.
    audio: { directory, name: `${baseName}.${track.fileExtension}` },
    cover: { directory, name: `${baseName}.cover` },
    transcript: { directory, name: `${baseName}.json` },
  };
}

/** Fetches those of `files` that the server has for `track`, and stops at the first failure. */
export async function fetchTrackFiles(
  transferFile: TransferFile,
  track: CatalogTrack,
  files: Partial<TrackFiles>,
  { signal, onProgress }: LoadOptions,
): Promise<TransferOutcome> {
  const paths = {
    audio: 'url' in track.origin ? track.origin.url : null,
    cover: track.coverUrl,
    transcript: track.transcriptUrl,
  };
  const reportAudioProgress = (receivedBytes: number): void =>
    onProgress(Math.min(1, receivedBytes / track.fileSizeBytes));

  for (const type of TRACK_FILE_TYPES) {
    const path = paths[type];
    const destination = files[type];
    if (!path || !destination) continue;
    const outcome = await transferFile({
      path,
      destination,
      signal,
      onProgress: type === 'audio' ? reportAudioProgress : undefined,
    });
    if (outcome !== 'done') return outcome;
  }
  return signal.aborted ? 'cancelled' : 'done';
}

export async function deleteTrackFiles(fileStore: FileStore, files: TrackFiles): Promise<void> {
  for (const type of TRACK_FILE_TYPES) await fileStore.delete(files[type]);
}

export async function readTranscript(
  fileStore: FileStore,
  location: FileLocation,
): Promise<Transcript> {
  return JSON.parse(new TextDecoder().decode(await fileStore.read(location)));
}
