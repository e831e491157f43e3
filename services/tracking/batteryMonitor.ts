import { getLowBatteryPercent } from '@/domain/tracking/batteryWarning';
import { i18n } from '@/i18n';
import type { TrackingStore } from '@/stores/trackingStore';
import type { PlatformServices } from '@/types/platform';
import type { Unsubscribe } from '@/types/platform/system';

interface Dependencies extends Pick<PlatformServices, 'battery' | 'clock' | 'logger' | 'notifier'> {
  trackingStore: TrackingStore;
}

/** Checks the battery after every epoch, and notifies once a session when it runs low. */
export function startBatteryMonitor(dependencies: Dependencies): Unsubscribe {
  const { battery, clock, logger, notifier, trackingStore } = dependencies;
  let notifiedSessionId: string | null = null;

  async function checkBattery(sessionId: string): Promise<void> {
    const percent = getLowBatteryPercent(await battery.getStatus());
    if (percent === null || notifiedSessionId === sessionId) return;
    notifiedSessionId = sessionId;
    await notifier.schedule(clock.getTime(), i18n.t('tracking.lowBattery', { percent }));
  }

  return trackingStore.subscribe(({ session, epochCount }, previousState) => {
    if (session === null || epochCount === previousState.epochCount) return;
    checkBattery(session.id).catch((error) =>
      logger.logError('Checking the battery failed.', error),
    );
  });
}
