import { z } from 'zod';

import { AGE_RANGES, NARRATED_KINDS } from '../pack/types';

const MAX_SUMMARY_LENGTH = 160;
const CATEGORIES_BY_KIND = {
  story: ['journeys', 'quiet-places', 'nature', 'slow-crafts'],
  kidsStory: ['animals', 'wonder', 'home'],
  meditation: ['course', 'breath', 'body', 'mind'],
};

const textSchema = z.string().trim().min(1);

export const frontMatterSchema = z
  .strictObject({
    title: textSchema,
    kind: z.enum(NARRATED_KINDS),
    category: textSchema,
    summary: textSchema.max(MAX_SUMMARY_LENGTH),
    voice: z.enum(['female', 'male']).optional(),
    premium: z.boolean(),
    ageRange: z.enum(AGE_RANGES).optional(),
    series: textSchema.optional(),
    position: z.int().positive().optional(),
    coverDescription: textSchema,
  })
  .superRefine((fields, context) => {
    const addIssue = (field: keyof typeof fields, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], input: fields[field] ?? null, message });
    const categories = CATEGORIES_BY_KIND[fields.kind];
    if (!categories.includes(fields.category)) {
      addIssue('category', `expected one of ${categories.join(', ')}`);
    }
    if ((fields.kind === 'kidsStory') !== (fields.ageRange !== undefined)) {
      addIssue('ageRange', 'required for kind kidsStory and not allowed otherwise');
    }
    if ((fields.series !== undefined) !== (fields.position !== undefined)) {
      addIssue('position', 'required with series and not allowed otherwise');
    }
  });

export type FrontMatter = z.infer<typeof frontMatterSchema>;
