import { readFileSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod';

import { type Language, LANGUAGES } from './types';

const translationsSchema = z.object(mapLanguages(() => z.string().trim().min(1)));

export type Translations = Record<Language, string>;

export function mapLanguages<Value>(
  getValue: (language: Language) => Value,
): Record<Language, Value> {
  const entries = LANGUAGES.map((language) => [language, getValue(language)]);
  return Object.fromEntries(entries);
}

/** Reads a CSV file with a column per language, and returns a lookup by its first column. */
export function loadTranslations(filePath: string): (key: string) => Translations {
  const { data: rows, errors } = Papa.parse<Record<string, string>>(
    readFileSync(filePath, 'utf8'),
    { header: true, skipEmptyLines: 'greedy' },
  );
  const keys = rows.map((row) => Object.values(row)[0]);
  // An unquoted comma would otherwise move text into the next language's column.
  if (errors[0])
    throw new Error(`${filePath}: "${keys[errors[0].row ?? 0]}": ${errors[0].message}`);
  return (key) => {
    const result = translationsSchema.safeParse(rows[keys.indexOf(key)] ?? {});
    if (result.success) return result.data;
    const languages = result.error.issues.map((issue) => issue.path.join()).join(', ');
    throw new Error(`${filePath}: "${key}" has no text in ${languages}`);
  };
}
