import { constants, setPriority } from 'node:os';
import { parseArgs } from 'node:util';

import { PACK_OPTIONS, type PackArguments, resolvePackArguments } from './packArguments';
import { runWithProgressBar } from './progressBar';
import { runCommand } from './runCommand';
import { buildLibrary } from '../pack/buildLibrary';
import type { BuildResult } from '../pack/buildPack';

const TRACKS_PER_LOG_LINE = 100;

function buildInBackground(packArguments: PackArguments): Promise<BuildResult> {
  // Worker threads inherit the priority.
  setPriority(constants.priority.PRIORITY_LOW);
  return buildLibrary({
    ...packArguments,
    workerCount: 1,
    onProgress(completedCount, totalCount) {
      if (completedCount % TRACKS_PER_LOG_LINE !== 0) return;
      console.log(`Rendering the library in the background: ${completedCount}/${totalCount}`);
    },
  });
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { ...PACK_OPTIONS, background: { type: 'boolean' } },
    allowPositionals: true,
  });
  const packArguments = resolvePackArguments(values, positionals);
  const { tracks, renderedCount } = values.background
    ? await buildInBackground(packArguments)
    : await runWithProgressBar('Rendering', (onProgress) =>
        buildLibrary({ ...packArguments, onProgress }),
      );
  const elapsedSec = Math.round(process.uptime());
  console.log(
    `${tracks.length} tracks in ${packArguments.outputDirectory}; rendered ${renderedCount} in ${elapsedSec} s`,
  );
});
