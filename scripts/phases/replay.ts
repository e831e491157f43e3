import { classifyNight } from '@/domain/phases/finalClassifier';

import { resolveArgumentPath, runCommand } from '../runCommand';
import { readEpochFile } from './dataset';
import { replayLivePhases } from './replayLive';

void runCommand('npm run -s replay:motion -- <epochs.csv>...', (filePaths) => {
  for (const filePath of filePaths) {
    const epochs = readEpochFile(resolveArgumentPath(filePath));
    const livePhases = replayLivePhases(epochs);
    const finalPhases = classifyNight(epochs);
    console.log(JSON.stringify({ filePath, livePhases, finalPhases }));
  }
});
