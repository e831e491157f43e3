import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import matter from 'gray-matter';
import { z } from 'zod';

import { type FrontMatter, frontMatterSchema } from './frontMatter';
import { splitSentences } from './sentences';
import { parseFields, wrapError } from '../conversion/validation';
import { type Language, LANGUAGES } from '../pack/types';

export interface Paragraph {
  sentences: string[];
  /** From a pause mark after the paragraph. */
  pauseAfterSec?: number;
}

export interface Script extends FrontMatter {
  id: string;
  language: Language;
  paragraphs: Paragraph[];
}

const SCRIPTS_DIRECTORY = path.join(import.meta.dirname, '../scripts');
const PAUSE_MARK_PATTERN = /^\[pause (\d+)\]$/;
const MIN_PAUSE_SEC = 2;
const MAX_PAUSE_SEC = 30;
/** The player shows one whole sentence. */
const MAX_SENTENCE_LENGTH = 200;
/** A synthesizer would read these aloud or interpret them as its own markup. */
const MARKUP_PATTERN = /[[\]<>*_#`\\]/;

const locationSchema = z.object({
  language: z.enum(LANGUAGES),
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)+$/, 'expected an ASCII kebab-case file name'),
});

function parseLocation(filePath: string): Pick<Script, 'id' | 'language'> {
  const { dir, name } = path.parse(filePath);
  const fields = { id: name, language: path.basename(dir) };
  const { id, language } = parseFields(locationSchema, fields, filePath);
  if (!id.startsWith(`${language}-`)) {
    throw new Error(`${filePath}: the file name must start with "${language}-"`);
  }
  return { id, language };
}

function parsePauseSec(mark: string): number {
  const pauseSec = Number(PAUSE_MARK_PATTERN.exec(mark)?.[1]);
  if (pauseSec >= MIN_PAUSE_SEC && pauseSec <= MAX_PAUSE_SEC) return pauseSec;
  throw new Error(
    `invalid pause mark "${mark}"; expected [pause ${MIN_PAUSE_SEC}] to [pause ${MAX_PAUSE_SEC}] as a paragraph of its own`,
  );
}

function validateSentence(sentence: string): void {
  const markup = MARKUP_PATTERN.exec(sentence);
  if (markup) throw new Error(`unsupported character "${markup[0]}" in "${sentence}"`);
  if (sentence.length > MAX_SENTENCE_LENGTH) {
    throw new Error(`sentence exceeds ${MAX_SENTENCE_LENGTH} characters: "${sentence}"`);
  }
}

function parseParagraphs(body: string, language: Language): Paragraph[] {
  if (body.trim() === '') throw new Error('the script has no text');
  const paragraphs: Paragraph[] = [];
  for (const block of body.trim().split(/\s*\n\s*\n\s*/)) {
    const text = block.replace(/\s*\n\s*/g, language === 'ja' ? '' : ' ');
    if (text.startsWith('[')) {
      const previous = paragraphs.at(-1);
      if (!previous || previous.pauseAfterSec) {
        throw new Error(`pause mark "${text}" must follow a paragraph of text`);
      }
      previous.pauseAfterSec = parsePauseSec(text);
    } else {
      const sentences = splitSentences(text, language);
      sentences.forEach(validateSentence);
      paragraphs.push({ sentences });
    }
  }
  return paragraphs;
}

function parseMarkdown(
  markdown: string,
  language: Language,
  filePath: string,
): { data: unknown; paragraphs: Paragraph[] } {
  try {
    // Passing options disables gray-matter's cache, which also stores failed parses.
    const { data, content } = matter(markdown.normalize('NFC'), { language: 'yaml' });
    return { data, paragraphs: parseParagraphs(content, language) };
  } catch (error) {
    throw wrapError(filePath, error);
  }
}

/** `filePath` ends with `<language>/<id>.md`. */
export function parseScript(filePath: string, markdown: string): Script {
  const { id, language } = parseLocation(filePath);
  const { data, paragraphs } = parseMarkdown(markdown, language, filePath);
  const frontMatter = parseFields(frontMatterSchema, data, filePath);
  if ((language === 'en') !== (frontMatter.voice !== undefined)) {
    throw new Error(`${filePath}: field "voice" is required in English and not allowed otherwise`);
  }
  return { ...frontMatter, id, language, paragraphs };
}

export function listScripts(): Script[] {
  return readdirSync(SCRIPTS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.md'))
    .sort()
    .map((file) => path.join(SCRIPTS_DIRECTORY, file))
    .map((filePath) => parseScript(filePath, readFileSync(filePath, 'utf8')));
}
