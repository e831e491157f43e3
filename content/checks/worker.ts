import { type AudioExpectations, type AudioReport, checkAudio } from './checkAudio';
import { decodeAudio } from './decode';
import { measurePeak } from '../audio/levels';

export interface CheckTask extends AudioExpectations {
  audioPath: string;
  previewPath?: string;
}

export function runTask({ audioPath, previewPath, ...expectations }: CheckTask): AudioReport {
  try {
    const report = checkAudio(decodeAudio(audioPath), expectations);
    if (!previewPath || measurePeak(decodeAudio(previewPath)) === 0) {
      report.problems.push('preview is missing or silent');
    }
    return report;
  } catch (error) {
    return { problems: [String(error).replaceAll('\n', ' ').trim()] };
  }
}
