import { checkBeatFrequency } from './beatFrequency';
import type { Fingerprint } from './duplicates';
import { checkClipping, checkLoudestMoment, checkLoudness, checkSuddenRise } from './levels';
import { checkLoopSeam } from './loopSeam';
import { measureTexture } from './texture';
import { measureBlockPowers } from '../audio/loudness';
import { TARGET_LUFS } from '../audio/mastering';
import type { AudioSource, StereoAudio } from '../pack/types';
import type { BeatSpec } from '../sounds/synthesis/types';

export interface AudioExpectations {
  type: AudioSource['type'];
  beat?: BeatSpec;
}

export interface AudioReport {
  problems: string[];
  /** Absent if the audio could not be analyzed. */
  fingerprint?: Fingerprint;
}

const MIN_DURATION_SEC: Record<AudioSource['type'], number> = {
  loop: 30,
  piece: 180,
  recording: 30,
};

export function checkAudio(audio: StereoAudio, { type, beat }: AudioExpectations): AudioReport {
  const durationSec = audio.left.length / audio.sampleRate;
  if (durationSec < MIN_DURATION_SEC[type]) {
    return {
      problems: [
        `duration is ${durationSec.toFixed(1)} s; the minimum is ${MIN_DURATION_SEC[type]}`,
      ],
    };
  }
  const blockPowers = measureBlockPowers(audio);
  const problems = [
    ...checkLoudness(blockPowers, TARGET_LUFS[type]),
    ...checkClipping(audio),
    ...checkLoudestMoment(blockPowers),
  ];
  if (type !== 'loop') {
    return { problems, fingerprint: { type: 'contour', amplitudes: blockPowers.map(Math.sqrt) } };
  }
  problems.push(...checkSuddenRise(blockPowers), ...checkLoopSeam(audio));
  if (beat) problems.push(...checkBeatFrequency(audio, beat));
  return { problems, fingerprint: { type: 'texture', texture: measureTexture(audio), beat } };
}
