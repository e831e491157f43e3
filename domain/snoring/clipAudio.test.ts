import { WaveFile } from 'wavefile';

import { encodeClip } from './clipAudio';

test('a clip is a mono 16-bit WAV file at 16 kHz', () => {
  const { fmt } = new WaveFile(encodeClip(Int16Array.of(100, -200, 50)));

  expect(fmt).toMatchObject({ numChannels: 1, bitsPerSample: 16, sampleRate: 16_000 });
});

test('a quiet clip is raised to the playback level', () => {
  const file = new WaveFile(encodeClip(Int16Array.of(100, -200, 50)));

  expect([...file.getSamples()]).toEqual([10_000, -20_000, 5000]);
});
