import type { MediaPreferencesStore } from '@/stores/mediaPreferencesStore';
import type { CatalogTrack, LoadOptions, MediaResult, TrackMedia } from '@/types/media';
import type { Logger } from '@/types/platform/system';

import type { MediaLoader } from '../downloads/mediaLoader';
import type { SpeechService } from '../speech/speechService';

export interface TrackLoaderDependencies {
  logger: Logger;
  mediaLoader: MediaLoader;
  mediaPreferencesStore: MediaPreferencesStore;
  speech: SpeechService;
}

export interface LoadedTrack extends TrackMedia {
  /** Differs from `transcript` when a device voice reads the text. */
  recordingTranscript: TrackMedia['transcript'];
  isVoiceFallback: boolean;
}

interface TrackLoadOptions extends LoadOptions {
  onVoicePreparation(): void;
}

async function applyVoiceChoice(
  { mediaPreferencesStore, speech }: TrackLoaderDependencies,
  track: CatalogTrack,
  recording: TrackMedia,
  options: TrackLoadOptions,
): Promise<LoadedTrack> {
  const { transcript } = recording;
  const loadedTrack = { ...recording, recordingTranscript: transcript, isVoiceFallback: false };
  if (!transcript || mediaPreferencesStore.getState().voice !== 'device') return loadedTrack;
  const voice = await speech.findBestVoice(track);
  if (!voice || options.signal.aborted) return loadedTrack;

  options.onVoicePreparation();
  const request = { ...options, trackId: track.id, voiceId: voice.id, transcript };
  const narration = await speech.prepareNarration(request);
  return { ...loadedTrack, ...narration, isVoiceFallback: narration === null };
}

/** Loads a track in the voice that the user chose. Never rejects. */
export async function loadTrack(
  dependencies: TrackLoaderDependencies,
  track: CatalogTrack,
  options: TrackLoadOptions,
): Promise<MediaResult<LoadedTrack>> {
  try {
    const result = await dependencies.mediaLoader.loadMedia(track, options);
    if (result.outcome !== 'done') return result;
    return { ...result, value: await applyVoiceChoice(dependencies, track, result.value, options) };
  } catch (error) {
    dependencies.logger.logError(`Loading track "${track.id}" failed.`, error);
    return { outcome: 'failed' };
  }
}
