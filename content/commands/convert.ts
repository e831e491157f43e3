import { parseArgs } from 'node:util';

import { runWithProgressBar } from './progressBar';
import { resolveArgumentPath, runCommand } from './runCommand';
import { convertPack } from '../conversion/convertPack';
import { listNarrationSources } from '../narration/sources';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 2) {
    throw new Error('Usage: npm run content:convert -- <source_directory> <pack_directory>');
  }
  const [sourceDirectory, packDirectory] = positionals.map(resolveArgumentPath);
  const tracks = await runWithProgressBar('Converting', (onProgress) =>
    convertPack({ sourceDirectory, packDirectory, library: listNarrationSources(), onProgress }),
  );
  console.log(`Tracks converted into ${packDirectory}: ${tracks.length}`);
});
