import { File } from 'expo-file-system';
import pLimit from 'p-limit';

import { speechSynthesisModule, type SynthesizedAudio } from '@/modules/speech-synthesis';
import type { SpeechRequest, SpeechSynthesizer } from '@/types/platform/audio';
import type { FileStore } from '@/types/platform/storage';

import { createWavWriter, type WavWriter } from './wavWriter';

/** The pace of the rendered narration. */
const SPEECH_RATE = 0.85;
const SENTENCE_TIMEOUT_MS = 30_000;

type SentenceTimings = Awaited<ReturnType<SpeechSynthesizer['renderToFile']>>;

function synthesizeWithTimeout(
  text: string,
  { voiceId, signal }: SpeechRequest,
): Promise<SynthesizedAudio> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let handleAbort: () => void;
  return new Promise<SynthesizedAudio>((resolve, reject) => {
    handleAbort = () => reject(new Error('Speech synthesis was aborted.'));
    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    timer = setTimeout(
      () => reject(new Error(`Voice "${voiceId}" timed out after ${SENTENCE_TIMEOUT_MS} ms.`)),
      SENTENCE_TIMEOUT_MS,
    );
    speechSynthesisModule.synthesizeText(text, voiceId, SPEECH_RATE).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    signal.removeEventListener('abort', handleAbort);
  });
}

async function synthesizeSentence(text: string, request: SpeechRequest): Promise<SynthesizedAudio> {
  try {
    return await synthesizeWithTimeout(text, request);
  } catch (error) {
    // Stops the utterance, and gives the next sentence a new engine in case this one hangs.
    await speechSynthesisModule.releaseEngine();
    throw error;
  }
}

/** Holds one sentence in memory at a time. A failed render leaves no file. */
export function createSpeechSynthesizer(fileStore: FileStore): SpeechSynthesizer {
  // The queue is per sentence, so that a preview does not wait for a whole story.
  const enqueue = pLimit(1);

  async function writeSentences(
    request: SpeechRequest,
    writer: WavWriter,
  ): Promise<SentenceTimings> {
    const timings: SentenceTimings = [];
    for (const { text, pauseAfterSec } of request.sentences) {
      const startSec = writer.getDurationSec();
      writer.appendAudio(await enqueue(synthesizeSentence, text, request));
      timings.push({ startSec, endSec: writer.getDurationSec() });
      writer.appendSilence(pauseAfterSec);
      request.onProgress(timings.length);
    }
    writer.writeHeader();
    return timings;
  }

  async function writeFile(request: SpeechRequest): Promise<SentenceTimings> {
    const file = new File(await fileStore.getUri(request.destination));
    file.create({ overwrite: true });
    const handle = file.open();
    try {
      return await writeSentences(request, createWavWriter(handle));
    } finally {
      handle.close();
    }
  }

  return {
    listVoices: (language) => speechSynthesisModule.listVoices(language),
    async renderToFile(request) {
      try {
        return await writeFile(request);
      } catch (error) {
        await fileStore.delete(request.destination);
        throw error;
      }
    },
  };
}
