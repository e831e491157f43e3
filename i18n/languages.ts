import { LANGUAGES, type Language } from '@/types/profile';

/** Each name is in its own language, so that a user can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ja: '日本語',
};

function parseLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

export function chooseDefaultLanguage(deviceLanguageTags: string[]): Language {
  return deviceLanguageTags.map(parseLanguage).find(Boolean) ?? 'en';
}

/** Keeps the phone's region, such as `en-GB`, when the phone lists the app's language. */
export function chooseLocale(language: Language, deviceLanguageTags: string[]): string {
  return deviceLanguageTags.find((tag) => parseLanguage(tag) === language) ?? language;
}
