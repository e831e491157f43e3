import type { AlarmToneId } from './alarm';
import type { TimeOfDay } from './time';

export const MAX_SMART_WINDOW_MIN = 45;

/** What plays while the user falls asleep. */
export interface SessionSound {
  type: 'mix' | 'track';
  id: string;
  title: string;
  timerMin: number | null;
}

interface AlarmChoice {
  isAlarmOn: boolean;
  wakeTime: TimeOfDay;
  smartWindowMin: number;
}

/** The choices of Session Setup, remembered from night to night. */
export interface SessionSetup extends AlarmChoice {
  /** Restored after a nap. Null until a night follows the latest change of the usual wake time. */
  nightAlarm: AlarmChoice | null;
  toneId: AlarmToneId;
  isSnoreRecordingOn: boolean;
  sound: SessionSound | null;
}
