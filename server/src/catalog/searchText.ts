import { deburr } from 'es-toolkit';

const KATAKANA_CODE_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_CODE_OFFSET);
}

/** Folds case, Latin accents, width, apostrophes and kana type. Japanese voicing marks remain. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase())
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[ァ-ヶ]/g, convertToHiragana);
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
