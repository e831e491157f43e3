import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runDatasetCommand } from './datasetCommand';
import { prepareNights, trainModels } from './trainModels';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../domain/phases');
const WEIGHT_DECIMALS = 5;

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(WEIGHT_DECIMALS)) : value;
}

void runDatasetCommand('train:phases', (nights) => {
  for (const [name, model] of Object.entries(trainModels(prepareNights(nights)))) {
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}.weights.json`);
    writeFileSync(filePath, `${JSON.stringify(model, roundNumber)}\n`);
    console.log(`Wrote ${filePath} from ${nights.length} nights`);
  }
});
