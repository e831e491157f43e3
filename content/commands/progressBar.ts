import { Presets, SingleBar } from 'cli-progress';

type OnProgress = (completedCount: number, totalCount: number) => void;

const NON_TTY_INTERVAL_MS = 30_000;

/** Shows a progress bar from the first `onProgress` call until `run` settles. */
export async function runWithProgressBar<Result>(
  label: string,
  run: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: `${label} {bar} {value}/{total} tracks, {duration_formatted}`,
      noTTYOutput: true,
      notTTYSchedule: NON_TTY_INTERVAL_MS,
    },
    Presets.shades_classic,
  );
  try {
    return await run((completedCount, totalCount) => {
      if (bar.isActive) bar.update(completedCount);
      else bar.start(totalCount, completedCount);
    });
  } finally {
    bar.stop();
  }
}
