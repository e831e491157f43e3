import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';
import wavefile from 'wavefile';

import { ALARM_TONES } from './alarmTones';

describe.each(ALARM_TONES)('the committed file of $id', ({ id }) => {
  const wav = new wavefile.WaveFile(
    readFileSync(new URL(`../../assets/tones/${id}.wav`, import.meta.url)),
  );
  const samples = wav.getSamples();

  test('is 16-bit mono at 22.05 kHz', () => {
    expect(wav.fmt).toMatchObject({ bitsPerSample: 16, numChannels: 1, sampleRate: 22_050 });
  });

  test('lasts 12 to 20 seconds', () => {
    expect(samples.length / 22_050).toBeGreaterThan(12);
    expect(samples.length / 22_050).toBeLessThan(20);
  });

  test('peaks at -1 dBFS', () => {
    const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
    expect(20 * Math.log10(peak / 32_767)).toBeCloseTo(-1, 1);
  });

  test('has no step at the loop point', () => {
    expect([samples.at(-1), samples[0]]).toEqual([0, 0]);
  });
});
