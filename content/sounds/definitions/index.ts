import { RAIN_SOUNDS } from './rain';
import type { SoundTable } from './types';

export const SOUNDS_BY_CATEGORY: Record<string, SoundTable> = { rain: RAIN_SOUNDS };
