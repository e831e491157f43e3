import { createDownloadRepository } from '@/database/downloadRepository';
import { createLibraryRepository } from '@/database/libraryRepository';
import { createDownloadStore } from '@/stores/downloadStore';
import {
  createMediaPreferencesStore,
  type MediaPreferencesStore,
} from '@/stores/mediaPreferencesStore';
import { createPlaybackProgressStore } from '@/stores/playbackProgressStore';
import { createPlaybackStore } from '@/stores/playbackStore';

import { createCatalogService, type CatalogService } from './catalog/catalogService';
import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { SleepServices } from './createSleepServices';
import {
  createDownloadService,
  restoreDownloads,
  type DownloadService,
} from './downloads/downloadService';
import { createFileTransfer } from './downloads/fileTransfer';
import { createMediaLoader, type MediaLoader } from './downloads/mediaLoader';
import { createLibraryService, type LibraryService } from './library/libraryService';
import { createPlaybackService, type PlaybackService } from './playback/playbackService';
import { startPlaybackTriggers } from './playback/playbackTriggers';
import { createSpeechService, type SpeechService } from './speech/speechService';

export interface MediaServices {
  catalog: CatalogService;
  downloads: DownloadService;
  library: LibraryService;
  mediaLoader: MediaLoader;
  mediaPreferencesStore: MediaPreferencesStore;
  playback: PlaybackService;
  speech: SpeechService;
}

export async function createMediaServices(
  services: CoreServices & SleepServices & AccountServices,
): Promise<MediaServices> {
  const { platform, database, onDispose } = services;
  const downloadRepository = createDownloadRepository(database);
  const dependencies = {
    ...platform,
    ...services,
    downloadRepository,
    libraryRepository: createLibraryRepository(database),
    transferFile: createFileTransfer({ ...platform, ...services }),
    alarmStore: services.alarm.store,
    downloadStore: createDownloadStore(await restoreDownloads({ ...platform, downloadRepository })),
    limitsStore: services.entitlement.store,
    localeStore: services.locale.store,
    mediaPreferencesStore: await createMediaPreferencesStore(platform),
    playbackStore: createPlaybackStore(),
    progressStore: createPlaybackProgressStore(),
    trackingStore: services.tracking.store,
  };

  const catalog = await createCatalogService(dependencies);
  const media = {
    catalog,
    downloads: createDownloadService({ ...dependencies, catalog }),
    library: await createLibraryService(dependencies),
    mediaLoader: createMediaLoader(dependencies),
    mediaPreferencesStore: dependencies.mediaPreferencesStore,
    speech: createSpeechService(dependencies),
  };
  const playback = createPlaybackService({ ...dependencies, ...media });

  onDispose(catalog.dispose);
  onDispose(media.downloads.dispose);
  onDispose(playback.stop);
  onDispose(startPlaybackTriggers({ ...dependencies, playback }));

  return { ...media, playback };
}
