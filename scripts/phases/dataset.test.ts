import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readDataset, readEpochFile } from './dataset';

const HEADER = 'stage,magnitude_std_mg,mean_abs_delta_mg,max_abs_delta_mg';
const EPOCH = {
  motion: { standardDeviationMg: 1, meanAbsoluteDeltaMg: 2, maxAbsoluteDeltaMg: 3 },
  sound: null,
};
const directory = mkdtempSync(path.join(tmpdir(), 'moonwake-phases-'));
const filePath = path.join(directory, 'epochs', 'night.csv');

beforeAll(() => {
  mkdirSync(path.dirname(filePath));
  writeFileSync(path.join(directory, 'manifest.csv'), 'night_id,subject_id\nnight,7\n');
});

afterAll(() => rmSync(directory, { recursive: true }));

it('accepts a byte order mark, CRLF, blank lines and padded cells', () => {
  writeFileSync(filePath, `\uFEFF${HEADER}\r\n\r\nDeep, 1, 2, 3\r\n  \r\n`);

  expect(readDataset(directory)).toEqual([{ subjectId: '7', epochs: [EPOCH], labels: ['deep'] }]);
});

it.each([';', '\t'])('accepts the delimiter %j', (delimiter) => {
  writeFileSync(filePath, `${HEADER}\n,1,2,3`.replaceAll(',', delimiter));

  expect(readEpochFile(filePath)).toEqual([EPOCH]);
});

it('ignores the case of the header', () => {
  writeFileSync(filePath, `${HEADER.toUpperCase()}\n,1,2,3`);

  expect(readEpochFile(filePath)).toEqual([EPOCH]);
});

it('rejects a total row', () => {
  writeFileSync(filePath, `epoch_index,${HEADER}\n0,,1,2,3\nTotal,,1,2,3`);

  expect(() => readEpochFile(filePath)).toThrow('night.csv: row 2: epoch_index is "Total"');
});

it('names an empty file', () => {
  writeFileSync(filePath, '');

  expect(() => readEpochFile(filePath)).toThrow('night.csv: the file is empty');
});

it('reads a row of empty cells as a gap', () => {
  writeFileSync(filePath, `${HEADER}\n,,,\n,1,2,3`);

  expect(readEpochFile(filePath)).toEqual([{ motion: null, sound: null }, EPOCH]);
});

it.each(['abc', '-1', 'Infinity'])('names the row and column of the value %s', (cell) => {
  writeFileSync(filePath, `${HEADER}\n,1,2,3\n,1,${cell},3`);

  expect(() => readEpochFile(filePath)).toThrow(
    `night.csv: row 2: mean_abs_delta_mg is "${cell}", expected a number of 0 or more`,
  );
});

it('names an unknown stage', () => {
  writeFileSync(filePath, `${HEADER}\nN2,1,2,3`);

  expect(() => readDataset(directory)).toThrow('row 1: stage is "N2", expected awake, rem, light');
});

it('names missing columns', () => {
  writeFileSync(filePath, 'magnitude_std_mg\n1');

  expect(() => readEpochFile(filePath)).toThrow('lacks mean_abs_delta_mg, max_abs_delta_mg');
});

it('rejects a truncated row', () => {
  writeFileSync(filePath, `${HEADER}\n,1,2,3\n,1`);

  expect(() => readEpochFile(filePath)).toThrow('night.csv: row 2: Too few fields');
});

it('names a missing file', () => {
  expect(() => readEpochFile(path.join(directory, 'absent.csv'))).toThrow(
    'absent.csv: file not found',
  );
});
