import type { Density } from './forms';
import { OCTAVE } from './harmony';
import { type Instrument, INSTRUMENTS } from './instruments';
import type { Layout } from './layout';
import type { PerformedNote, PerformedPart } from './midiEvents';
import { getEndStep, startsWithin } from './notation';
import type { Style } from './styles';
import { BARS_PER_PHRASE } from './timeline';
import {
  type PieceDefinition,
  type Role,
  type ScoreNote,
  type ScorePart,
  STEPS_PER_BAR,
} from './types';
import { convertDbToGain } from '../audio/levels';
import { createRandom, drawSigned } from '../sounds/synthesis/random';

/** Soloists play slightly behind the rhythm section and less strictly. */
const ROLE_PERFORMANCE: Record<Role, { velocityScale: number; lagSec: number; jitterSec: number }> =
  {
    lead: { velocityScale: 1, lagSec: 0.012, jitterSec: 0.014 },
    second: { velocityScale: 1, lagSec: 0.012, jitterSec: 0.014 },
    countermelody: { velocityScale: 0.85, lagSec: 0.016, jitterSec: 0.014 },
    accompaniment: { velocityScale: 0.8, lagSec: 0.004, jitterSec: 0.009 },
    pad: { velocityScale: 0.8, lagSec: 0, jitterSec: 0.02 },
    bass: { velocityScale: 0.95, lagSec: 0, jitterSec: 0.007 },
    drums: { velocityScale: 1.05, lagSec: 0, jitterSec: 0.006 },
  };
const SECTION_DYNAMICS: Record<Density, number> = { sparse: 0.93, light: 0.97, full: 1.03 };
const FINAL_DYNAMIC = 0.66;
const PHRASE_SWELL = 0.09;
const DOWNBEAT_ACCENT = 0.03;
const VELOCITY_JITTER = 0.045;
const TREBLE_PITCH = 72;
const LEAD_IN_SEC = 0.2;
const LEGATO_OVERLAP_SEC = 0.04;
const FERMATA_SEC = { decaying: 4, sustained: 1.5, percussion: 0 };

/** Each section's level moves toward that of the next, and each phrase rises and falls. */
function getDynamic(note: ScoreNote, { sections }: Layout, stepsPerBar: number): number {
  const index = sections.findIndex((candidate) => startsWithin(note, candidate));
  const section = sections[index];
  const nextSection = sections.at(index + 1);
  const offsetSteps = note.startStep - section.startStep;
  const progress = offsetSteps / section.stepCount;
  const startLevel = SECTION_DYNAMICS[section.density];
  const change = nextSection
    ? (SECTION_DYNAMICS[nextSection.density] - startLevel) * progress ** 4
    : (FINAL_DYNAMIC - startLevel) * progress;
  const phraseShape = Math.abs(Math.sin((Math.PI * offsetSteps) / (BARS_PER_PHRASE * stepsPerBar)));
  const accent = offsetSteps % stepsPerBar === 0 ? DOWNBEAT_ACCENT : 0;
  return (startLevel + change) * (1 + PHRASE_SWELL * phraseShape + accent);
}

/** Keeps the top of a melody audible. Amplitude grows with the square of the velocity. */
function getTrebleCompensation({ trebleLossDb = 0 }: Instrument, pitch: number): number {
  return Math.sqrt(convertDbToGain((trebleLossDb * Math.max(0, pitch - TREBLE_PITCH)) / OCTAVE));
}

/** Converts written notes to timed notes with dynamics and small random deviations. */
export function performPart(
  part: ScorePart,
  piece: PieceDefinition,
  layout: Layout,
  style: Style,
): PerformedPart {
  const { velocityScale, lagSec, jitterSec } = ROLE_PERFORMANCE[part.role];
  const random = createRandom(`${piece.title}/performance/${part.role}`);
  const fermataSec = FERMATA_SEC[INSTRUMENTS[part.instrument].envelope];
  const getTimeSec = (step: number): number =>
    LEAD_IN_SEC + lagSec + layout.timeline.getTimeSec(step);
  const notes = part.notes.map((note): PerformedNote => {
    const { pitch, accent = 1, delaySec = 0 } = note;
    const compensation = getTrebleCompensation(INSTRUMENTS[part.instrument], pitch);
    const endStep = getEndStep(note);
    const dynamic =
      getDynamic(note, layout, STEPS_PER_BAR[piece.meter]) + VELOCITY_JITTER * drawSigned(random);
    return {
      pitch,
      startSec: getTimeSec(note.startStep) + delaySec + jitterSec * drawSigned(random),
      endSec:
        getTimeSec(endStep) + (endStep === layout.stepCount ? fermataSec : LEGATO_OVERLAP_SEC),
      velocity: Math.round(style.velocity * velocityScale * accent * dynamic * compensation),
    };
  });
  notes.sort((first, second) => first.startSec - second.startSec);
  return { instrument: part.instrument, notes };
}
