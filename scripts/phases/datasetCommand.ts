import { resolveArgumentPath, runCommand } from '../runCommand';
import { readDataset, type LabelledNight } from './dataset';

/** Runs an npm script whose only argument is a dataset directory. */
export function runDatasetCommand(
  scriptName: string,
  run: (nights: LabelledNight[]) => void,
): Promise<void> {
  return runCommand(`npm run ${scriptName} -- <dataset_directory>`, (paths) => {
    if (paths.length > 1) throw new Error(`Expected 1 dataset directory, received ${paths.length}`);
    run(readDataset(resolveArgumentPath(paths[0])));
  });
}
