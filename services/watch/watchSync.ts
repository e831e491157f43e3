import { z } from 'zod';

import { getSnoozePolicy } from '@/domain/alarm/smartAlarm';
import type { AlarmStore } from '@/stores/alarmStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { Alarm } from '@/types/alarm';
import type { AlarmActionEvent } from '@/types/platform/alarm';
import type { Clock, Logger, Unsubscribe } from '@/types/platform/system';
import type { WatchAlarm, WatchLink, WatchMessage } from '@/types/platform/watch';

interface Dependencies {
  watchLink: WatchLink;
  logger: Logger;
  clock: Clock;
  alarmStore: AlarmStore;
  trackingStore: TrackingStore;
  answerAlarm(event: AlarmActionEvent): Promise<void>;
}

const messageSchema: z.ZodType<WatchMessage> = z.object({
  sessionId: z.string(),
  snoozeCount: z.int().nonnegative(),
  action: z.enum(['snooze', 'dismiss']),
  at: z.int().positive(),
});

function buildWatchAlarm(alarm: Alarm): WatchAlarm {
  const { remainingSnoozeCount, snoozeDurationMs } = getSnoozePolicy(alarm);
  return {
    sessionId: alarm.sessionId,
    snoozeCount: alarm.snoozeCount,
    windowStart: alarm.windowStart,
    ringAt: alarm.ringAt,
    ringingSince: alarm.ringingSince,
    remainingSnoozeCount,
    snoozeDurationMs,
  };
}

function mirrorState(dependencies: Dependencies): Unsubscribe {
  const { watchLink, logger, clock, alarmStore, trackingStore } = dependencies;
  let sentJson: string | null = null;

  function sendChangedState(): void {
    const { alarm } = alarmStore.getState();
    const isTracking = trackingStore.getState().session !== null;
    const state = { isTracking, alarm: alarm && buildWatchAlarm(alarm) };
    const json = JSON.stringify(state);
    if (json === sentJson) return;
    sentJson = json;
    watchLink.sendState({ ...state, sentAt: clock.getTime() }).catch((error) => {
      // The next store update retries; during tracking there is one per epoch.
      sentJson = null;
      logger.logError('Sending the state to the watch failed.', error);
    });
  }

  sendChangedState();
  const unsubscribeFromAlarm = alarmStore.subscribe(sendChangedState);
  const unsubscribeFromTracking = trackingStore.subscribe(sendChangedState);
  return () => {
    unsubscribeFromAlarm();
    unsubscribeFromTracking();
  };
}

function isLate(message: WatchMessage, alarm: Alarm | null): boolean {
  if (message.sessionId !== alarm?.sessionId) return true;
  // A higher `snoozeCount` is not late: the watch snoozed while the phone was out of reach.
  return message.action === 'snooze' && message.snoozeCount < alarm.snoozeCount;
}

function forwardActions(dependencies: Dependencies): Unsubscribe {
  const { watchLink, logger, clock, alarmStore, answerAlarm } = dependencies;
  const handledKeys = new Set<string>();

  async function handleMessage(message: WatchMessage): Promise<void> {
    const { sessionId, snoozeCount, action, at } = message;
    const key = `${sessionId}/${snoozeCount}/${action}`;
    if (handledKeys.has(key) || isLate(message, alarmStore.getState().alarm)) return;
    handledKeys.add(key);
    try {
      // A watch clock that runs ahead must not lengthen the snooze.
      await answerAlarm({ action, at: Math.min(at, clock.getTime()) });
    } catch (error) {
      handledKeys.delete(key);
      logger.logError(`Watch action "${action}" failed.`, error);
    }
  }

  return watchLink.subscribeToMessages(async (message) => {
    const result = messageSchema.safeParse(message);
    if (result.success) await handleMessage(result.data);
    else logger.logError('The watch sent a malformed message.', result.error);
  });
}

/** Mirrors the alarm and the tracking status to the watch, and applies its Snooze and Dismiss. */
export function startWatchSync(dependencies: Dependencies): Unsubscribe {
  const stopForwarding = forwardActions(dependencies);
  const stopMirroring = mirrorState(dependencies);
  return () => {
    stopForwarding();
    stopMirroring();
  };
}
