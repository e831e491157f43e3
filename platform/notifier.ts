import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/domain/time/units';
import type { Notifier } from '@/types/platform/alarm';
import type { Timestamp } from '@/types/time';

import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';

const CHANNEL_ID = 'general';
/** The app's name, which is the same in every language. */
const CHANNEL_NAME = 'Moonwake';
/** iOS truncates a trigger's date to seconds and rejects one that has passed. */
const MINIMUM_DELAY_MS = 2 * SECOND_MS;

function buildTrigger(at: Timestamp): Notifications.NotificationTriggerInput {
  if (at - Date.now() < MINIMUM_DELAY_MS) return { channelId: CHANNEL_ID };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID };
}

async function createSilentChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: CHANNEL_NAME,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
  });
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    requestPermission: async () => (await requestNotificationPermission()) === 'granted',
    async schedule(at, body) {
      if ((await getNotificationPermission()) !== 'granted') return null;
      if (Platform.OS === 'android') await createSilentChannel();
      return Notifications.scheduleNotificationAsync({
        content: { body, sound: false },
        trigger: buildTrigger(at),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
