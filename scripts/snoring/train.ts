import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  createSnoreClassifier,
  type SnoreClassifier,
  type SnoreModel,
} from '@/domain/snoring/detector/snoreClassifier';

import { resolveArgumentPath, runCommand } from '../runCommand';
import { loadRecordings, type Recording } from './dataset';
import { printPerturbedMetrics, printSceneMetrics } from './evaluation/conditions';
import { buildExamples, type Example } from './training/examples';
import { assignFolds } from './training/folds';
import { trainModel } from './training/trainModel';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const WEIGHTS_PATH = path.join(
  ROOT_DIRECTORY,
  'domain/snoring/detector/snoreClassifier.weights.json',
);
const CREDITS_PATH = path.join(ROOT_DIRECTORY, 'data/snoreRecordingCredits.generated.json');
const SIGNIFICANT_DIGITS = 4;
const FOLD_COUNT = 6;

function writeModel(model: SnoreModel): void {
  const json = JSON.stringify(model, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : value,
  );
  writeFileSync(WEIGHTS_PATH, `${json}\n`);
}

function writeCredits(recordings: Recording[]): void {
  const attributed = recordings.filter(({ license }) => license !== 'CC0');
  const sources = new Map(
    attributed.map((recording) => [recording.source_url + recording.title, recording]),
  );
  const lines = [...sources.values()].map(({ title, author, license, source_url: sourceUrl }) =>
    JSON.stringify({ title, author, license, sourceUrl }),
  );
  writeFileSync(CREDITS_PATH, `[\n${lines.join(',\n')}\n]\n`);
}

function printCrossValidation(recordings: Recording[], examples: Example[]): void {
  console.log(`Cross-validation, ${FOLD_COUNT} folds grouped by source`);
  const foldByGroup = assignFolds(recordings, FOLD_COUNT);
  const classifiers = Array.from({ length: FOLD_COUNT }, (_, fold) =>
    createSnoreClassifier(
      trainModel(examples.filter(({ sourceGroup }) => foldByGroup[sourceGroup] !== fold)),
    ),
  );
  const getClassifier = (recording: Recording): SnoreClassifier =>
    classifiers[foldByGroup[recording.source_group]];
  printSceneMetrics(recordings, getClassifier);
  printPerturbedMetrics(recordings, getClassifier);
}

void runCommand('npm run train:snoring -- <dataset directory>', ([directory]) => {
  const recordings = loadRecordings(resolveArgumentPath(directory), 'train');
  const restricted = recordings.find(({ usage }) => usage !== 'training_allowed');
  if (restricted)
    throw new Error(
      `${restricted.file}: usage "${restricted.usage}" is not allowed in split "train"`,
    );
  const examples = buildExamples(recordings);
  writeModel(trainModel(examples));
  writeCredits(recordings);
  console.log(`Trained on ${examples.length} examples from ${recordings.length} recordings`);
  printCrossValidation(recordings, examples);
});
