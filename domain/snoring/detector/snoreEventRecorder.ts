import type { AudioHistory } from './audioHistory';
import { convertSamplesToSec, convertSecToSamples } from './levels';
import type { Snore } from './snoreConfirmer';

/** Bounds what a killed process loses. */
const MAX_EVENT_SAMPLE_COUNT = convertSecToSamples(120);
const MAX_CLIP_SAMPLE_COUNT = convertSecToSamples(15);
const MAX_PRE_ROLL_SAMPLE_COUNT = convertSecToSamples(13);
const CLIP_MARGIN_SAMPLE_COUNT = convertSecToSamples(1);

/** A run of confirmed snores, from the start of the first to the end of the last. */
export interface DetectedSnoreEvent {
  startSec: number;
  durationSec: number;
  /** The loudest 50 ms, in approximate dB SPL. */
  peakDb: number;
  clipSamples: Int16Array;
}

export interface SnoreEventRecorder {
  /** Returns the seconds that the snore adds to the total duration of events. */
  addSnore(snore: Snore): number;
  /** Copies the open event's clip if `lookaheadCount` more samples would complete it. */
  captureClip(lookaheadCount: number): void;
  closeEvent(): void;
}

interface OpenEvent {
  startIndex: number;
  endIndex: number;
  peakDb: number;
  clipStartIndex: number;
  clipSamples: Int16Array | null;
}

export function createSnoreEventRecorder(
  history: AudioHistory,
  onSnoreEvent: (event: DetectedSnoreEvent) => void,
): SnoreEventRecorder {
  let openEvent: OpenEvent | null = null;

  function createEvent(startIndex: number): OpenEvent {
    const clipStartIndex = Math.max(
      0,
      startIndex - CLIP_MARGIN_SAMPLE_COUNT,
      history.getEndIndex() - MAX_PRE_ROLL_SAMPLE_COUNT,
    );
    return {
      startIndex,
      endIndex: startIndex,
      peakDb: -Infinity,
      clipStartIndex,
      clipSamples: null,
    };
  }

  function copyClip(startIndex: number): Int16Array {
    const endIndex = Math.min(startIndex + MAX_CLIP_SAMPLE_COUNT, history.getEndIndex());
    return history.copySamples(startIndex, endIndex);
  }

  function captureClip(lookaheadCount: number): void {
    if (openEvent === null || openEvent.clipSamples !== null) return;
    const availableCount = history.getEndIndex() + lookaheadCount - openEvent.clipStartIndex;
    if (availableCount >= MAX_CLIP_SAMPLE_COUNT)
      openEvent.clipSamples = copyClip(openEvent.clipStartIndex);
  }

  function closeEvent(): void {
    if (openEvent === null) return;
    const { startIndex, endIndex, peakDb, clipStartIndex } = openEvent;
    const clipSamples = openEvent.clipSamples ?? copyClip(clipStartIndex);
    openEvent = null;
    onSnoreEvent({
      startSec: convertSamplesToSec(startIndex),
      durationSec: convertSamplesToSec(endIndex - startIndex),
      peakDb,
      // Whatever follows the last snore, such as speech, is not kept.
      clipSamples: clipSamples.slice(0, endIndex + CLIP_MARGIN_SAMPLE_COUNT - clipStartIndex),
    });
  }

  function addSnore(snore: Snore): number {
    const endIndex = convertSecToSamples(snore.endSec);
    if (openEvent !== null && endIndex - openEvent.startIndex > MAX_EVENT_SAMPLE_COUNT)
      closeEvent();
    openEvent ??= createEvent(convertSecToSamples(snore.startSec));
    const addedSec = convertSamplesToSec(endIndex - openEvent.endIndex);
    openEvent.endIndex = endIndex;
    openEvent.peakDb = Math.max(openEvent.peakDb, snore.peakDb);
    return addedSec;
  }

  return { addSnore, captureClip, closeEvent };
}
