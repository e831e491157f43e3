import type { FormName } from './forms';
import type { GrooveName } from './grooves';
import type { InstrumentName } from './instruments';
import type { MelodyNote } from './notation';
import type { PatternName } from './patterns';
import type { MusicCategory } from './styles';
import type { TextureName } from './textures';

export const STEPS_PER_BAR = { '3/4': 6, '4/4': 8, '5/4': 10, '6/8': 6 } as const;
export const STEPS_PER_QUARTER = 2;

export interface PieceDefinition {
  title: string;
  /** A tonic and a seven-note mode, such as `D dorian`. It sets the key signature. */
  key: string;
  meter: keyof typeof STEPS_PER_BAR;
  /** Quarter notes per minute, in every meter. */
  tempoBpm: number;
  form: FormName;
  soloists: { lead: InstrumentName; second: InstrumentName };
  accompaniment: { instrument: InstrumentName; themeA: PatternName; themeB: PatternName };
  bass: InstrumentName;
  pad?: InstrumentName;
  groove?: GrooveName;
  texture?: TextureName;
  /** Eight bars that end on the tonic chord. */
  themeA: string[];
  /** Eight contrasting bars that lead back to `themeA`. */
  themeB: string[];
}

export interface Collection {
  name: string;
  category: MusicCategory;
  pieces: PieceDefinition[];
}

export type Role = 'lead' | 'second' | 'countermelody' | 'accompaniment' | 'bass' | 'pad' | 'drums';

export interface ScoreNote extends MelodyNote {
  /** Multiplies the part's velocity. Defaults to 1. */
  accent?: number;
  /** Offset within a rolled chord. */
  delaySec?: number;
}

export interface ScorePart {
  role: Role;
  instrument: InstrumentName;
  notes: ScoreNote[];
}
