import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

import { parseFields } from '../conversion/validation';
import type { Language } from '../pack/types';

/** `written` has no regular expression syntax, so it needs no escaping. */
const respellingSchema = z.strictObject({
  written: z.string().regex(/^[\p{L}’、。, -]+$/u, 'expected a word or phrase'),
  spoken: z.string().min(1),
});

export type Respelling = z.infer<typeof respellingSchema>;

const QUOTATION_MARKS = /«\s?|\s?»|[“”„"]/g;

export function readRespellings(language: Language): Respelling[] {
  const filePath = path.join(import.meta.dirname, 'pronunciations', `${language}.csv`);
  const { data } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  return parseFields(z.array(respellingSchema), data, filePath);
}

function createPattern(written: string, language: Language): RegExp {
  // Japanese has no spaces that could delimit a word.
  return new RegExp(language === 'ja' ? written : `(?<!\\p{L})${written}(?!\\p{L})`, 'giu');
}

/** Returns a function that turns a displayed sentence into the synthesizer's input. */
export function createRespeller(
  language: Language,
  respellings: Respelling[],
): (sentence: string) => string {
  const rules = respellings.map(({ written, spoken }) => ({
    pattern: createPattern(written, language),
    spoken,
  }));
  return (sentence) =>
    rules
      .reduce((text, { pattern, spoken }) => text.replace(pattern, spoken), sentence)
      .replace(QUOTATION_MARKS, '')
      .replace(/\s/g, ' ')
      .replaceAll('’', "'");
}
