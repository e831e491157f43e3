import type { Timestamp } from './time';

export const MAX_VOLUME = 100;
export const MAX_MIX_NAME_LENGTH = 40;

/** Null turns the timer off. */
export const TIMER_OPTIONS_MIN = [null, 15, 30, 60, 90, 480] as const;

export interface MixLayer {
  trackId: string;
  volume: number;
}

export interface Mix {
  id: string;
  name: string;
  order: number;
  masterVolume: number;
  timerMin: number | null;
  isDriftOn: boolean;
  layers: MixLayer[];
  createdAt: Timestamp;
}

export type MixSettings = Pick<Mix, 'layers' | 'masterVolume' | 'timerMin' | 'isDriftOn'>;

/** A saved mix or a starter mix. */
export type PlayableMix = MixSettings & Pick<Mix, 'id' | 'name'>;
