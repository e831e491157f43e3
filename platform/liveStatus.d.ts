import type { LiveStatus } from '@/types/platform/tracking';

/** Metro resolves this module to liveStatus.ios.ts or liveStatus.android.ts. */
export function createLiveStatus(): LiveStatus;
