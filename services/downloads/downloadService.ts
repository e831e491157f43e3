import type { DownloadRepository } from '@/database/downloadRepository';
import { isBundled } from '@/domain/catalog/tracks';
import type { Download, DownloadStore } from '@/stores/downloadStore';
import type { CatalogTrack, TransferOutcome } from '@/types/media';
import type { FileStore } from '@/types/platform/storage';
import { deleteEntry, setEntry } from '@/utils/immutableMap';

import type { TransferFile } from './fileTransfer';
import { deleteTrackFiles, fetchTrackFiles, locateTrackFiles } from './trackFiles';
import type { CatalogService } from '../catalog/catalogService';

interface StorageDependencies {
  fileStore: FileStore;
  downloadRepository: DownloadRepository;
}

interface Dependencies extends StorageDependencies {
  catalog: CatalogService;
  downloadStore: DownloadStore;
  transferFile: TransferFile;
}

/** Keeps a track's audio, cover and transcript on the phone. */
export interface DownloadService {
  store: DownloadStore;
  /** Joins the track's running download. A bundled or downloaded track is `done` at once. */
  downloadTrack(track: CatalogTrack): Promise<TransferOutcome>;
  cancelDownload(trackId: string): void;
  removeDownload(trackId: string): Promise<void>;
  dispose(): Promise<void>;
}

async function describeDownload(fileStore: FileStore, track: CatalogTrack): Promise<Download> {
  const { cover } = locateTrackFiles(track, 'downloads');
  return { track, coverUri: track.coverUrl === null ? null : await fileStore.getUri(cover) };
}

/** Lists the complete downloads, and deletes the files of any that a killed process interrupted. */
export async function restoreDownloads({
  fileStore,
  downloadRepository,
}: StorageDependencies): Promise<Download[]> {
  const orphanNames = new Set((await fileStore.list('downloads')).map(({ name }) => name));
  const downloads: Download[] = [];
  for (const track of await downloadRepository.list()) {
    const files = locateTrackFiles(track, 'downloads');
    if (orphanNames.has(files.audio.name)) {
      Object.values(files).forEach(({ name }) => orphanNames.delete(name));
      downloads.push(await describeDownload(fileStore, track));
    } else {
      await downloadRepository.delete(track.id);
    }
  }
  for (const name of orphanNames) await fileStore.delete({ directory: 'downloads', name });
  return downloads;
}

export function createDownloadService(dependencies: Dependencies): DownloadService {
  const {
    fileStore,
    downloadRepository,
    catalog,
    downloadStore: store,
    transferFile,
  } = dependencies;
  const jobs = new Map<
    string,
    { controller: AbortController; outcome: Promise<TransferOutcome> }
  >();

  function publishProgress(trackId: string, fraction: number): void {
    const { percents } = store.getState();
    const percent = Math.floor(fraction * 100);
    if (percent === percents.get(trackId)) return;
    store.setState({ percents: setEntry(percents, trackId, percent) });
  }

  async function runDownload(track: CatalogTrack, signal: AbortSignal): Promise<TransferOutcome> {
    const files = locateTrackFiles(track, 'downloads');
    const onProgress = (fraction: number): void => publishProgress(track.id, fraction);
    onProgress(0);
    const outcome = await fetchTrackFiles(transferFile, track, files, { signal, onProgress });
    if (outcome !== 'done') {
      await deleteTrackFiles(fileStore, files);
      return outcome;
    }
    await downloadRepository.save(track);
    const download = await describeDownload(fileStore, track);
    store.setState(({ completed }) => ({ completed: setEntry(completed, track.id, download) }));
    return outcome;
  }

  function startJob(track: CatalogTrack): Promise<TransferOutcome> {
    const controller = new AbortController();
    const outcome = runDownload(track, controller.signal).finally(() => {
      jobs.delete(track.id);
      store.setState(({ percents }) => ({ percents: deleteEntry(percents, track.id) }));
    });
    jobs.set(track.id, { controller, outcome });
    return outcome;
  }

  return {
    store,
    async downloadTrack(track) {
      if (isBundled(track) || store.getState().completed.has(track.id)) return 'done';
      const availability = catalog.getAvailability(track);
      if (availability !== 'playable') return availability;
      return (
        jobs.get(track.id)?.outcome ?? startJob(catalog.findUntranslatedTrack(track.id) ?? track)
      );
    },
    cancelDownload: (trackId) => jobs.get(trackId)?.controller.abort(),
    async removeDownload(trackId) {
      const download = store.getState().completed.get(trackId);
      if (!download) return;
      await downloadRepository.delete(trackId);
      store.setState(({ completed }) => ({ completed: deleteEntry(completed, trackId) }));
      await deleteTrackFiles(fileStore, locateTrackFiles(download.track, 'downloads'));
    },
    async dispose() {
      jobs.forEach(({ controller }) => controller.abort());
      // The callers of downloadTrack receive any rejection.
      await Promise.allSettled([...jobs.values()].map(({ outcome }) => outcome));
    },
  };
}
