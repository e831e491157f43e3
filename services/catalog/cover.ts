import { getCategoryArt } from '@/data/soundCategories';
import type { DownloadState } from '@/stores/downloadStore';
import type { CatalogTrack } from '@/types/media';

import type { ApiClient } from '../api/apiClient';

/** A URI or a bundled asset's identifier. A track without a cover takes its category's art. */
export function resolveCover(
  track: CatalogTrack,
  { completed }: DownloadState,
  api: ApiClient,
): string | number {
  const bundledCover = 'coverAssetId' in track.origin ? track.origin.coverAssetId : null;
  const serverCover = track.coverUrl === null ? null : api.resolveUrl(track.coverUrl);
  return (
    bundledCover ??
    completed.get(track.id)?.coverUri ??
    serverCover ??
    getCategoryArt(track.category)
  );
}
