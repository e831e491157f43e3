import { sleepTrackingModule } from '@/modules/sleep-tracking';
import type { LiveStatus } from '@/types/platform/tracking';

export function createLiveStatus(): LiveStatus {
  return {
    show({ start, title, phaseText, alarmText }) {
      const text = phaseText === null ? alarmText : `${phaseText} · ${alarmText}`;
      return sleepTrackingModule.updateNotification(title, text, start);
    },
    // Android removes the notification when the tracking service stops or its process dies.
    hide: () => Promise.resolve(),
  };
}
