import { File } from 'expo-file-system';
import { WaveFile } from 'wavefile';

import { speechSynthesisModule } from '@/modules/speech-synthesis';

import { createSpeechSynthesizer } from './speechSynthesizer';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('@/modules/speech-synthesis', () => ({
  speechSynthesisModule: { synthesizeText: jest.fn(), releaseEngine: jest.fn() },
}));
jest.useFakeTimers();

const DESTINATION = { directory: 'speech', name: 'story.wav' };
const AUDIO = { sampleRateHz: 4, pcm: new Uint8Array(Int16Array.of(100, -100).buffer) };
const EMPTY_AUDIO = { sampleRateHz: 0, pcm: new Uint8Array() };
const { synthesizeText, releaseEngine } = jest.mocked(speechSynthesisModule);

function createFixture() {
  const bytes = [];
  const handle = {
    offset: 0,
    writeBytes: (chunk) => chunk.forEach((byte) => (bytes[handle.offset++] = byte)),
    close: jest.fn(),
  };
  jest.mocked(File).mockImplementation(() => ({ create: jest.fn(), open: () => handle }));
  const fileStore = { getUri: async () => 'file:///story.wav', delete: jest.fn() };
  const synthesizer = createSpeechSynthesizer(fileStore);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const renderStory = () =>
    synthesizer.renderToFile({
      voiceId: 'voice-1',
      sentences: [
        { text: 'One.', pauseAfterSec: 0.75 },
        { text: 'Two.', pauseAfterSec: 0.25 },
      ],
      destination: DESTINATION,
      signal: controller.signal,
      onProgress,
    });
  return { bytes, handle, fileStore, controller, onProgress, renderStory };
}

beforeEach(() => {
  jest.resetAllMocks();
  synthesizeText.mockResolvedValue(AUDIO);
});

test('writes the sentences and their pauses as one mono WAV file', async () => {
  const { bytes, renderStory } = createFixture();
  await renderStory();
  const wav = new WaveFile(Uint8Array.from(bytes));
  expect(wav.fmt).toMatchObject({ numChannels: 1, sampleRate: 4, byteRate: 8, bitsPerSample: 16 });
  expect([...wav.getSamples()]).toEqual([100, -100, 0, 0, 0, 100, -100, 0]);
});

test('returns sentence timings that exclude the pauses', async () => {
  expect(await createFixture().renderStory()).toEqual([
    { startSec: 0, endSec: 0.5 },
    { startSec: 1.25, endSec: 1.75 },
  ]);
});

test('writes each sentence to the file before reporting its progress', async () => {
  const { bytes, onProgress, renderStory } = createFixture();
  const progress = [];
  onProgress.mockImplementation((count) => progress.push({ count, sizeBytes: bytes.length }));
  await renderStory();
  expect(progress).toEqual([
    { count: 1, sizeBytes: 54 },
    { count: 2, sizeBytes: 60 },
  ]);
});

test('gives a sentence without audio a zero duration', async () => {
  synthesizeText.mockResolvedValueOnce(AUDIO).mockResolvedValueOnce(EMPTY_AUDIO);
  expect((await createFixture().renderStory())[1]).toEqual({ startSec: 1.25, endSec: 1.25 });
});

test('rejects when no sentence has audio', async () => {
  synthesizeText.mockResolvedValue(EMPTY_AUDIO);
  await expect(createFixture().renderStory()).rejects.toThrow('no audio');
});

test('rejects when the sample rate changes', async () => {
  synthesizeText.mockResolvedValueOnce({ ...AUDIO, sampleRateHz: 8 });
  await expect(createFixture().renderStory()).rejects.toThrow('from 8 to 4 Hz');
});

test('closes and deletes the file after a failure', async () => {
  const { handle, fileStore, renderStory } = createFixture();
  synthesizeText.mockRejectedValue(new Error('Engine failure'));
  await expect(renderStory()).rejects.toThrow('Engine failure');
  expect(handle.close).toHaveBeenCalledTimes(1);
  expect(fileStore.delete).toHaveBeenCalledWith(DESTINATION);
});

test('releases the engine when a sentence times out', async () => {
  synthesizeText.mockReturnValue(new Promise(() => {}));
  const rejection = expect(createFixture().renderStory()).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(30_000);
  await rejection;
  expect(releaseEngine).toHaveBeenCalledTimes(1);
});

test('releases the engine when aborted during a sentence', async () => {
  const { controller, renderStory } = createFixture();
  synthesizeText.mockImplementation(() => new Promise(() => controller.abort()));
  await expect(renderStory()).rejects.toThrow('aborted');
  expect(releaseEngine).toHaveBeenCalledTimes(1);
});

test('starts no sentence after an abort', async () => {
  const { controller, onProgress, renderStory } = createFixture();
  onProgress.mockImplementation(() => controller.abort());
  await expect(renderStory()).rejects.toThrow('aborted');
  expect(synthesizeText).toHaveBeenCalledTimes(1);
});

test('gives the engine one sentence at a time across concurrent renders', async () => {
  const { renderStory } = createFixture();
  synthesizeText.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, AUDIO)));
  const renders = Promise.all([renderStory(), renderStory()]);
  await jest.advanceTimersByTimeAsync(999);
  expect(synthesizeText).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  await renders;
  expect(synthesizeText).toHaveBeenCalledTimes(4);
});
