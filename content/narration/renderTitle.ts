import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { assembleSpeech } from './assembly';
import type { RenderedTitle } from './renderedFiles';
import type { RenderPlan } from './renderPlan';
import { TARGET_LUFS } from '../audio/mastering';
import { createAacFormat, encodeNormalizedAudio } from '../conversion/ffmpeg';
import { runWithTemporaryDirectory } from '../conversion/programs';

const BITRATE_KBPS = 24;

export function renderTitle(plan: RenderPlan, voicesDirectory: string): Promise<RenderedTitle> {
  return runWithTemporaryDirectory(async (temporaryDirectory) => {
    const { engine } = plan.voice;
    const directories = { voicesDirectory, temporaryDirectory };
    const clips = await engine.synthesizeClips(plan.utterances, directories);
    const { samples, transcript } = assembleSpeech(plan.sentences, clips, engine.sampleRate);
    const pcmPath = path.join(temporaryDirectory, 'speech.pcm');
    await writeFile(pcmPath, samples);
    const audio = await encodeNormalizedAudio({
      inputArgs: ['-f', 's16le', '-ar', String(engine.sampleRate), '-i', pcmPath],
      filters: plan.filters,
      targetLufs: TARGET_LUFS.recording,
      format: createAacFormat(BITRATE_KBPS),
    });
    return { audio, transcript };
  });
}
