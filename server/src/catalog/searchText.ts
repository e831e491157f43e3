import { deburr } from 'es-toolkit';

/** Folds case, Latin accents, character width and apostrophes. Japanese voicing marks remain. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase()).normalize('NFC').replace(/[‘’]/g, "'");
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
