import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_MIX_NAME_LENGTH } from '@/types/mix';

export function normalizeMixName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Length is counted in characters as people see them, so an emoji is one. */
export function findMixNameProblem(text: string): 'empty' | 'tooLong' | null {
  const characterCount = countGraphemes(normalizeMixName(text));
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_MIX_NAME_LENGTH ? 'tooLong' : null;
}
