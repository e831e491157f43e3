import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { readWavSamples } from './wavFile';

const HEADER_BYTE_COUNT = 44;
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

it('suggests a conversion command', () => {
  writeWav({ sampleRate: 44100 });
  expect(() => readWavSamples(filePath)).toThrow('ffmpeg -i <file> -ac 1 -ar 16000 converted.wav');
});

it('rejects mu-law samples', () => {
  writeWav({ bitDepth: '8m', samples: [5, 7] });
  expect(() => readWavSamples(filePath)).toThrow(
    'night.wav: compressed samples (format tag 7) are not supported',
  );
});

it('rejects a missing file', () => {
  expect(() => readWavSamples(path.join(directory, 'nap.wav'))).toThrow('nap.wav: no such file');
});

it('rejects an empty file', () => {
  writeFileSync(filePath, '');
  expect(() => readWavSamples(filePath)).toThrow('the file is empty');
});

it('rejects a header without samples', () => {
  writeWav({ samples: [] });
  expect(() => readWavSamples(filePath)).toThrow('night.wav: the file has no samples');
});

it('rejects a truncated file', () => {
  writeWav({ samples: [1, 2, 3, 4] });
  truncateSync(filePath, HEADER_BYTE_COUNT + 3);
  expect(() => readWavSamples(filePath)).toThrow('night.wav: truncated after 3 of 8 bytes');
});

it('reads a file whose header leaves the data size unknown', () => {
  writeWav({});
  writeFileSync(
    filePath,
    readFileSync(filePath).fill(0xff, HEADER_BYTE_COUNT - 4, HEADER_BYTE_COUNT),
  );
  expect([...readWavSamples(filePath)]).toEqual([5, -7]);
});
