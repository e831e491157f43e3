import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

const title = z.string().trim().min(1);
const titlesSchema = z.object({ en: title, es: title, fr: title, de: title, it: title, ja: title });

export type Titles = z.infer<typeof titlesSchema>;

const TITLES_DIRECTORY = path.join(import.meta.dirname, 'titles');

/** Reads `<category>.csv` and returns a lookup that throws if a sound lacks a title. */
export function loadTitles(
  category: string,
  directory = TITLES_DIRECTORY,
): (name: string) => Titles {
  const filePath = path.join(directory, `${category}.csv`);
  const { data: rows } = Papa.parse<Record<string, string>>(readFileSync(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  return (name) => {
    const result = titlesSchema.safeParse(rows.find((row) => row.name === name) ?? {});
    if (result.success) return result.data;
    const languages = result.error.issues.map((issue) => issue.path.join()).join(', ');
    throw new Error(`${filePath}: sound "${name}" has no title in ${languages}`);
  };
}
