import { secondsInDay } from 'date-fns/constants';
import { isPlainObject, omitBy } from 'es-toolkit';
import { z } from 'zod';

import { ageRangeSchema, trackIdSchema, trackKindSchema } from '../catalog/catalogSchemas.ts';

export const MAX_TRACK_COUNT = 20_000;
const MAX_LABEL_LENGTH = 300;
const MAX_TEXT_LENGTH = 2_000;
const NARRATED_KINDS = ['story', 'kidsStory', 'meditation'];

// PostgreSQL cannot store U+0000 or an unpaired surrogate.
const textSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_TEXT_LENGTH)
  .regex(/^[^\0\p{Surrogate}]*$/u, 'must not contain U+0000 or an unpaired surrogate');
const labelSchema = textSchema
  .normalize('NFC')
  .overwrite((label) => label.replace(/[ \t\r\n]+/g, ' '))
  .regex(/^\P{Control}*$/u, 'must not contain control characters')
  .max(MAX_LABEL_LENGTH);
const languageSchema = z
  .string()
  .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8})*$/, 'expected a language code such as "en" or "zxx"');

/** Exported metadata often writes an absent field as null or "". */
function omitEmptyFields(value: unknown): unknown {
  if (!isPlainObject(value)) return value;
  // A null durationSec marks a loop.
  return omitBy(value, (field, key) => key !== 'durationSec' && (field === null || field === ''));
}

const creditsSchema = z
  .strictObject({
    narrator: labelSchema,
    author: labelSchema,
    license: textSchema,
    sourceUrl: textSchema.pipe(z.httpUrl()),
    isSyntheticVoice: z.boolean(),
  })
  .partial();

const filesSchema = z.strictObject({
  audio: textSchema,
  preview: textSchema.optional(),
  cover: textSchema.optional(),
  transcript: textSchema.optional(),
});

export const manifestTrackSchema = z
  .preprocess(
    omitEmptyFields,
    z.strictObject({
      id: trackIdSchema,
      title: labelSchema,
      kind: trackKindSchema,
      category: labelSchema,
      language: languageSchema,
      durationSec: z.number().positive().max(secondsInDay).nullable(),
      premium: z.boolean(),
      localizedTitles: z.record(languageSchema, labelSchema).default({}),
      summary: textSchema.optional(),
      localizedSummaries: z.record(languageSchema, textSchema).default({}),
      icon: labelSchema.optional(),
      credits: z.preprocess(omitEmptyFields, creditsSchema).default({}),
      ageRange: ageRangeSchema.optional(),
      series: labelSchema.optional(),
      localizedSeries: z.record(languageSchema, labelSchema).default({}),
      position: z.int32().positive().optional(),
      files: z.preprocess(omitEmptyFields, filesSchema),
    }),
  )
  .refine(
    (track) => track.durationSec !== null || !NARRATED_KINDS.includes(track.kind),
    'durationSec = null: a narrated track cannot be a loop',
  );

/** Tracks are parsed one by one, so that an error can name its track. */
export const manifestSchema = z.object({ tracks: z.array(z.looseObject({})).max(MAX_TRACK_COUNT) });

export type ManifestTrack = z.infer<typeof manifestTrackSchema>;
