import type { Language } from '../pack/types';

/**
 * Terminal punctuation, an optional closing quotation mark (spaced in French, “ in German), then
 * a capital or an opening mark. A lowercase continuation, as in `“Why?” she asked`, is no boundary.
 */
const LATIN_BOUNDARY = /(?<=[.!?](?:\s?»|[”“’"])?)\s+(?=[\p{Lu}“«„"¿¡])/u;
/** Terminal punctuation outside corner brackets. */
const JAPANESE_BOUNDARY = /(?<=[。！？])(?![。！？]|[^「]*」)\s*/u;

export function splitSentences(paragraph: string, language: Language): string[] {
  return paragraph.split(language === 'ja' ? JAPANESE_BOUNDARY : LATIN_BOUNDARY);
}
