import type { TimeOfDay, Timestamp } from './time';

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MIN_GOAL_HOURS = 4;
export const MAX_GOAL_HOURS = 12;

export interface SleepSchedule {
  goalHours: number;
  targetBedtime: TimeOfDay;
  targetWake: TimeOfDay;
}

export interface Profile extends SleepSchedule {
  id: string;
  language: Language;
  createdAt: Timestamp;
}
