import pLimit from 'p-limit';

import { listReminderTimes } from '@/domain/coaching/reminderTimes';
import { getLocalDate } from '@/domain/time/zonedTime';
import { getLatestEnd } from '@/domain/tracking/sessionLifecycle';
import { i18n } from '@/i18n';
import type { BedtimeReminderStore } from '@/stores/bedtimeReminderStore';
import type { HistoryStore } from '@/stores/historyStore';
import type { LocaleStore } from '@/stores/localeStore';
import type { ProfileStore } from '@/stores/profileStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { PlatformServices } from '@/types/platform';

import type { CoachService } from './coachService';

interface Dependencies extends Pick<PlatformServices, 'clock' | 'logger' | 'notifier'> {
  coach: CoachService;
  reminderStore: BedtimeReminderStore;
  historyStore: HistoryStore;
  localeStore: LocaleStore;
  profileStore: ProfileStore;
  trackingStore: TrackingStore;
}

/** Keeps two weeks of reminders scheduled, so that they continue while the app stays closed. */
export interface BedtimeReminderService {
  store: BedtimeReminderStore;
  /** Enabling asks for the notification permission; without it, nothing is scheduled. */
  setEnabled(isEnabled: boolean): Promise<void>;
  dispose(): Promise<void>;
}

export function createBedtimeReminderService(dependencies: Dependencies): BedtimeReminderService {
  const { clock, logger, notifier, coach } = dependencies;
  const { reminderStore, historyStore, localeStore, profileStore, trackingStore } = dependencies;
  const enqueue = pLimit(1);

  async function cancelReminders(): Promise<void> {
    const { notificationIds } = reminderStore.getState();
    for (const id of notificationIds) await notifier.cancel(id);
    reminderStore.setState({ notificationIds: [] });
  }

  async function scheduleReminders(): Promise<void> {
    const timeZone = clock.getTimeZone();
    const { bedtimeMinute } = await coach.loadTonightPlan(getLocalDate(clock.getTime(), timeZone));
    const time = localeStore.getState().formatter.formatMinuteOfDay(bedtimeMinute);
    const body = i18n.t('coach.reminder.notification', { time });
    // A user who is already tracking needs no reminder tonight.
    const { session } = trackingStore.getState();
    const after = session ? getLatestEnd(session) : clock.getTime();
    for (const reminderTime of listReminderTimes(bedtimeMinute, after, timeZone)) {
      const id = await notifier.schedule(reminderTime, body);
      if (id === null) return;
      reminderStore.setState((state) => ({ notificationIds: [...state.notificationIds, id] }));
    }
  }

  async function replaceReminders(): Promise<void> {
    await cancelReminders();
    if (reminderStore.getState().isEnabled) await scheduleReminders();
  }

  function requestRefresh(): void {
    // A restored backup has the preference but no profile. A pending refresh covers this change.
    const isActive = reminderStore.getState().isEnabled && profileStore.getState().profile !== null;
    if (!isActive || enqueue.pendingCount > 0) return;
    enqueue(replaceReminders).catch((error) =>
      logger.logError('Scheduling the bedtime reminders failed.', error),
    );
  }

  const subscriptions = [
    historyStore.subscribe(requestRefresh),
    profileStore.subscribe(requestRefresh),
    // Also fires on each return to the foreground, which covers time zone and permission changes.
    localeStore.subscribe(requestRefresh),
    trackingStore.subscribe((state, previousState) => {
      if (state.session?.id !== previousState.session?.id) requestRefresh();
    }),
  ];
  requestRefresh();

  return {
    store: reminderStore,
    setEnabled(isEnabled) {
      reminderStore.setState({ isEnabled });
      return enqueue(async () => {
        if (isEnabled) await notifier.requestPermission();
        await replaceReminders();
      });
    },
    async dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // Drains the queue, so that nothing is scheduled or stored after disposal.
      await enqueue(() => undefined);
    },
  };
}
