import type { SnoreRepository } from '@/database/snoreRepository';
import { computeWaveform, encodeClip } from '@/domain/snoring/clipAudio';
import type {
  DetectedBreathingPause,
  DetectedSnoreEvent,
} from '@/domain/snoring/detector/snoreDetector';
import { hasClip, listClipsLoudestFirst } from '@/domain/snoring/snoreEvents';
import { SECOND_MS } from '@/domain/time/units';
import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';
import type { PlatformServices } from '@/types/platform';
import type { SleepSession, SnoreEvent } from '@/types/sleep';
import type { Timestamp } from '@/types/time';

import type { ClipFiles } from './clipFiles';

const MAX_CLIPS_PER_NIGHT = 100;

interface Dependencies extends Pick<PlatformServices, 'createUuid' | 'logger'> {
  snoreRepository: SnoreRepository;
  clipFiles: ClipFiles;
}

export interface NewSnoreEvent extends Omit<DetectedSnoreEvent, 'clipSamples'> {
  clipSamples: Int16Array | null;
}

/** Stores what the detector finds, keeping clips for each night's loudest 100 events. */
export interface SnoreArchive {
  /** Safe to retry: it does nothing if the session has an event with the same start. */
  addEvent(session: SleepSession, newEvent: NewSnoreEvent): Promise<void>;
  addPauses(session: SleepSession, detectedPauses: DetectedBreathingPause[]): Promise<void>;
  /** Deletes the audio of `events` and keeps their measurements. */
  deleteClips(events: SnoreEvent[]): Promise<void>;
}

function toSessionTime(session: SleepSession, offsetSec: number): Timestamp {
  return session.start + Math.round(offsetSec * SECOND_MS);
}

export function createSnoreArchive(dependencies: Dependencies): SnoreArchive {
  const { createUuid, logger, snoreRepository, clipFiles } = dependencies;

  async function deleteClips(events: SnoreEvent[]): Promise<void> {
    // One at a time, so that a killed process leaves at most one row without its file.
    for (const event of events.filter(hasClip)) {
      await clipFiles.delete(event.clip.fileName);
      await snoreRepository.saveEvents([{ ...event, clip: null }]);
    }
  }

  async function saveEventWithClip(event: SnoreEvent, samples: Int16Array): Promise<boolean> {
    const clip = {
      fileName: `${event.id}.clip`,
      durationSec: samples.length / AUDIO_SAMPLE_RATE_HZ,
      waveform: computeWaveform(samples),
    };
    // The row comes first, so that a killed process never leaves a file that no row refers to.
    await snoreRepository.saveEvents([{ ...event, clip }]);
    try {
      await clipFiles.write(clip.fileName, encodeClip(samples));
      return true;
    } catch (error) {
      logger.logError(`Writing clip "${clip.fileName}" failed; its event is kept.`, error);
      await deleteClips([{ ...event, clip }]);
      return false;
    }
  }

  return {
    async addEvent(session, { startSec, durationSec, peakDb, clipSamples }) {
      const start = toSessionTime(session, startSec);
      const storedEvents = await snoreRepository.listEvents(session.id);
      if (storedEvents.some((storedEvent) => storedEvent.start === start)) return;
      const event = {
        id: createUuid(),
        sessionId: session.id,
        start,
        durationSec,
        peakDb,
        clip: null,
      };
      const evictionCandidate = listClipsLoudestFirst(storedEvents).at(MAX_CLIPS_PER_NIGHT - 1);
      if (clipSamples === null || (evictionCandidate && evictionCandidate.peakDb >= peakDb)) {
        await snoreRepository.saveEvents([event]);
        return;
      }
      const isClipSaved = await saveEventWithClip(event, clipSamples);
      if (isClipSaved && evictionCandidate) await deleteClips([evictionCandidate]);
    },
    addPauses: (session, detectedPauses) =>
      snoreRepository.savePauses(
        detectedPauses.map(({ startSec, durationSec }) => ({
          sessionId: session.id,
          start: toSessionTime(session, startSec),
          durationSec,
        })),
      ),
    deleteClips,
  };
}
