import type { Availability, CatalogStatus, CatalogTrack } from '@/types/media';

import { isBundled } from './tracks';
import { isTrackLocked, type Limits } from '../entitlement/limits';

interface AvailabilityContext {
  limits: Limits;
  catalogStatus: CatalogStatus;
  isDownloaded: boolean;
}

export function isServerUnavailable(status: CatalogStatus): status is 'offline' | 'unreachable' {
  return status === 'offline' || status === 'unreachable';
}

export function getAvailability(
  track: CatalogTrack,
  { limits, catalogStatus, isDownloaded }: AvailabilityContext,
): Availability {
  if (isTrackLocked(track, limits)) return 'locked';
  if (isBundled(track) || isDownloaded) return 'playable';
  return isServerUnavailable(catalogStatus) ? 'unavailableOffline' : 'playable';
}
