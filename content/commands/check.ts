import { parseArgs } from 'node:util';

import which from 'which';

import { PACK_OPTIONS, resolvePackArguments } from './packArguments';
import { runWithProgressBar } from './progressBar';
import { runCommand } from './runCommand';
import { checkPack } from '../checks/checkPack';

await runCommand(async () => {
  const { values, positionals } = parseArgs({ options: PACK_OPTIONS, allowPositionals: true });
  const packArguments = resolvePackArguments(values, positionals);
  if (!which.sync('ffmpeg', { nothrow: true })) {
    throw new Error('ffmpeg is not on PATH; content:check needs it to decode the tracks');
  }
  const { trackCount, problems } = await runWithProgressBar('Checking', (onProgress) =>
    checkPack({ ...packArguments, onProgress }),
  );
  for (const problem of problems) console.error(problem);
  console.log(`Checked ${trackCount} tracks; problems: ${problems.length}`);
  if (problems.length > 0) process.exitCode = 1;
});
