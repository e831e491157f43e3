import { BUNDLED_TRACKS } from '@/data/bundledTracks.generated';
import { getAvailability, isServerUnavailable } from '@/domain/catalog/availability';
import { fromBundledTrack, fromServerTrack, indexTracks } from '@/domain/catalog/tracks';
import { createCatalogStore, type CatalogStore } from '@/stores/catalogStore';
import type { ConnectivityStore } from '@/stores/connectivityStore';
import type { DownloadStore } from '@/stores/downloadStore';
import type { LimitsStore } from '@/stores/limitsStore';
import type { LocaleStore } from '@/stores/localeStore';
import type { Availability, CatalogStatus, CatalogTrack, TrackRefusal } from '@/types/media';
import type { PlatformServices } from '@/types/platform';

import { readCatalogCache, writeCatalogCache, type CachedCatalog } from './catalogCache';
import type { ApiClient } from '../api/apiClient';

interface Dependencies extends Pick<
  PlatformServices,
  'appLifecycle' | 'keyValueStorage' | 'logger'
> {
  api: ApiClient;
  connectivityStore: ConnectivityStore;
  downloadStore: DownloadStore;
  limitsStore: LimitsStore;
  localeStore: LocaleStore;
}

export interface CatalogService {
  store: CatalogStore;
  findTrack(trackId: string): CatalogTrack | undefined;
  /** The track as the server sent it, which `indexTracks` can translate to any language. */
  findUntranslatedTrack(trackId: string): CatalogTrack | undefined;
  getAvailability(track: CatalogTrack): Availability;
  /** Null for a playable track. An id that the catalog lacks is refused. */
  findRefusal(trackId: string): TrackRefusal | null;
  /** Never rejects: a failure sets the store's `status`. */
  refresh(): Promise<void>;
  dispose(): Promise<void>;
}

/** Resolves with the cached catalog, and revalidates it at launch, foreground and reconnection. */
export async function createCatalogService(dependencies: Dependencies): Promise<CatalogService> {
  const { api, appLifecycle, keyValueStorage, logger } = dependencies;
  const { connectivityStore, downloadStore, limitsStore, localeStore } = dependencies;
  const store = createCatalogStore();
  let cache = await readCatalogCache(keyValueStorage).catch((error): CachedCatalog => {
    logger.logError('Reading the catalog cache failed.', error);
    return { etag: null, tracks: [] };
  });
  let cacheWrite = Promise.resolve();
  let runningRefresh: Promise<void> | null = null;
  let isDisposed = false;

  const findTrack = (id: string): CatalogTrack | undefined => store.getState().tracksById.get(id);

  function getTrackAvailability(track: CatalogTrack): Availability {
    return getAvailability(track, {
      limits: limitsStore.getState().limits,
      catalogStatus: store.getState().status,
      isDownloaded: downloadStore.getState().completed.has(track.id),
    });
  }

  function publishTracks(): void {
    const servedIds = new Set(cache.tracks.map(({ id }) => id));
    const withdrawnDownloads = [...downloadStore.getState().completed.values()]
      .map(({ track }) => track)
      .filter(({ id }) => !servedIds.has(id));
    const tracksById = indexTracks(
      [
        ...cache.tracks.map(fromServerTrack),
        ...withdrawnDownloads,
        ...BUNDLED_TRACKS.map(fromBundledTrack),
      ],
      localeStore.getState().language,
    );
    store.setState({ tracksById, tracks: [...tracksById.values()] });
  }

  function publishStatus(onlineStatus: CatalogStatus): void {
    store.setState({ status: connectivityStore.getState().isOnline ? onlineStatus : 'offline' });
  }

  async function revalidateCache(): Promise<void> {
    const headers = cache.etag === null ? {} : { 'If-None-Match': cache.etag };
    const result = await api.send((client) => client.GET('/tracks', { headers }));
    if (isDisposed) return;
    if (!result.isOk) return publishStatus(result.code === 'notModified' ? 'ready' : 'unreachable');
    cache = { etag: result.headers.get('ETag'), tracks: result.data.tracks };
    publishTracks();
    publishStatus('ready');
    cacheWrite = writeCatalogCache(keyValueStorage, cache).catch((error) =>
      logger.logError('Writing the catalog cache failed.', error),
    );
    await cacheWrite;
  }

  function refresh(): Promise<void> {
    runningRefresh ??= revalidateCache()
      .catch((error) => {
        logger.logError('The response of GET /tracks is not a catalog.', error);
        publishStatus('unreachable');
      })
      .finally(() => (runningRefresh = null));
    return runningRefresh;
  }

  function reconnect(): void {
    publishStatus('loading');
    if (connectivityStore.getState().isOnline) void refresh();
  }

  publishTracks();
  reconnect();
  const subscriptions = [
    connectivityStore.subscribe(({ isOnline }, previous) => {
      if (isOnline !== previous.isOnline) reconnect();
    }),
    localeStore.subscribe(({ language }, previous) => {
      if (language !== previous.language) publishTracks();
    }),
    appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) void refresh();
    }),
  ];

  return {
    store,
    refresh,
    findTrack,
    findUntranslatedTrack(trackId) {
      const track = cache.tracks.find(({ id }) => id === trackId);
      return track && fromServerTrack(track);
    },
    getAvailability: getTrackAvailability,
    findRefusal(trackId) {
      const track = findTrack(trackId);
      if (!track)
        return isServerUnavailable(store.getState().status) ? 'unavailableOffline' : 'failed';
      const availability = getTrackAvailability(track);
      return availability === 'playable' ? null : availability;
    },
    async dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await cacheWrite;
    },
  };
}
