import pLimit from 'p-limit';

import { i18n } from '@/i18n';
import { describeAlarm } from '@/i18n/alarmText';
import type { AlarmStore } from '@/stores/alarmStore';
import type { LocaleStore } from '@/stores/localeStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { PlatformServices } from '@/types/platform';
import type { Unsubscribe } from '@/types/platform/system';

interface Dependencies extends Pick<PlatformServices, 'liveStatus' | 'logger'> {
  alarmStore: AlarmStore;
  localeStore: LocaleStore;
  trackingStore: TrackingStore;
}

/** Mirrors the session on the lock screen. */
export function startLiveStatusUpdates(dependencies: Dependencies): Unsubscribe {
  const { liveStatus, logger, alarmStore, localeStore, trackingStore } = dependencies;
  const enqueue = pLimit(1);

  function showCurrentStatus(): Promise<void> {
    const { session, phase } = trackingStore.getState();
    if (session === null) return liveStatus.hide();
    return liveStatus.show({
      start: session.start,
      title: i18n.t('tracking.title'),
      phaseText: phase && i18n.t(`sleep.phaseDescriptions.${phase}`),
      alarmText: describeAlarm(alarmStore.getState().alarm, localeStore.getState().formatter),
    });
  }

  function scheduleUpdate(): void {
    enqueue(showCurrentStatus).catch((error) =>
      logger.logError('Updating the live status failed.', error),
    );
  }

  scheduleUpdate();
  const subscriptions = [
    trackingStore.subscribe(scheduleUpdate),
    alarmStore.subscribe(scheduleUpdate),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
