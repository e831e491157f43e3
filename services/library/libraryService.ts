import type { LibraryRepository } from '@/database/libraryRepository';
import { createLibraryStore, type LibraryStore } from '@/stores/libraryStore';
import type { ListeningProgress } from '@/types/library';
import type { PlatformServices } from '@/types/platform';
import { setEntry } from '@/utils/immutableMap';

interface Dependencies extends Pick<PlatformServices, 'clock' | 'logger'> {
  libraryRepository: LibraryRepository;
}

type ProgressUpdate = Pick<ListeningProgress, 'positionSec'> &
  Partial<Pick<ListeningProgress, 'isCompleted' | 'didFallAsleep'>>;

/** The listener's favorites and resume positions. */
export interface LibraryService {
  store: LibraryStore;
  toggleFavorite(trackId: string): Promise<void>;
  getResumeSec(trackId: string): number;
  /** Updates the store at once. A failed write is logged, so that it never interrupts playback. */
  saveProgress(trackId: string, update: ProgressUpdate): void;
}

export async function createLibraryService({
  clock,
  logger,
  libraryRepository,
}: Dependencies): Promise<LibraryService> {
  const store = createLibraryStore(
    await libraryRepository.listFavoriteIds(),
    await libraryRepository.listProgress(),
  );

  return {
    store,
    async toggleFavorite(trackId) {
      const isFavorite = store.getState().favoriteIds.includes(trackId);
      if (isFavorite) await libraryRepository.deleteFavorite(trackId);
      else await libraryRepository.saveFavorite({ trackId, addedAt: clock.getTime() });
      store.setState({ favoriteIds: await libraryRepository.listFavoriteIds() });
    },
    getResumeSec: (trackId) => store.getState().progressByTrackId.get(trackId)?.positionSec ?? 0,
    saveProgress(trackId, update) {
      const { progressByTrackId } = store.getState();
      const progress = {
        trackId,
        isCompleted: progressByTrackId.get(trackId)?.isCompleted ?? false,
        didFallAsleep: false,
        updatedAt: clock.getTime(),
        ...update,
      };
      store.setState({ progressByTrackId: setEntry(progressByTrackId, trackId, progress) });
      libraryRepository
        .saveProgress(progress)
        .catch((error) => logger.logError(`Saving the progress of "${trackId}" failed.`, error));
    },
  };
}
