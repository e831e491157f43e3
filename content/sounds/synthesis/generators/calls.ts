import { createSilence } from '../../../audio/levels';
import type { StereoAudio } from '../../../pack/types';
import {
  addGrain,
  countCycles,
  FRAMES_PER_MS,
  type Placement,
  SAMPLE_RATE,
  TWO_PI,
  wrapFrame,
} from '../loop';
import { drawItem, drawSigned, type Random } from '../random';
import type { CallsSpec, RenderContext, Syllable } from '../types';

/** One rendition of a phrase: each syllable's grain with its offset and gain. */
type Rendition = { grain: Float32Array; offsetFrames: number; gain: number }[];

const DEFAULT_JITTER = 0.7;
const RENDITIONS_PER_VOICE = 3;
const VOICE_DETUNE = 0.08;
const CONTOUR_DETUNE = 0.04;
const MAX_TEMPO_CHANGE = 0.2;
const MAX_COUNT_CHANGE = 0.4;
const MAX_PHRASE_SHIFT = 0.4;
const DISTANCE_STEP = 0.8;
const MIN_SYLLABLE_GAIN = 0.55;
const PITCH_UPDATE_FRAMES = 8;

/** Evaluates the Bezier curve with control points `pitchHz`, which has no corners. */
function getPitchHz(pitchHz: number[], progress: number): number {
  const degree = pitchHz.length - 1;
  let frequencyHz = 0;
  let binomial = 1;
  for (let index = 0; index <= degree; index++) {
    frequencyHz +=
      binomial * progress ** index * (1 - progress) ** (degree - index) * pitchHz[index];
    binomial *= (degree - index) / (index + 1);
  }
  return frequencyHz;
}

function createSyllable(
  { pitchHz, durationMs }: Syllable,
  { harmonics = [1], pulseHz }: CallsSpec,
): Float32Array {
  const grain = new Float32Array(Math.round(durationMs * FRAMES_PER_MS));
  let phase = 0;
  let step = 0;
  for (let index = 0; index < grain.length; index++) {
    const progress = index / grain.length;
    if (index % PITCH_UPDATE_FRAMES === 0)
      step = (TWO_PI * getPitchHz(pitchHz, progress)) / SAMPLE_RATE;
    phase += step;
    let sample = 0;
    for (let order = 1; order <= harmonics.length && order * step < Math.PI; order++) {
      sample += harmonics[order - 1] * Math.sin(order * phase);
    }
    const pulse = pulseHz ? Math.sin((Math.PI * pulseHz * index) / SAMPLE_RATE) ** 4 : 1;
    grain[index] = sample * pulse * Math.sin(Math.PI * progress ** 0.75) ** 1.5;
  }
  return grain;
}

function createRendition(spec: CallsSpec, pitchRatio: number, random: Random): Rendition {
  const { jitter = DEFAULT_JITTER } = spec;
  const drawFactor = (maxChange: number): number => 1 + maxChange * jitter * drawSigned(random);
  const rendition: Rendition = [];
  let offsetFrames = 0;
  for (const { pitchHz, durationMs, gapMs = 0, count = 1 } of spec.phrase) {
    const syllable = {
      pitchHz: pitchHz.map((pointHz) => pointHz * pitchRatio * drawFactor(CONTOUR_DETUNE)),
      durationMs: durationMs * drawFactor(MAX_TEMPO_CHANGE),
    };
    const grain = createSyllable(syllable, spec);
    const repeatCount = Math.round(count * drawFactor(MAX_COUNT_CHANGE));
    for (let index = 0; index < repeatCount; index++) {
      // A trill swells toward its middle.
      const gain = Math.max(MIN_SYLLABLE_GAIN, Math.sin((Math.PI * (index + 0.5)) / repeatCount));
      rendition.push({ grain, offsetFrames, gain });
      offsetFrames += grain.length + gapMs * FRAMES_PER_MS * drawFactor(MAX_TEMPO_CHANGE);
    }
  }
  return rendition;
}

function addRendition(
  audio: StereoAudio,
  rendition: Rendition,
  { frame, gain, pan }: Placement,
): void {
  for (const syllable of rendition) {
    addGrain(audio, syllable.grain, {
      frame: frame + syllable.offsetFrames,
      gain: gain * syllable.gain,
      pan,
    });
  }
}

function addVoice(
  audio: StereoAudio,
  spec: CallsSpec,
  voiceIndex: number,
  { durationSec, frameCount, random, intensity }: RenderContext,
): void {
  const { periodSec, jitter = DEFAULT_JITTER } = spec;
  // The first voice is the nearest and has the nominal pitch and tempo.
  const deviation = voiceIndex === 0 ? 0 : drawSigned(random);
  const renditions = Array.from({ length: RENDITIONS_PER_VOICE }, () =>
    createRendition(spec, 1 + VOICE_DETUNE * deviation, random),
  );
  const phraseCount = countCycles(durationSec, periodSec * (1 - MAX_TEMPO_CHANGE * deviation));
  const distance = 1 + DISTANCE_STEP * voiceIndex;
  // Voices alternate sides, and the distant ones lie farther from the center.
  const pan = (-1) ** voiceIndex * (1 - 0.75 / distance);
  const firstPosition = random();
  for (let index = 0; index < phraseCount; index++) {
    const position = firstPosition + index + MAX_PHRASE_SHIFT * jitter * drawSigned(random);
    const frame = wrapFrame((position / phraseCount) * frameCount, frameCount);
    const gain = intensity[frame] / (distance + DISTANCE_STEP * jitter * random());
    addRendition(audio, drawItem(random, renditions), { frame, gain, pan });
  }
}

export function renderCalls(spec: CallsSpec, context: RenderContext): StereoAudio {
  const audio = createSilence(context.frameCount, SAMPLE_RATE);
  for (let index = 0; index < spec.voiceCount; index++) addVoice(audio, spec, index, context);
  return audio;
}
