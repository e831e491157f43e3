import type { AlarmProblem } from '@/types/alarm';
import type { Phase } from '@/types/epoch';

import type { AudioScene } from '../signals/audioSimulator';

/** The circumstances of the simulated phone, set by the dev menu and by tests. */
export interface PhoneConditions {
  motion: 'mattress' | 'nightstand' | 'noSamples';
  roomSound: AudioScene | 'zeros' | 'noSamples';
  /** Replaces the live classifier's result. The final pass still uses the signals. */
  forcedPhase: Phase | null;
  batteryPercent: number;
  isCharging: boolean;
  isOnline: boolean;
  alarmProblem: AlarmProblem | null;
  /** True behaves like iOS, which suspends a locked app that is not recording. */
  needsMicrophoneWhenLocked: boolean;
}

export const DEFAULT_CONDITIONS: PhoneConditions = {
  motion: 'mattress',
  roomSound: 'quiet',
  forcedPhase: null,
  batteryPercent: 80,
  isCharging: false,
  isOnline: true,
  alarmProblem: null,
  needsMicrophoneWhenLocked: false,
};
