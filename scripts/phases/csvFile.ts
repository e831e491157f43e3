import { readFileSync, statSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod';

const MAX_FILE_BYTES = 5_000_000;
const DELIMITERS = [',', ';', '\t'];

function readText(filePath: string): string {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${filePath}: file not found`);
  if (stats.isDirectory()) throw new Error(`${filePath}: expected a CSV file, found a directory`);
  if (stats.size > MAX_FILE_BYTES) {
    throw new Error(`${filePath}: ${stats.size} bytes exceeds the limit of ${MAX_FILE_BYTES}`);
  }
  return readFileSync(filePath, 'utf8');
}

/** Reads the columns of `rowSchema`. Errors count data rows from 1, without blank lines. */
export function readCsvFile<Schema extends z.ZodObject>(
  filePath: string,
  rowSchema: Schema,
): z.output<Schema>[] {
  // Papa's greedy mode would also drop a row of empty cells, which is data.
  const lines = readText(filePath)
    .split(/\r\n|\r|\n/)
    .filter((line) => line.trim() !== '');
  if (lines.length === 0) throw new Error(`${filePath}: the file is empty`);
  const { data, errors, meta } = Papa.parse<Record<string, string>>(lines.join('\n'), {
    header: true,
    // Papa's own guess fails on a file with a truncated row.
    delimiter: DELIMITERS.find((delimiter) => lines[0].includes(delimiter)),
    transformHeader: (header) => header.trim().toLowerCase(),
    transform: (cell) => cell.trim(),
  });

  const missingColumns = Object.keys(rowSchema.shape).filter(
    (name) => !meta.fields?.includes(name) && !(rowSchema.shape[name] instanceof z.ZodOptional),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `${filePath}: the header, which must be the first line, lacks ${missingColumns.join(', ')}`,
    );
  }
  if (errors.length > 0) {
    throw new Error(`${filePath}: row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  }

  return data.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (result.success) return result.data;
    const [{ path, message }] = result.error.issues;
    const column = String(path[0]);
    throw new Error(`${filePath}: row ${index + 1}: ${column} is "${row[column]}", ${message}`);
  });
}
