import path from 'node:path';

import { z } from 'zod';

import { parseFields } from './validation';
import {
  AGE_RANGES,
  NARRATED_KINDS,
  NEUTRAL_LANGUAGE,
  TRACK_KINDS,
  type TrackMetadata,
  type TrackSource,
} from '../pack/types';

/** One validated track of a source manifest. Its files are relative to the source directory. */
export interface Recording {
  /** Names the track in error messages. */
  location: string;
  metadata: TrackMetadata;
  file: string;
  sha256?: string;
  cover?: string;
  transcript?: string;
  /** The absolute cover path of the library title that this recording replaces. */
  libraryCoverPath?: string;
}

/** Follows a source's `changes` note, which alone would not describe the converted audio. */
const CONVERSION_NOTE = 'Loudness adjusted and re-encoded for Moonwake.';

const textSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^[\P{Control}\t\r\n]*$/u, 'must not contain control characters');
const pathSchema = textSchema.overwrite((file) => file.replaceAll('\\', '/'));
const languageSchema = textSchema.regex(
  /^[a-z]{2,3}(-[A-Za-z0-9]{2,8})*$/,
  'expected a language code such as "en"',
);
const translationsSchema = z.record(languageSchema, textSchema);
const idSchema = textSchema.regex(
  /^[A-Za-z0-9][\w.-]*$/,
  'expected ASCII letters and digits, joined by "-", "_" or "."',
);
const manifestSchema = z.object({
  id: idSchema.nullish(),
  tracks: z.array(z.record(z.string(), z.unknown())).min(1),
});
const identitySchema = z.object({ id: idSchema.optional(), file: pathSchema });
const filesSchema = z.object({
  file: pathSchema,
  sha256: z.hash('sha256').toLowerCase().optional(),
  cover: pathSchema.optional(),
  transcript: pathSchema.optional(),
});
const metadataSchema = z.object({
  id: idSchema,
  title: textSchema,
  kind: z.enum(TRACK_KINDS),
  category: textSchema,
  language: languageSchema.default(NEUTRAL_LANGUAGE),
  premium: z.boolean().default(false),
  localizedTitles: translationsSchema.optional(),
  summary: textSchema.optional(),
  localizedSummaries: translationsSchema.optional(),
  icon: textSchema.optional(),
  ageRange: z.enum(AGE_RANGES).optional(),
  series: textSchema.optional(),
  localizedSeries: translationsSchema.optional(),
  position: z.int().positive().optional(),
});
const creditsSchema = z
  .object({
    narrator: textSchema,
    author: textSchema,
    translator: textSchema,
    editor: textSchema,
    license: textSchema,
    licenseUrl: z.httpUrl(),
    changes: textSchema,
    source: z.httpUrl(),
  })
  .partial()
  .transform(({ narrator, author, translator, editor, license, licenseUrl, changes, source }) => ({
    narrator,
    author: joinParts([
      author,
      translator && `translated by ${translator}`,
      editor && `edited by ${editor}`,
    ]),
    license: joinParts(
      [joinParts([license, licenseUrl]), changes, changes && CONVERSION_NOTE],
      '\n',
    ),
    sourceUrl: source,
  }));

function joinParts(parts: (string | undefined)[], separator = ', '): string | undefined {
  return parts.filter(Boolean).join(separator) || undefined;
}

/** Exported metadata writes an absent field as null or "". */
function omitEmptyFields(fields: Record<string, unknown>): Record<string, unknown> {
  const entries = Object.entries(fields).filter(([, value]) => value !== null && value !== '');
  return Object.fromEntries(entries);
}

/** Letters outside the Latin alphabet are kept, so that validation asks for an explicit `id`. */
function deriveId(idPrefix: string, file: string): string {
  const name = path.parse(file).name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return `${idPrefix}${name.replace(/[^\p{L}\p{N}]+/gu, '-')}`;
}

function parseRecording(
  fields: Record<string, unknown>,
  location: string,
  idPrefix: string,
  library: TrackSource[],
): Recording {
  const { file, id = deriveId(idPrefix, file) } = parseFields(identitySchema, fields, location);
  const replaced = library.find(({ metadata }) => metadata.id === id);
  const metadata = parseFields(metadataSchema, { ...replaced?.metadata, ...fields, id }, location);
  const isNarrated = NARRATED_KINDS.some((kind) => kind === metadata.kind);
  if (isNarrated && metadata.language === NEUTRAL_LANGUAGE) {
    throw new Error(`${location}: field "language" is required for kind ${metadata.kind}`);
  }
  return {
    ...parseFields(filesSchema, fields, location),
    location,
    metadata: { ...metadata, credits: parseFields(creditsSchema, fields, location) },
    libraryCoverPath: replaced?.coverPath,
  };
}

/** A track whose `id` is in `library` inherits that title's metadata and cover, not its credits. */
export function parseSourceManifest(
  manifestPath: string,
  data: unknown,
  library: TrackSource[],
): Recording[] {
  const { id: packId, tracks } = parseFields(manifestSchema, data, manifestPath);
  const idPrefix = packId ? `${packId}-` : '';
  const seenIds = new Set<string>();
  return tracks.map(omitEmptyFields).map((fields, index) => {
    const name = fields.file ?? fields.id ?? fields.title ?? 'unnamed';
    const location = `${manifestPath}: track ${index + 1} (${name})`;
    const recording = parseRecording(fields, location, idPrefix, library);
    const { id } = recording.metadata;
    if (seenIds.has(id)) throw new Error(`${location}: field "id" is "${id}": duplicate id`);
    seenIds.add(id);
    return recording;
  });
}
