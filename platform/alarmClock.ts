import pLimit from 'p-limit';

import { ALARM_EXPIRY_MS } from '@/domain/alarm/smartAlarm';
import { SECOND_MS } from '@/domain/time/units';
import {
  alarmClockModule,
  type NativeAlarmPresentation,
  type NativeAlarmTiming,
} from '@/modules/alarm-clock';
import type { AlarmProblem } from '@/types/alarm';
import type {
  AlarmActionEvent,
  AlarmClock,
  AlarmOptions,
  AlarmRequest,
} from '@/types/platform/alarm';
import type { Unsubscribe } from '@/types/platform/system';

import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';

const FADE_IN_MS = 30 * SECOND_MS;
const MINIMUM_VOLUME_FRACTION = 0.3;

function toNativeArguments(request: AlarmRequest): [NativeAlarmPresentation, NativeAlarmTiming] {
  const { at, toneId, snoozePolicy, ...text } = request;
  return [
    { ...text, soundName: `alarm_${toneId}`, fadeInMs: FADE_IN_MS },
    { ...snoozePolicy, atMs: at, maxDelayMs: ALARM_EXPIRY_MS },
  ];
}

async function fixProblem(problem: AlarmProblem): Promise<void> {
  const canPrompt =
    problem === 'notificationsDenied' && (await getNotificationPermission()) === 'undetermined';
  if (canPrompt) await requestNotificationPermission();
  else await alarmClockModule.fixProblem(problem);
}

export function createAlarmClock(): AlarmClock {
  const enqueueCommand = pLimit(1);
  const enqueueDelivery = pLimit(1);
  let deferredRing: AlarmOptions | null = null;

  /** A caller that has not seen every press may be ringing an alarm that is already answered. */
  async function ringOrDefer(options: AlarmOptions): Promise<void> {
    const hasPendingActions = (await alarmClockModule.getPendingActions()).length > 0;
    deferredRing = hasPendingActions ? options : null;
    if (hasPendingActions) return;
    await alarmClockModule.ring(...toNativeArguments({ ...options, at: Date.now() }));
  }

  async function retryDeferredRing(): Promise<void> {
    if (deferredRing) await ringOrDefer(deferredRing);
  }

  function scheduleAlarm(request: AlarmRequest): Promise<void> {
    // A snooze that is delivered late has already elapsed, and its alarm must keep ringing.
    if (request.at <= Date.now()) return ringOrDefer(request);
    deferredRing = null;
    return alarmClockModule.schedule(...toNativeArguments(request));
  }

  function cancelAlarm(): Promise<void> {
    deferredRing = null;
    return alarmClockModule.cancel();
  }

  function subscribeToActions(listener: (event: AlarmActionEvent) => Promise<void>): Unsubscribe {
    let isSubscribed = true;

    async function deliverActions(): Promise<void> {
      for (const event of await alarmClockModule.getPendingActions()) {
        if (!isSubscribed) return;
        // Acknowledged last, so that a process killed in between receives the press again.
        await listener(event).finally(() => alarmClockModule.acknowledgeAction(event.at));
      }
      await enqueueCommand(retryDeferredRing);
    }

    const subscription = alarmClockModule.addListener('onAlarmActionAdded', () =>
      enqueueDelivery(deliverActions),
    );
    void enqueueDelivery(deliverActions);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }

  return {
    schedule: (request) => enqueueCommand(scheduleAlarm, request),
    cancel: () => enqueueCommand(cancelAlarm),
    ring: (presentation) => enqueueCommand(ringOrDefer, presentation),
    getProblems: () => alarmClockModule.getProblems(MINIMUM_VOLUME_FRACTION),
    fixProblem,
    subscribeToActions,
  };
}
