import { domainToASCII } from 'node:url';

import { z } from 'zod';

import { MAX_LANGUAGE_TAG_LENGTH } from '../language.ts';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const DOMAIN_PATTERN = /(?<=@)[\p{L}\p{M}\p{N}.。-]+$/u;

// NFKC converts the full-width characters of Japanese keyboards to ASCII. Text copied from a
// contact card or an email can carry invisible format characters.
const typedTextSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/\p{Format}/gu, ''));

export const emailSchema = typedTextSchema
  .trim()
  .toLowerCase()
  .overwrite((email) => email.replaceAll('’', "'").replace(DOMAIN_PATTERN, domainToASCII))
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

const codeSchema = typedTextSchema
  .overwrite((code) => code.replace(/[\s\p{Dash}]/gu, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `expected ${CODE_LENGTH} digits`);

export const codeRequestSchema = z
  .object({
    email: emailSchema,
    language: z
      .string()
      .max(MAX_LANGUAGE_TAG_LENGTH)
      .optional()
      .describe('Language of the email: en, es, fr, de, it or ja. Any other value selects en.'),
  })
  .meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'VerifyRequest' });

const accountSchema = z.object({ id: z.uuid(), email: z.email() }).meta({ id: 'Account' });

export const sessionSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'Session' });

export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
