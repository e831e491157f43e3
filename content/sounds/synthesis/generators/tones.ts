import type { StereoAudio } from '../../../pack/types';
import { addSinusoid } from '../grains';
import { applyEnvelope, countCycles, renderStereo, SAMPLE_RATE, TWO_PI } from '../loop';
import type { BeatSpec, RenderContext, TonesSpec } from '../types';

const MAX_SHIMMER_HZ = 0.22;

/** Returns the nearest frequency that completes a whole number of cycles per loop. */
function quantizeFrequency(frequencyHz: number, durationSec: number): number {
  return countCycles(durationSec, 1 / frequencyHz) / durationSec;
}

export function renderTones(
  { notesHz, harmonics, shimmer = 0.1 }: TonesSpec,
  { durationSec, frameCount, random, intensity }: RenderContext,
): StereoAudio {
  // Both channels share each partial's phase, so that none cancels on a mono speaker.
  const partials = notesHz
    .flatMap((noteHz) =>
      harmonics.map((gain, index) => ({
        frequencyHz: quantizeFrequency(noteHz * (index + 1), durationSec),
        gain,
        phase: TWO_PI * random(),
      })),
    )
    .filter(({ gain }) => gain > 0);
  return renderStereo(() => {
    const samples = new Float32Array(frameCount);
    for (const partial of partials) {
      addSinusoid(samples, partial);
      // A slightly detuned copy beats against the partial.
      addSinusoid(samples, {
        frequencyHz:
          partial.frequencyHz + quantizeFrequency(MAX_SHIMMER_HZ * random(), durationSec),
        gain: partial.gain * shimmer,
        phase: TWO_PI * random(),
      });
    }
    applyEnvelope(samples, intensity);
    return samples;
  });
}

/** Binaural: the right ear is `beatHz` above the left. Isochronic: one tone pulses at `beatHz`. */
export function renderBeat(
  { mode, carrierHz, beatHz }: BeatSpec,
  { durationSec, frameCount }: RenderContext,
): StereoAudio {
  const createTone = (frequencyHz: number): Float32Array => {
    const samples = new Float32Array(frameCount);
    addSinusoid(samples, { frequencyHz: quantizeFrequency(frequencyHz, durationSec), gain: 1 });
    return samples;
  };
  const left = createTone(carrierHz);
  if (mode === 'binaural') {
    return { sampleRate: SAMPLE_RATE, left, right: createTone(carrierHz + beatHz) };
  }
  const pulses = createTone(beatHz).map((sample) => ((1 + sample) / 2) ** 2);
  applyEnvelope(left, pulses);
  return { sampleRate: SAMPLE_RATE, left, right: left.slice() };
}
