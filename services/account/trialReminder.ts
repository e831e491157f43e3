import pLimit from 'p-limit';

import { getTrialReminderTime } from '@/domain/entitlement/membership';
import { i18n } from '@/i18n';
import type { AccountStore } from '@/stores/accountStore';
import type { LocaleStore } from '@/stores/localeStore';
import type { TrialReminderStore } from '@/stores/trialReminderStore';
import type { PlatformServices } from '@/types/platform';

type PlatformDependency = 'appLifecycle' | 'clock' | 'logger' | 'notifier';

interface Dependencies extends Pick<PlatformServices, PlatformDependency> {
  accountStore: AccountStore;
  localeStore: LocaleStore;
  trialReminderStore: TrialReminderStore;
}

/** Keeps one notification scheduled for a day before the trial ends. */
export interface TrialReminder {
  /** Never rejects. A refusal skips the reminder. */
  requestPermission(): Promise<void>;
  dispose(): Promise<void>;
}

export function createTrialReminder(dependencies: Dependencies): TrialReminder {
  const { appLifecycle, clock, logger, notifier } = dependencies;
  const { accountStore, localeStore, trialReminderStore } = dependencies;
  const enqueue = pLimit(1);
  let isDisposed = false;

  function logFailure(error: unknown): void {
    logger.logError('Scheduling the trial reminder failed.', error);
  }

  async function scheduleNotification(): Promise<void> {
    const { entitlement } = accountStore.getState();
    // Signing out clears the entitlement, but the app store still charges when the trial ends.
    if (isDisposed || entitlement === null) return;
    const at = getTrialReminderTime(entitlement, clock.getTime());
    const body = i18n.t('paywall.trialReminder');
    const { notification } = trialReminderStore.getState();
    if (notification?.at === at && notification.body === body) return;

    if (notification) {
      await notifier.cancel(notification.id);
      trialReminderStore.setState({ notification: null });
    }
    if (at === null) return;
    const id = await notifier.schedule(at, body);
    if (id !== null) trialReminderStore.setState({ notification: { id, at, body } });
  }

  const updateReminder = (): Promise<void> => enqueue(scheduleNotification).catch(logFailure);

  const subscriptions = [
    accountStore.subscribe(updateReminder),
    localeStore.subscribe(updateReminder),
    // The notification permission may have been granted since the last attempt.
    appLifecycle.subscribe(updateReminder),
  ];

  return {
    async requestPermission() {
      await notifier.requestPermission().catch(logFailure);
      await updateReminder();
    },
    async dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // Waits for an update in progress.
      await enqueue(() => {});
    },
  };
}
