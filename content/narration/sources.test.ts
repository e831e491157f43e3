import { existsSync, statSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { getAudioPath, isUpToDate, readTranscript } from './renderedFiles';
import { planRender } from './renderPlan';
import { listScripts } from './script';
import { listNarrationSources } from './sources';
import { readDurationSec } from '../audio/m4aInput';

const SOURCES = listNarrationSources();

function getDurationRangeMinutes({ kind, language }) {
  const storyRange = language === 'en' ? [18, 25] : [12, 25];
  return { story: storyRange, kidsStory: [5, 9], meditation: [5, 15] }[kind];
}

test('lists 76 titles, each labelled as a synthetic voice', () => {
  const labels = SOURCES.map(({ metadata }) => metadata.credits.isSyntheticVoice);
  expect(labels).toEqual(Array(76).fill(true));
});

test('credits the Japanese voice as its license requires', () => {
  const { metadata } = SOURCES.find((source) => source.metadata.language === 'ja');
  expect(metadata.credits.license).toContain('Tohoku University, CC BY 4.0');
});

test('has a cover for every title', () => {
  const coverPaths = SOURCES.map(({ coverPath }) => coverPath);
  expect(coverPaths.filter((coverPath) => !existsSync(coverPath))).toEqual([]);
});

test('keeps the rendered files within 108 MB', () => {
  const filePaths = SOURCES.flatMap(({ audio }) => [audio.audioPath, audio.transcriptPath]);
  const totalBytes = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  expect(totalBytes).toBeLessThanOrEqual(108_000_000);
});

describe.each(listScripts())('$id', (script) => {
  test('is rendered from the current script', () => {
    expect(isUpToDate(planRender(script))).toBe(true);
  });

  test('has a transcript that matches the script', () => {
    const expectedSentences = script.paragraphs.flatMap(({ sentences }, paragraphIndex) =>
      sentences.map((text) => ({ text, paragraphIndex })),
    );
    expect(readTranscript(script.id).sentences).toMatchObject(expectedSentences);
  });

  test('has a duration in the range of its kind', async () => {
    const [minMinutes, maxMinutes] = getDurationRangeMinutes(script);
    const durationMinutes = (await readDurationSec(getAudioPath(script.id))) / 60;
    expect(durationMinutes).toBeGreaterThanOrEqual(minMinutes);
    expect(durationMinutes).toBeLessThanOrEqual(maxMinutes);
  });
});
