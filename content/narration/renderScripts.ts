import { existsSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';

import { isUpToDate, saveRenderedTitle } from './renderedFiles';
import { planRender, type RenderPlan } from './renderPlan';
import { renderTitle } from './renderTitle';
import type { Script } from './script';
import { wrapError } from '../conversion/validation';

interface RenderOptions {
  voicesDirectory: string;
  onProgress(completedCount: number, totalCount: number): void;
}

const CONCURRENT_TITLE_COUNT = 2;

function checkVoiceFiles(plans: RenderPlan[], voicesDirectory: string): void {
  const missingFile = plans
    .flatMap(({ voice }) => voice.engine.voiceFiles)
    .find((file) => !existsSync(path.join(voicesDirectory, file)));
  if (missingFile) throw new Error(`Voice directory ${voicesDirectory} has no ${missingFile}`);
}

/**
 * Renders the scripts whose audio is missing or stale, and returns their count.
 * A failing title does not stop the others; it is thrown at the end.
 */
export async function renderScripts(
  scripts: Script[],
  { voicesDirectory, onProgress }: RenderOptions,
): Promise<number> {
  const plans = scripts.map(planRender).filter((plan) => !isUpToDate(plan));
  checkVoiceFiles(plans, voicesDirectory);
  const failures: string[] = [];
  let completedCount = 0;
  const renderAndSave = async (plan: RenderPlan): Promise<void> => {
    try {
      saveRenderedTitle(plan, await renderTitle(plan, voicesDirectory));
    } catch (error) {
      failures.push(wrapError(`Title "${plan.id}"`, error).message);
    }
    onProgress(++completedCount, plans.length);
  };
  if (plans.length > 0) onProgress(0, plans.length);
  await Readable.from(plans).forEach(renderAndSave, { concurrency: CONCURRENT_TITLE_COUNT });
  if (failures.length > 0) throw new Error(failures.join('\n'));
  return plans.length;
}
