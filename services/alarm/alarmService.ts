import pLimit from 'p-limit';

import type { AlarmRepository } from '@/database/alarmRepository';
import {
  advanceAlarm,
  countRemainingSnoozes,
  getSnoozePolicy,
  hasAlarmExpired,
  snoozeAlarm,
} from '@/domain/alarm/smartAlarm';
import { i18n } from '@/i18n';
import type { AlarmStore } from '@/stores/alarmStore';
import type { Alarm } from '@/types/alarm';
import type { Phase } from '@/types/epoch';
import type { PlatformServices } from '@/types/platform';
import type { AlarmOptions } from '@/types/platform/alarm';
import type { Timestamp } from '@/types/time';

interface Dependencies extends Pick<PlatformServices, 'alarmClock' | 'clock'> {
  alarmRepository: AlarmRepository;
  alarmStore: AlarmStore;
}

/** Keeps the store, the database and the operating system's alarm in the same state. */
export interface AlarmService {
  store: AlarmStore;
  setAlarm(alarm: Pick<Alarm, 'sessionId' | 'toneId' | 'windowStart' | 'ringAt'>): Promise<void>;
  cancelAlarm(): Promise<void>;
  snoozeAlarm(pressedAt: Timestamp): Promise<void>;
  /** Rings, snoozes or drops the alarm if the time and the live `phase` call for it. */
  checkAlarm(phase: Phase | null): Promise<void>;
  /** Takes over the alarm that an earlier process scheduled. */
  restoreAlarm(): Promise<void>;
}

function buildAlarmOptions(alarm: Alarm): AlarmOptions {
  return {
    toneId: alarm.toneId,
    title: i18n.t('alarm.notificationTitle'),
    body: i18n.t('alarm.timeToWake'),
    snoozeLabel: countRemainingSnoozes(alarm) > 0 ? i18n.t('alarm.snooze') : null,
    dismissLabel: i18n.t('alarm.dismiss'),
    snoozePolicy: getSnoozePolicy(alarm),
  };
}

export function createAlarmService(dependencies: Dependencies): AlarmService {
  const { alarmClock, clock, alarmRepository, alarmStore } = dependencies;
  const enqueue = pLimit(1);

  function updateAlarmClock(alarm: Alarm | null): Promise<void> {
    if (alarm === null) return alarmClock.cancel();
    const options = buildAlarmOptions(alarm);
    if (alarm.ringingSince !== null) return alarmClock.ring(options);
    return alarmClock.schedule({ ...options, at: alarm.ringAt });
  }

  async function replaceAlarm(alarm: Alarm | null): Promise<void> {
    alarmStore.setState({ alarm });
    // In parallel, so that a failed database write cannot keep the alarm from ringing or stopping.
    await enqueue(() => Promise.all([updateAlarmClock(alarm), alarmRepository.replace(alarm)]));
  }

  async function applyTransition(transition: (alarm: Alarm) => Alarm | null): Promise<void> {
    const { alarm } = alarmStore.getState();
    const nextAlarm = alarm && transition(alarm);
    if (nextAlarm !== alarm) await replaceAlarm(nextAlarm);
  }

  return {
    store: alarmStore,
    setAlarm: (alarm) =>
      replaceAlarm({ ...alarm, snoozeCount: 0, ringingSince: null, triggerPhase: null }),
    cancelAlarm: () => replaceAlarm(null),
    snoozeAlarm: (pressedAt) => applyTransition((alarm) => snoozeAlarm(alarm, pressedAt)),
    checkAlarm: (phase) => applyTransition((alarm) => advanceAlarm(alarm, clock.getTime(), phase)),
    async restoreAlarm() {
      const alarm = await alarmRepository.find();
      if (alarm === null) return;
      const time = clock.getTime();
      const isDue = alarm.ringingSince !== null || time >= alarm.ringAt;
      if (hasAlarmExpired(alarm, time)) await replaceAlarm(null);
      else if (isDue) await replaceAlarm({ ...alarm, ringingSince: time });
      else await replaceAlarm(alarm);
    },
  };
}
