import type { MediaResult } from '@/types/media';
import type { AudioSource } from '@/types/platform/audio';
import type { Logger } from '@/types/platform/system';

import type { CatalogService } from '../catalog/catalogService';
import type { DownloadService } from '../downloads/downloadService';
import type { MediaLoader } from '../downloads/mediaLoader';

export interface LoopLoaderDependencies {
  catalog: CatalogService;
  downloads: DownloadService;
  logger: Logger;
  mediaLoader: MediaLoader;
}

/** Downloads the loop if necessary, so that it outlasts the network. Never rejects. */
export async function loadLoop(
  { catalog, downloads, logger, mediaLoader }: LoopLoaderDependencies,
  trackId: string,
): Promise<MediaResult<AudioSource>> {
  const track = catalog.findTrack(trackId);
  if (!track) return { outcome: 'failed' };
  try {
    const outcome = await downloads.downloadTrack(track);
    if (outcome !== 'done') return { outcome };
    const media = await mediaLoader.findLocalMedia(track);
    return media ? { outcome, value: media.source } : { outcome: 'cancelled' };
  } catch (error) {
    logger.logError(`Loading loop "${trackId}" failed.`, error);
    return { outcome: 'failed' };
  }
}
