import type { PartName } from '../parts';
import type { Acoustics, BeatSpec } from '../synthesis/types';

export interface SoundDefinition extends Acoustics {
  /** A filled Ionicons glyph. */
  icon: string;
  /** The relative loudness of each part, in dB. */
  mix: Partial<Record<PartName, number>>;
  /** A brainwave tone at 0 dB. */
  beat?: BeatSpec;
  isFree?: boolean;
  /** A whole number. Sounds with rare events need a longer loop than the default. */
  durationSec?: number;
}

/** Sounds in display order. A track's id is its category, a hyphen and its key here. */
export type SoundTable = Record<string, SoundDefinition>;
