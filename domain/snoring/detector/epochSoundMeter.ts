import type { EpochSound } from '@/types/epoch';

import {
  convertDbToPower,
  convertPowerToDb,
  convertSamplesToSec,
  convertSecToSamples,
  FRAMES_PER_SEC,
} from './levels';
import { type Frame, LOUD_PROMINENCE_DB } from './soundSegmenter';

export interface EpochSoundMeter {
  addReceivedSamples(sampleCount: number): void;
  addUsableFrame(): void;
  /** Adds a frame that is neither snoring nor playback. */
  addRoomFrame(frame: Frame): void;
  addSnoring(durationSec: number): void;
  takeEpochSound(): EpochSound | null;
}

const EMPTY_TOTALS = {
  sampleCount: 0,
  usableFrameCount: 0,
  noiseFrameCount: 0,
  roomFrameCount: 0,
  roomPower: 0,
};

export function createEpochSoundMeter(): EpochSoundMeter {
  let totals = { ...EMPTY_TOTALS };
  let unreportedSnoreSampleCount = 0;

  function takeEpochSound(): EpochSound | null {
    const { sampleCount, usableFrameCount, noiseFrameCount, roomFrameCount, roomPower } = totals;
    totals = { ...EMPTY_TOTALS };
    // Snores are confirmed in retrospect, so what exceeds this epoch carries over to the next.
    const snoreSampleCount = Math.min(unreportedSnoreSampleCount, sampleCount);
    unreportedSnoreSampleCount -= snoreSampleCount;
    if (sampleCount === 0) {
      unreportedSnoreSampleCount = 0;
      return null;
    }
    return {
      levelDb: roomFrameCount > 0 ? convertPowerToDb(roomPower / roomFrameCount) : null,
      snoreSec: convertSamplesToSec(snoreSampleCount),
      noiseSec: noiseFrameCount / FRAMES_PER_SEC,
      usableSec: usableFrameCount / FRAMES_PER_SEC,
    };
  }

  return {
    addReceivedSamples(sampleCount) {
      totals.sampleCount += sampleCount;
    },
    addUsableFrame() {
      totals.usableFrameCount++;
    },
    addRoomFrame(frame) {
      totals.roomFrameCount++;
      totals.roomPower += convertDbToPower(frame.levelDb);
      if (frame.prominenceDb >= LOUD_PROMINENCE_DB) totals.noiseFrameCount++;
    },
    addSnoring(durationSec) {
      unreportedSnoreSampleCount += convertSecToSamples(durationSec);
    },
    takeEpochSound,
  };
}
