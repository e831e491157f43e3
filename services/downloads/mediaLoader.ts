import type { DownloadStore } from '@/stores/downloadStore';
import type { Transcript } from '@/types/catalog';
import type { CatalogTrack, LoadOptions, MediaResult, TrackMedia } from '@/types/media';
import type { PlatformServices } from '@/types/platform';

import type { TransferFile } from './fileTransfer';
import {
  deleteTrackFiles,
  fetchTrackFiles,
  locateTrackFiles,
  readTranscript,
  type TrackFiles,
} from './trackFiles';
import type { ApiClient } from '../api/apiClient';

interface Dependencies extends Pick<PlatformServices, 'createUuid' | 'fileStore'> {
  api: ApiClient;
  downloadStore: DownloadStore;
  transferFile: TransferFile;
}

/** Finds a track's audio and text in the app, in the downloads or on the server, in that order. */
export interface MediaLoader {
  loadMedia(track: CatalogTrack, options: LoadOptions): Promise<MediaResult<TrackMedia>>;
  loadTranscript(track: CatalogTrack, signal: AbortSignal): Promise<MediaResult<Transcript | null>>;
  /** Null unless the track is bundled or downloaded. */
  findLocalMedia(track: CatalogTrack): Promise<TrackMedia | null>;
}

export function createMediaLoader(dependencies: Dependencies): MediaLoader {
  const { createUuid, fileStore, api, downloadStore, transferFile } = dependencies;
  let lastFetch: { trackId: string; files: TrackFiles; media: TrackMedia } | null = null;

  async function readText(track: CatalogTrack, files: TrackFiles): Promise<Transcript | null> {
    return track.transcriptUrl === null ? null : readTranscript(fileStore, files.transcript);
  }

  async function findLocalMedia({ id, origin }: CatalogTrack): Promise<TrackMedia | null> {
    if ('audioAssetId' in origin) {
      return { source: { assetId: origin.audioAssetId }, transcript: origin.transcript };
    }
    const download = downloadStore.getState().completed.get(id);
    if (!download) return null;
    const files = locateTrackFiles(download.track, 'downloads');
    const uri = await fileStore.getUri(files.audio);
    return { source: { uri }, transcript: await readText(download.track, files) };
  }

  /** Free audio streams. Premium audio is fetched first, as players do not report a 401 or 403. */
  async function fetchMedia(
    track: CatalogTrack,
    options: LoadOptions,
  ): Promise<MediaResult<TrackMedia>> {
    const files = locateTrackFiles(track, 'temporary', createUuid());
    const streamPath = !track.premium && 'url' in track.origin ? track.origin.url : null;
    const requiredFiles = {
      transcript: files.transcript,
      audio: streamPath ? undefined : files.audio,
    };
    const outcome = await fetchTrackFiles(transferFile, track, requiredFiles, options);
    if (outcome !== 'done') {
      await deleteTrackFiles(fileStore, files);
      return { outcome };
    }
    const uri = streamPath ? api.resolveUrl(streamPath) : await fileStore.getUri(files.audio);
    const media = { source: { uri }, transcript: await readText(track, files) };
    if (lastFetch) await deleteTrackFiles(fileStore, lastFetch.files);
    lastFetch = { trackId: track.id, files, media };
    return { outcome, value: media };
  }

  async function findLoadedMedia(track: CatalogTrack): Promise<TrackMedia | null> {
    const fetchedMedia = lastFetch?.trackId === track.id ? lastFetch.media : null;
    return (await findLocalMedia(track)) ?? fetchedMedia;
  }

  return {
    findLocalMedia,
    async loadMedia(track, options) {
      const media = await findLoadedMedia(track);
      return media ? { outcome: 'done', value: media } : fetchMedia(track, options);
    },
    async loadTranscript(track, signal) {
      const media = await findLoadedMedia(track);
      if (media || track.transcriptUrl === null) {
        return { outcome: 'done', value: media?.transcript ?? null };
      }
      const destination = locateTrackFiles(track, 'temporary', createUuid()).transcript;
      const outcome = await transferFile({ path: track.transcriptUrl, destination, signal });
      if (outcome !== 'done') return { outcome };
      const transcript = await readTranscript(fileStore, destination);
      await fileStore.delete(destination);
      return { outcome, value: transcript };
    },
  };
}
