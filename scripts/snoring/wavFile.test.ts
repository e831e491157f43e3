import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { readWavSamples } from './wavFile';

const directory = mkdtempSync(path.join(tmpdir(), 'moonwake-wav-'));
const filePath = path.join(directory, 'night.wav');
afterAll(() => rmSync(directory, { recursive: true }));

function writeWav({ channelCount = 1, sampleRate = 16000, bitDepth = '16', samples = [5, -7] }) {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, sampleRate, bitDepth, samples);
  writeFileSync(filePath, wav.toBuffer());
}

it('reads 16-bit samples', () => {
  writeWav({});
  expect([...readWavSamples(filePath)]).toEqual([5, -7]);
});

it('converts floating-point samples', () => {
  writeWav({ bitDepth: '32f', samples: [1, -0.5] });
  expect([...readWavSamples(filePath)]).toEqual([32767, -16384]);
});

it.each([
  [{ sampleRate: 44100 }, 'sample rate 44100 Hz and channel count 1'],
  [{ channelCount: 2 }, 'sample rate 16000 Hz and channel count 2'],
])('rejects %j', (format, expectedFormat) => {
  writeWav(format);
  expect(() => readWavSamples(filePath)).toThrow(
    `night.wav: expected 16000 Hz mono, found ${expectedFormat}`,
  );
});

it('rejects a file that is not a WAV', () => {
  writeFileSync(filePath, 'plain text');
  expect(() => readWavSamples(filePath)).toThrow('night.wav: not a readable WAV file');
});
