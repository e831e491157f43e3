import type { LiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';

import { HOUR_MS } from '@/domain/time/units';
import { EPOCH_MS } from '@/types/epoch';
import type { LiveStatus, LiveStatusContent } from '@/types/platform/tracking';
import { trackingActivity } from '@/widgets/TrackingActivity';

/** iOS can discard background updates. The layout hides a phase that is older than this. */
const PHASE_TTL_MS = 3 * EPOCH_MS;
/** iOS then ends the activity, and leaves its last content on the lock screen. */
const ACTIVITY_LIFETIME_MS = 8 * HOUR_MS;
const DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
const DISMISSED_ERROR_CODE = 'ERR_LIVE_ACTIVITY_NOT_FOUND';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

async function endActivity(activity: LiveActivity<LiveStatusContent>): Promise<void> {
  try {
    await activity.end('immediate');
  } catch (error) {
    if (!hasErrorCode(error, DISMISSED_ERROR_CODE)) throw error;
  }
}

export function createLiveStatus(): LiveStatus {
  // `getInstances` omits an activity that iOS has ended but still displays.
  let startedActivity: LiveActivity<LiveStatusContent> | null = null;

  function startActivity(content: LiveStatusContent, staleDate: Date): void {
    // An activity that the user removed stays removed, and iOS refuses a start in the background.
    if (startedActivity !== null || AppState.currentState === 'background') return;
    try {
      startedActivity = trackingActivity.start(content, undefined, staleDate);
    } catch (error) {
      if (!hasErrorCode(error, DISABLED_ERROR_CODE)) throw error;
    }
  }

  return {
    async show(status) {
      const staleDate = new Date(Date.now() + PHASE_TTL_MS);
      const canBeLastUpdate = staleDate.getTime() >= status.start + ACTIVITY_LIFETIME_MS;
      const content = canBeLastUpdate ? { ...status, phaseText: null } : status;
      const activity = trackingActivity.getInstances().at(0);
      if (activity) await activity.update(content, staleDate);
      else startActivity(content, staleDate);
    },
    async hide() {
      const activities = startedActivity ? [startedActivity] : trackingActivity.getInstances();
      startedActivity = null;
      await Promise.all(activities.map(endActivity));
    },
  };
}
