import type { PerformedNote } from './midiEvents';
import type { StereoAudio } from '../pack/types';

const MAX_SWELL_GAIN = 0.45;
const MAX_TAPER_GAIN = 0.5;
const FULL_SWELL_SEC = 2.5;
const SMOOTHING_SEC = 0.08;
const CONTROL_INTERVAL_SAMPLES = 64;

/** One bow stroke or breath: the note grows, then tapers. Short notes stay nearly level. */
function getSwellGain(note: PerformedNote, timeSec: number): number {
  const durationSec = note.endSec - note.startSec;
  const progress = Math.min(1, Math.max(0, (timeSec - note.startSec) / durationSec));
  const shape = MAX_SWELL_GAIN * Math.sin(Math.PI * progress) - MAX_TAPER_GAIN * progress ** 2;
  return 1 + Math.min(1, durationSec / FULL_SWELL_SEC) * shape;
}

/** Shapes `audio` in place. MIDI expression would change the gain in steps, which click. */
export function applySwells(audio: StereoAudio, notes: PerformedNote[]): void {
  const { left, right, sampleRate } = audio;
  const smoothing = 1 / (SMOOTHING_SEC * sampleRate);
  let noteIndex = 0;
  let targetGain = 1;
  let gain = 1;
  for (let index = 0; index < left.length; index++) {
    if (index % CONTROL_INTERVAL_SAMPLES === 0) {
      const timeSec = index / sampleRate;
      while (noteIndex + 1 < notes.length && notes[noteIndex + 1].startSec <= timeSec) noteIndex++;
      targetGain = getSwellGain(notes[noteIndex], timeSec);
    }
    gain += smoothing * (targetGain - gain);
    left[index] *= gain;
    right[index] *= gain;
  }
}
