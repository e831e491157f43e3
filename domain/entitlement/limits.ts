import type { Track } from '@/types/catalog';
import type { Entitlement } from '@/types/entitlement';
import type { Mix } from '@/types/mix';
import type { LocalDate, Timestamp } from '@/types/time';

import { getTrailingRange } from '../time/localDate';

/** What the user's membership allows. Every free and premium limit is decided in this module. */
export interface Limits {
  isPremium: boolean;
  maxMixLayerCount: number;
  maxSavedMixCount: number;
  /** Null when the whole history is visible. */
  historyDayCount: number | null;
  canPlayPremiumTracks: boolean;
  canViewDashboard: boolean;
  canViewDetailedCoaching: boolean;
  canExport: boolean;
  hasPrioritySupport: boolean;
}

export const FREE_LIMITS = {
  isPremium: false,
  maxMixLayerCount: 3,
  maxSavedMixCount: 3,
  historyDayCount: 14,
  canPlayPremiumTracks: false,
  canViewDashboard: false,
  canViewDetailedCoaching: false,
  canExport: false,
  hasPrioritySupport: false,
} satisfies Limits;

export const PREMIUM_LIMITS = {
  isPremium: true,
  maxMixLayerCount: Infinity,
  maxSavedMixCount: Infinity,
  historyDayCount: null,
  canPlayPremiumTracks: true,
  canViewDashboard: true,
  canViewDetailedCoaching: true,
  canExport: true,
  hasPrioritySupport: true,
} satisfies Limits;

/** A cached entitlement holds until `expiresAt` and no longer, with or without a network. */
export function getLimits(entitlement: Entitlement | null, time: Timestamp): Limits {
  if (!entitlement?.premium) return FREE_LIMITS;
  const hasExpired = entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= time;
  return hasExpired ? FREE_LIMITS : PREMIUM_LIMITS;
}

export function isTrackLocked(track: Pick<Track, 'premium'>, limits: Limits): boolean {
  return track.premium && !limits.canPlayPremiumTracks;
}

export function isDateLocked(date: LocalDate, today: LocalDate, limits: Limits): boolean {
  if (limits.historyDayCount === null) return false;
  return date < getTrailingRange(today, limits.historyDayCount).firstDate;
}

/** `index` is the mix's position in My Mixes. */
export function isMixReadOnly(mix: Pick<Mix, 'layers'>, index: number, limits: Limits): boolean {
  return index >= limits.maxSavedMixCount || mix.layers.length > limits.maxMixLayerCount;
}
