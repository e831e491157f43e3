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

/** The choices of Session Setup, remembered from night to night. */
export interface SessionSetup {
  isAlarmOn: boolean;
  wakeTime: TimeOfDay;
  smartWindowMin: number;
  toneId: AlarmToneId;
  isSnoreRecordingOn: boolean;
  sound: SessionSound | null;
}
