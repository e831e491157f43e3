import type { PacedSentence } from './pacing';
import type { Transcript } from '../pack/types';

const LEAD_IN_SEC = 0.6;
/** About -50 dBFS: above the engines' noise floor and below a weak consonant. */
const SILENCE_AMPLITUDE = 100;
/** Kept on both sides of the speech and faded, so that no onset or decay is cut. */
const MARGIN_SEC = 0.06;

function trimSilence(clip: Int16Array, sampleRate: number): Int16Array {
  const isAudible = (sample: number): boolean => Math.abs(sample) > SILENCE_AMPLITUDE;
  const firstIndex = clip.findIndex(isAudible);
  if (firstIndex < 0) return new Int16Array();
  const marginFrames = Math.round(MARGIN_SEC * sampleRate);
  const trimmed = clip.slice(
    Math.max(0, firstIndex - marginFrames),
    clip.findLastIndex(isAudible) + 1 + marginFrames,
  );
  for (let index = 0; index < marginFrames; index++) {
    trimmed[index] *= index / marginFrames;
    trimmed[trimmed.length - 1 - index] *= index / marginFrames;
  }
  return trimmed;
}

/** Joins one clip per sentence with its pause. Timings come from sample positions. */
export function assembleSpeech(
  sentences: PacedSentence[],
  clips: Int16Array[],
  sampleRate: number,
): { samples: Int16Array; transcript: Transcript } {
  let frameCount = Math.round(LEAD_IN_SEC * sampleRate);
  const segments = sentences.map((sentence, index) => {
    const clip = trimSilence(clips[index], sampleRate);
    if (clip.length === 0) throw new Error(`the voice produced no audio for "${sentence.text}"`);
    const startFrame = frameCount;
    frameCount += clip.length + Math.round(sentence.pauseAfterSec * sampleRate);
    return { ...sentence, clip, startFrame };
  });

  const samples = new Int16Array(frameCount);
  for (const { clip, startFrame } of segments) samples.set(clip, startFrame);

  const convertToSec = (frame: number): number => Number((frame / sampleRate).toFixed(3));
  const timedSentences = segments.map(({ text, paragraphIndex, clip, startFrame }) => ({
    text,
    startSec: convertToSec(startFrame),
    endSec: convertToSec(startFrame + clip.length),
    paragraphIndex,
  }));
  return { samples, transcript: { sentences: timedSentences } };
}
