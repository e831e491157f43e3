import { parseArgs } from 'node:util';

import { runWithProgressBar } from './progressBar';
import { resolveArgumentPath, runCommand } from './runCommand';
import { checkNarration } from '../narration/qualityChecks';
import { renderScripts } from '../narration/renderScripts';
import { listScripts, type Script } from '../narration/script';
import { selectByIds } from '../pack/selection';

const USAGE = 'Usage: npm run content:narrate -- [--voices <directory>] [--check] [id...]';

async function renderWithProgress(scripts: Script[], voicesDirectory: string): Promise<void> {
  const renderedCount = await runWithProgressBar('Narrating', (onProgress) =>
    renderScripts(scripts, { voicesDirectory, onProgress }),
  );
  const elapsedSec = Math.round(process.uptime());
  const unchangedCount = scripts.length - renderedCount;
  console.log(`Rendered ${renderedCount} in ${elapsedSec} s; ${unchangedCount} unchanged`);
}

async function printChecks(scripts: Script[]): Promise<void> {
  let failureCount = 0;
  for await (const { description, isPassed } of checkNarration(scripts)) {
    console.log(`${isPassed ? 'ok  ' : 'FAIL'} ${description}`);
    if (!isPassed) failureCount++;
  }
  if (failureCount > 0) throw new Error(`Failed checks: ${failureCount}`);
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { voices: { type: 'string' }, check: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (!values.voices && !values.check) throw new Error(`Expected --voices or --check. ${USAGE}`);
  const ids = positionals.length > 0 ? positionals : undefined;
  const scripts = selectByIds(listScripts(), ids, ({ id }) => id);
  if (values.voices) await renderWithProgress(scripts, resolveArgumentPath(values.voices));
  if (values.check) await printChecks(scripts);
});
