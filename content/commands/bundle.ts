import path from 'node:path';
import { parseArgs } from 'node:util';

import { runWithProgressBar } from './progressBar';
import { runCommand } from './runCommand';
import { buildLibrary } from '../pack/buildLibrary';
import { writeBundle } from '../pack/bundle';
import { BUNDLED_TRACK_IDS } from '../pack/bundledTrackIds';
import { DEFAULT_PACK_DIRECTORY, readManifest } from '../pack/packFiles';
import { selectByIds } from '../pack/selection';

const BYTES_PER_MB = 1_000_000;

await runCommand(async () => {
  parseArgs({ options: {} });
  await runWithProgressBar('Rendering', (onProgress) =>
    buildLibrary({
      outputDirectory: DEFAULT_PACK_DIRECTORY,
      onlyIds: BUNDLED_TRACK_IDS,
      onProgress,
    }),
  );
  const tracks = selectByIds(
    readManifest(DEFAULT_PACK_DIRECTORY),
    BUNDLED_TRACK_IDS,
    (track) => track.id,
  );
  const totalBytes = writeBundle({
    tracks,
    packDirectory: DEFAULT_PACK_DIRECTORY,
    projectDirectory: path.join(import.meta.dirname, '../..'),
  });
  console.log(`Bundled ${tracks.length} tracks, ${(totalBytes / BYTES_PER_MB).toFixed(1)} MB`);
});
