import { getPrimaryLanguage } from '@/domain/catalog/tracks';
import { listSpokenSentences } from '@/domain/playback/transcript';
import { selectBestVoice } from '@/domain/playback/voices';
import type { Transcript } from '@/types/catalog';
import type { CatalogTrack, LoadOptions, TrackMedia } from '@/types/media';
import type { PlatformServices } from '@/types/platform';
import type { DeviceVoice } from '@/types/platform/audio';
import type { FileLocation } from '@/types/platform/storage';

import { readTranscript } from '../downloads/trackFiles';
import type { PreviewPlayer } from '../preview/previewPlayer';

type PlatformDependency =
  'appLifecycle' | 'createUuid' | 'fileStore' | 'logger' | 'speechSynthesizer';

interface Dependencies extends Pick<PlatformServices, PlatformDependency> {
  previewPlayer: PreviewPlayer;
}

interface NarrationRequest extends LoadOptions {
  trackId: string;
  voiceId: string;
  transcript: Transcript;
}

/** Reads a track's text with one of the phone's voices. */
export interface SpeechService {
  /** Null for a person's recording, and when the phone has no offline voice for the language. */
  findBestVoice(track: CatalogTrack): Promise<DeviceVoice | null>;
  /** Null when rendering fails, is aborted, or the app leaves the foreground. */
  prepareNarration(request: NarrationRequest): Promise<TrackMedia | null>;
  /** Resolves when the sample has been heard or `signal` aborts. */
  previewVoice(voiceId: string, text: string, signal: AbortSignal): Promise<void>;
}

function locateNarration(
  { trackId, voiceId }: NarrationRequest,
  extension: 'wav' | 'json',
): FileLocation {
  return { directory: 'speech', name: `${trackId}.${voiceId.replace(/\W/g, '-')}.${extension}` };
}

function joinText({ sentences }: Transcript): string {
  return sentences.map(({ text }) => text).join('\n');
}

export function createSpeechService(dependencies: Dependencies): SpeechService {
  const { appLifecycle, createUuid, fileStore, logger, speechSynthesizer, previewPlayer } =
    dependencies;
  const createTemporaryLocation = (): FileLocation => ({
    directory: 'temporary',
    name: `${createUuid()}.wav`,
  });

  async function findCachedTranscript(request: NarrationRequest): Promise<Transcript | null> {
    const { name: audioName } = locateNarration(request, 'wav');
    if (!(await fileStore.list('speech')).some(({ name }) => name === audioName)) return null;
    const transcript = await readTranscript(fileStore, locateNarration(request, 'json'));
    return joinText(transcript) === joinText(request.transcript) ? transcript : null;
  }

  async function renderToCache(request: NarrationRequest): Promise<Transcript> {
    const sentences = listSpokenSentences(request.transcript);
    const destination = createTemporaryLocation();
    const timings = await speechSynthesizer.renderToFile({
      voiceId: request.voiceId,
      signal: request.signal,
      sentences,
      destination,
      onProgress: (completedCount) => request.onProgress(completedCount / sentences.length),
    });
    const transcript = {
      sentences: request.transcript.sentences.map((sentence, index) => ({
        ...sentence,
        ...timings[index],
      })),
    };
    // A story is some 50 MB of WAV, so only the latest is kept.
    await fileStore.clear('speech');
    await fileStore.write(locateNarration(request, 'json'), JSON.stringify(transcript));
    await fileStore.move(destination, locateNarration(request, 'wav'));
    return transcript;
  }

  async function prepareNarration(request: NarrationRequest): Promise<TrackMedia | null> {
    const controller = new AbortController();
    const { signal } = controller;
    // Speech engines stall in the background, where no timeout would end the wait.
    const abortUnlessRenderable = (): void => {
      if (request.signal.aborted || !appLifecycle.isInForeground()) controller.abort();
    };
    const unsubscribe = appLifecycle.subscribe(abortUnlessRenderable);
    request.signal.addEventListener('abort', abortUnlessRenderable);
    abortUnlessRenderable();
    try {
      const transcript =
        (await findCachedTranscript(request)) ?? (await renderToCache({ ...request, signal }));
      const uri = await fileStore.getUri(locateNarration(request, 'wav'));
      return { source: { uri }, transcript };
    } catch (error) {
      if (!signal.aborted) logger.logError(`Voice "${request.voiceId}" failed to render.`, error);
      return null;
    } finally {
      unsubscribe();
    }
  }

  return {
    prepareNarration,
    async findBestVoice(track) {
      if (!track.credits.isSyntheticVoice) return null;
      const language = getPrimaryLanguage(track);
      const voices = await speechSynthesizer.listVoices(language).catch((error): DeviceVoice[] => {
        logger.logError(`Listing the voices for "${language}" failed.`, error);
        return [];
      });
      return selectBestVoice(voices);
    },
    async previewVoice(voiceId, text, signal) {
      const destination = createTemporaryLocation();
      const sentences = [{ text, pauseAfterSec: 0 }];
      signal.addEventListener('abort', previewPlayer.stop);
      try {
        await speechSynthesizer.renderToFile({
          voiceId,
          sentences,
          destination,
          signal,
          onProgress() {},
        });
        const uri = await fileStore.getUri(destination);
        if (!signal.aborted) await previewPlayer.play(voiceId, { uri });
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        signal.removeEventListener('abort', previewPlayer.stop);
        await fileStore.delete(destination);
      }
    },
  };
}
