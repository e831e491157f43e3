import { sleepTrackingModule } from '@/modules/sleep-tracking';
import type { BackgroundExecution } from '@/types/platform/tracking';

export function createBackgroundExecution(): BackgroundExecution {
  return {
    needsScreenOn: () => false,
    start: ({ notificationTitle, usesMicrophone }) =>
      sleepTrackingModule.startService(notificationTitle, usesMicrophone),
    stop: () => sleepTrackingModule.stopService(),
  };
}
