import type { InstrumentName } from './instruments';

export interface PerformedNote {
  pitch: number;
  startSec: number;
  endSec: number;
  velocity: number;
}

export interface PerformedPart {
  instrument: InstrumentName;
  /** Sorted by `startSec`. */
  notes: PerformedNote[];
}

export type MidiEvent =
  | { type: 'noteOn'; timeSec: number; pitch: number; velocity: number }
  | { type: 'noteOff'; timeSec: number; pitch: number };

/** Returns the events in time order. `notes` must be sorted by `startSec`. */
export function listMidiEvents(notes: PerformedNote[]): MidiEvent[] {
  const events = notes.flatMap(({ pitch, startSec, endSec, velocity }, index): MidiEvent[] => {
    // A note-off that arrived after the next note-on of its pitch would silence that note.
    const repetition = notes.slice(index + 1).find((note) => note.pitch === pitch);
    return [
      { type: 'noteOn', timeSec: startSec, pitch, velocity },
      { type: 'noteOff', timeSec: Math.min(endSec, repetition?.startSec ?? endSec), pitch },
    ];
  });
  return events.sort((first, second) => first.timeSec - second.timeSec);
}
