import { z } from 'zod';

import { MAX_LANGUAGE_TAG_LENGTH } from '../language.ts';
import { AUDIO_EXTENSIONS } from '../media/mediaFiles.ts';

const MAX_TRACK_ID_LENGTH = 128;
const MAX_QUERY_LENGTH = 200;

export const trackIdSchema = z
  .string()
  .max(MAX_TRACK_ID_LENGTH)
  .regex(/^[A-Za-z0-9][\w.-]*$/, 'expected ASCII letters and digits, joined by "-", "_" or "."');

export const trackKindSchema = z
  .enum(['sound', 'music', 'story', 'kidsStory', 'meditation', 'brainwave'])
  .meta({ id: 'TrackKind' });

export const ageRangeSchema = z.enum(['2-4', '5-7', '8-10']);

const translationsSchema = z.record(z.string(), z.string());

const trackCreditsSchema = z
  .object({
    narrator: z.string(),
    author: z.string(),
    license: z.string(),
    sourceUrl: z.string(),
    isSyntheticVoice: z.boolean(),
  })
  .partial()
  .meta({ id: 'TrackCredits' });

const trackSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    kind: trackKindSchema,
    category: z.string(),
    language: z.string().describe('"zxx" for a track without speech.'),
    durationSec: z.int().nullable().describe('Null for a loop.'),
    premium: z.boolean(),
    url: z.string().describe('Root-relative and versioned by content, like the other URLs.'),
    coverUrl: z.string().nullable(),
    previewUrl: z.string().nullable(),
    transcriptUrl: z.string().nullable(),
    fileExtension: z.enum(AUDIO_EXTENSIONS),
    fileSizeBytes: z.int(),
    localizedTitles: translationsSchema.describe('Title by language code.'),
    summary: z.string().nullable(),
    localizedSummaries: translationsSchema.describe('Summary by language code.'),
    icon: z.string().nullable().describe('An Ionicons glyph name.'),
    credits: trackCreditsSchema,
    ageRange: ageRangeSchema.nullable(),
    series: z.string().nullable(),
    localizedSeries: translationsSchema.describe('Series name by language code.'),
    position: z.int().nullable().describe('One-based order within `series`, or else `category`.'),
  })
  .meta({ id: 'Track' });

export const catalogSchema = z.object({ tracks: z.array(trackSchema) }).meta({ id: 'Catalog' });

const sentenceSchema = z
  .object({
    text: z.string().min(1),
    startSec: z.number().nonnegative(),
    endSec: z.number().nonnegative(),
    paragraphIndex: z.int().nonnegative(),
  })
  .refine(({ startSec, endSec }) => startSec <= endSec, 'endSec is less than startSec');

export const transcriptSchema = z
  .object({ sentences: z.array(sentenceSchema) })
  .meta({ id: 'Transcript' });

export const trackParametersSchema = z.object({ id: trackIdSchema });

/** An empty parameter applies no filter. */
export const catalogQuerySchema = z
  .object({
    kind: z.enum([...trackKindSchema.options, '']),
    language: z
      .string()
      .trim()
      .max(MAX_LANGUAGE_TAG_LENGTH)
      .regex(/^([A-Za-z]{2,3}([-_][A-Za-z0-9]+)*)?$/, 'expected a language code such as "en"'),
    q: z
      .string()
      .max(MAX_QUERY_LENGTH)
      .refine((query) => !query.includes('\0'), 'must not contain U+0000'),
  })
  .partial();

export type Track = z.infer<typeof trackSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;
