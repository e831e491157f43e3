import { AudioModule } from 'expo-audio';

import { createMicrophone } from './microphone.android';

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn() } }));

function mockStream(sampleRate) {
  const stream = {
    sampleRate,
    start: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
  };
  AudioModule.AudioStream.mockImplementation(() => stream);
  return stream;
}

test('closes a stream that has another sample rate', async () => {
  const stream = mockStream(48_000);
  await expect(createMicrophone().start(jest.fn())).rejects.toThrow(
    'Microphone sampleRate is 48000; expected 16000.',
  );
  expect(stream.stop).toHaveBeenCalledTimes(1);
});

test('releases the stream once when stopped twice', async () => {
  const stream = mockStream(16_000);
  const microphone = createMicrophone();
  await microphone.start(jest.fn());
  await microphone.stop();
  await microphone.stop();
  expect(stream.release).toHaveBeenCalledTimes(1);
});
