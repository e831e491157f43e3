import { type BassLineName, GROOVES } from './grooves';
import { type InstrumentName, INSTRUMENTS } from './instruments';
import type { Section } from './layout';
import { listScaleChromas, type MelodyNote, startsWithin } from './notation';
import { arrangeChord } from './parts/accompaniment';
import { arrangeBass } from './parts/bass';
import { arrangeCountermelody } from './parts/countermelody';
import { arrangeDrums } from './parts/drums';
import { arrangeMelody, fitOctave } from './parts/melody';
import { PATTERNS } from './patterns';
import { type PieceDefinition, type ScorePart, STEPS_PER_BAR } from './types';
import { voiceChords, type VoicedChord } from './voicing';
import { createRandom } from '../sounds/synthesis/random';

function createSoloPart(
  piece: PieceDefinition,
  sections: Section[],
  role: Section['soloist'],
): ScorePart {
  const instrument = piece.soloists[role];
  const context = {
    scaleChromas: listScaleChromas(piece.key),
    stepsPerBar: STEPS_PER_BAR[piece.meter],
    random: createRandom(`${piece.title}/melody/${role}`),
  };
  const notes = sections
    .filter((section) => section.soloist === role)
    .flatMap((section) => arrangeMelody(section, context));
  return { role, instrument, notes: fitOctave(notes, INSTRUMENTS[instrument].range) };
}

function createCountermelodyPart(
  instrument: InstrumentName,
  sections: Section[],
  leadNotes: MelodyNote[],
): ScorePart {
  const notes = sections.flatMap((section) =>
    arrangeCountermelody(section, leadNotes, INSTRUMENTS[instrument]),
  );
  return { role: 'countermelody', instrument, notes };
}

function createAccompanimentPart(
  { accompaniment, meter }: PieceDefinition,
  sections: Section[],
  chords: VoicedChord[],
): ScorePart {
  const finalPattern = PATTERNS.rolled.slice(0, 1);
  const notes = sections.flatMap((section) =>
    chords
      .filter((chord) => startsWithin(chord, section))
      .flatMap((chord) => {
        const pattern =
          chord === chords.at(-1) ? finalPattern : PATTERNS[accompaniment[section.theme]];
        return arrangeChord(chord, pattern, STEPS_PER_BAR[meter]);
      }),
  );
  return { role: 'accompaniment', instrument: accompaniment.instrument, notes };
}

function createPadPart(
  { pad, meter }: PieceDefinition,
  sections: Section[],
  chords: VoicedChord[],
): ScorePart | null {
  if (!pad) return null;
  const fullSections = sections.filter((section) => section.density === 'full');
  const notes = chords
    .filter((chord) => fullSections.some((section) => startsWithin(chord, section)))
    .flatMap((chord) => arrangeChord(chord, PATTERNS.held, STEPS_PER_BAR[meter]));
  return { role: 'pad', instrument: pad, notes };
}

function getBassLine({ groove }: PieceDefinition, { density }: Section): BassLineName {
  return groove && density !== 'sparse' ? GROOVES[groove].bassLines[density] : 'sustained';
}

function createBassPart(piece: PieceDefinition, sections: Section[]): ScorePart {
  const chords = sections.flatMap((section) =>
    section.chords.map((chord) => ({ ...chord, line: getBassLine(piece, section) })),
  );
  const notes = arrangeBass(chords, INSTRUMENTS[piece.bass].range, listScaleChromas(piece.key));
  return { role: 'bass', instrument: piece.bass, notes };
}

function createDrumPart({ groove, meter }: PieceDefinition, sections: Section[]): ScorePart | null {
  if (!groove) return null;
  const notes = sections.flatMap((section) =>
    arrangeDrums(section, GROOVES[groove], STEPS_PER_BAR[meter]),
  );
  return { role: 'drums', instrument: GROOVES[groove].kit, notes };
}

/** Writes out every part of `piece`. The same definition always gives the same notes. */
export function arrangePiece(piece: PieceDefinition, sections: Section[]): ScorePart[] {
  const lead = createSoloPart(piece, sections, 'lead');
  const melodicParts = [
    lead,
    createSoloPart(piece, sections, 'second'),
    createCountermelodyPart(piece.soloists.second, sections, lead.notes),
  ];
  const chords = voiceChords(
    sections.flatMap((section) => section.chords),
    melodicParts.flatMap((part) => part.notes),
    INSTRUMENTS[piece.accompaniment.instrument].range,
  );
  const parts = [
    ...melodicParts,
    createAccompanimentPart(piece, sections, chords),
    createPadPart(piece, sections, chords),
    createBassPart(piece, sections),
    createDrumPart(piece, sections),
  ];
  return parts.filter((part) => part !== null).filter((part) => part.notes.length > 0);
}
