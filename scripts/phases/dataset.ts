import path from 'node:path';

import { z } from 'zod';

import { PHASES, type EpochSignals, type Phase } from '@/types/epoch';

import { readCsvFile } from './csvFile';

export interface LabelledNight {
  subjectId: string;
  epochs: EpochSignals[];
  /** Null for an unscored epoch. */
  labels: (Phase | null)[];
}

const NUMBER_ERROR = 'expected a number of 0 or more, or an empty cell';
const numberCell = z
  .string()
  .transform((cell) => (cell === '' ? null : Number(cell)))
  .pipe(z.number(NUMBER_ERROR).nonnegative(NUMBER_ERROR).nullable());
const stageCell = z
  .string()
  .transform((cell) => (cell === '' ? null : cell.toLowerCase()))
  .pipe(z.enum(PHASES, `expected ${PHASES.join(', ')} or an empty cell`).nullable());
const identifierCell = z.string().min(1, 'expected an identifier');

const motionRow = z.object({
  // Read only to reject a spreadsheet's total row.
  epoch_index: numberCell.optional(),
  magnitude_std_mg: numberCell,
  mean_abs_delta_mg: numberCell,
  max_abs_delta_mg: numberCell,
});
const labelledRow = motionRow.extend({ stage: stageCell });
const manifestRow = z.object({ night_id: identifierCell, subject_id: identifierCell });

function convertRow(row: z.output<typeof motionRow>): EpochSignals {
  const {
    magnitude_std_mg: standardDeviationMg,
    mean_abs_delta_mg: meanAbsoluteDeltaMg,
    max_abs_delta_mg: maxAbsoluteDeltaMg,
  } = row;
  if (standardDeviationMg === null || meanAbsoluteDeltaMg === null || maxAbsoluteDeltaMg === null) {
    return { motion: null, sound: null };
  }
  return { motion: { standardDeviationMg, meanAbsoluteDeltaMg, maxAbsoluteDeltaMg }, sound: null };
}

/** Reads one epoch from each row. A row with an empty motion cell is a gap. */
export function readEpochFile(filePath: string): EpochSignals[] {
  return readCsvFile(filePath, motionRow).map(convertRow);
}

/** Reads `epochs/<night_id>.csv` for each row of `manifest.csv`. */
export function readDataset(directory: string): LabelledNight[] {
  const manifestPath = path.join(directory, 'manifest.csv');
  const entries = readCsvFile(manifestPath, manifestRow);
  if (entries.length === 0) throw new Error(`${manifestPath}: lists no nights`);

  return entries.map((entry) => {
    const filePath = path.join(directory, 'epochs', `${entry.night_id}.csv`);
    const rows = readCsvFile(filePath, labelledRow);
    const epochs = rows.map(convertRow);
    const labels = rows.map((row) => row.stage);
    if (!epochs.some(({ motion }, index) => motion && labels[index])) {
      throw new Error(`${filePath}: no row has both a stage and motion values`);
    }
    return { subjectId: entry.subject_id, epochs, labels };
  });
}
