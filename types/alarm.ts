import type { Timestamp } from './time';

/** Each has a file `assets/tones/alarm_<id>.wav`. */
export const ALARM_TONE_IDS = ['sunrise', 'chimes', 'harp', 'marimba', 'music_box'] as const;
export type AlarmToneId = (typeof ALARM_TONE_IDS)[number];

export type AlarmAction = 'snooze' | 'dismiss';

export interface AlarmWindow {
  /** The earliest time at which a Light or Awake phase rings the alarm. */
  windowStart: Timestamp;
  /** The time at which the alarm rings in any phase. */
  ringAt: Timestamp;
}

export interface Alarm extends AlarmWindow {
  sessionId: string;
  toneId: AlarmToneId;
  snoozeCount: number;
  /** Null while the alarm waits. */
  ringingSince: Timestamp | null;
  /** The phase that made the alarm ring before `ringAt`. */
  triggerPhase: 'light' | 'awake' | null;
}

/** A condition of the phone that could keep the alarm from waking the user. */
export type AlarmProblem =
  | 'alarmsDenied'
  | 'notificationsDenied'
  | 'fullScreenDenied'
  | 'batteryRestricted'
  | 'volumeLow'
  | 'silentModeApplies';
