import { convertToPcm } from '@/dev/signals/audio/signal';

import { resolveArgumentPath, runCommand } from '../runCommand';
import { loadRecordings, type Recording, selectBackgrounds } from './dataset';
import { detectSnoring } from './detectSnoring';
import { printSceneMetrics } from './evaluation/conditions';
import { renderBackground } from './evaluation/scenes';

const NARRATION_LEVELS_DBFS = [-45, -35, -25];

function printNarrationEvents(recordings: Recording[]): void {
  for (const signal of selectBackgrounds(recordings, 'speech')) {
    for (const rmsDbfs of NARRATION_LEVELS_DBFS) {
      const { snoreEvents } = detectSnoring(convertToPcm(renderBackground({ signal, rmsDbfs })));
      console.log(`Narration alone at ${rmsDbfs} dBFS: ${snoreEvents.length} events`);
    }
  }
}

void runCommand('npm run evaluate:snoring -- <dataset directory>', ([directory]) => {
  const recordings = loadRecordings(resolveArgumentPath(directory), 'test');
  printSceneMetrics(recordings);
  printNarrationEvents(recordings);
});
