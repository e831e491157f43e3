import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import snoreRecordingCredits from './snoreRecordingCredits.generated.json';

const TRAINING_CREDITS_PATH = path.join(
  __dirname,
  '../domain/snoring/detector/trainingCredits.generated.csv',
);

test('credits every attributed recording that trained the snore classifier', () => {
  const { data: trainingCredits } = Papa.parse(readFileSync(TRAINING_CREDITS_PATH, 'utf8'), {
    header: true,
    skipEmptyLines: true,
    transformHeader: (header) => header.replace('source_url', 'sourceUrl'),
  });

  expect(snoreRecordingCredits).toEqual(trainingCredits);
});
