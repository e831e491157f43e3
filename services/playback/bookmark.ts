import { findResumeSec } from '@/domain/playback/transcript';
import type { Clock } from '@/types/platform/system';
import type { Timestamp } from '@/types/time';

import type { LoadedTrack } from './trackLoader';
import type { LibraryService } from '../library/libraryService';

/** Saves where a narrated track resumes. Positions are in the timeline of the voice that plays. */
export interface Bookmark {
  getPositionSec(): number;
  recordPosition(positionSec: number): void;
  /** Returns to the start, unless the listener fell asleep before the end. */
  recordCompletion(): void;
  /** Moves back to the sentence heard at `time`. Returns false if listening had ended by then. */
  recordSleepOnset(time: Timestamp): boolean;
}

export function createBookmark(
  { clock, library }: { clock: Clock; library: LibraryService },
  trackId: string,
  { transcript, recordingTranscript }: LoadedTrack,
): Bookmark {
  // Sleep is confirmed minutes after it began, so the time of every sentence is kept.
  const history: { time: Timestamp; positionSec: number }[] = [];
  let lastHeardAt: Timestamp = -Infinity;
  let didFallAsleep = false;

  return {
    getPositionSec: () =>
      findResumeSec(library.getResumeSec(trackId), recordingTranscript, transcript),
    recordPosition(playedSec) {
      const positionSec = findResumeSec(playedSec, transcript, recordingTranscript);
      lastHeardAt = clock.getTime();
      didFallAsleep = false;
      const isSaved = positionSec === library.getResumeSec(trackId);
      if (isSaved && positionSec === history.at(-1)?.positionSec) return;
      history.push({ time: lastHeardAt, positionSec });
      library.saveProgress(trackId, { positionSec });
    },
    recordCompletion() {
      const positionSec = didFallAsleep ? library.getResumeSec(trackId) : 0;
      library.saveProgress(trackId, { positionSec, didFallAsleep, isCompleted: true });
    },
    recordSleepOnset(time) {
      if (time > lastHeardAt) return false;
      const { positionSec } = history.filter((entry) => entry.time <= time).at(-1) ?? history[0];
      didFallAsleep = true;
      library.saveProgress(trackId, { positionSec, didFallAsleep });
      return true;
    },
  };
}
