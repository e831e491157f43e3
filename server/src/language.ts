export const MAX_LANGUAGE_TAG_LENGTH = 35;

/** Returns "pt" for "pt-BR", "pt_BR" and "PT". */
export function getPrimaryLanguage(languageTag: string): string {
  return languageTag.replace(/[-_].*/, '').toLowerCase();
}
