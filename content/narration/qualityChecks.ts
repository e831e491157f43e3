import path from 'node:path';

import { getAudioPath, isUpToDate, readTranscript } from './renderedFiles';
import { planRender } from './renderPlan';
import type { Script } from './script';
import { selectVoice } from './voices';
import { countWordErrors } from './wordErrorRate';
import { TARGET_LUFS } from '../audio/mastering';
import { measureLevels, runFfmpeg } from '../conversion/ffmpeg';
import { runProgram, runWithTemporaryDirectory } from '../conversion/programs';

export interface CheckResult {
  description: string;
  isPassed: boolean;
}

const LOUDNESS_TOLERANCE_LU = 1;
/** AAC decoding overshoots the limiter's ceiling. */
const MAX_PEAK_DBFS = -1;
const MAX_WORD_ERROR_PERCENT = 15;
const SAMPLE_SENTENCES_PER_TITLE = 4;
const RECOGNIZER_SAMPLE_RATE = 16_000;
const RECOGNIZER_MARGIN_SEC = 0.5;

async function checkLevels({ id }: Script): Promise<CheckResult> {
  const { loudnessLufs, peakDbfs } = await measureLevels(getAudioPath(id));
  const isOnTarget = Math.abs(loudnessLufs - TARGET_LUFS.recording) <= LOUDNESS_TOLERANCE_LU;
  return {
    description: `${id}: ${loudnessLufs.toFixed(1)} LUFS, peak ${peakDbfs.toFixed(1)} dBFS`,
    isPassed: isOnTarget && peakDbfs <= MAX_PEAK_DBFS,
  };
}

function recognizeSpeech(audioPath: string, startSec: number, endSec: number): Promise<string> {
  return runWithTemporaryDirectory(async (directory) => {
    const wavPath = path.join(directory, 'excerpt.wav');
    await runFfmpeg([
      ...['-ss', String(startSec - RECOGNIZER_MARGIN_SEC)],
      ...['-to', String(endSec + RECOGNIZER_MARGIN_SEC)],
      ...['-i', audioPath],
      // pocketsphinx expects a 44-byte WAV header, without metadata.
      ...['-ar', String(RECOGNIZER_SAMPLE_RATE), '-map_metadata', '-1', '-bitexact', wavPath],
    ]);
    return (await runProgram('pocketsphinx_continuous', ['-infile', wavPath])).stdout;
  });
}

/** The sample is cut from the middle of each title by its transcript, so it also tests timings. */
async function checkWordErrorRate(voiceName: string, scripts: Script[]): Promise<CheckResult> {
  const references: string[] = [];
  const hypotheses: string[] = [];
  for (const { id } of scripts) {
    const { sentences } = readTranscript(id);
    const startIndex = Math.floor(sentences.length / 2);
    const sample = sentences.slice(startIndex, startIndex + SAMPLE_SENTENCES_PER_TITLE);
    const { endSec } = sample[sample.length - 1];
    references.push(...sample.map(({ text }) => text));
    hypotheses.push(await recognizeSpeech(getAudioPath(id), sample[0].startSec, endSec));
  }
  const { errorCount, wordCount } = countWordErrors(references.join(' '), hypotheses.join(' '));
  const errorPercent = (100 * errorCount) / wordCount;
  return {
    description: `${voiceName}: word error rate ${errorPercent.toFixed(1)}% on ${wordCount} words`,
    isPassed: errorPercent <= MAX_WORD_ERROR_PERCENT,
  };
}

/** Checks each title's loudness and peak, then each English voice's word error rate. */
export async function* checkNarration(scripts: Script[]): AsyncGenerator<CheckResult> {
  const stalePlan = scripts.map(planRender).find((plan) => !isUpToDate(plan));
  if (stalePlan) throw new Error(`Title "${stalePlan.id}" has missing or stale audio; render it`);
  for (const script of scripts) yield await checkLevels(script);

  const englishScripts = scripts.filter(({ language }) => language === 'en');
  for (const voice of new Set(englishScripts.map(selectVoice))) {
    const voiceScripts = englishScripts.filter((script) => selectVoice(script) === voice);
    yield await checkWordErrorRate(voice.name, voiceScripts);
  }
}
