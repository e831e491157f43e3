import { i18n } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';
import { chooseDefaultLanguage } from '@/i18n/languages';
import { createLocaleStore, type LocaleState, type LocaleStore } from '@/stores/localeStore';
import type { PlatformServices } from '@/types/platform';
import type { Language } from '@/types/profile';

type Dependencies = Pick<PlatformServices, 'appLifecycle' | 'clock' | 'deviceLocale'>;

export interface LocaleService {
  store: LocaleStore;
  /** Changes the interface only. The profile stores the user's choice. */
  applyLanguage(language: Language): Promise<void>;
  dispose(): void;
}

export async function applyDeviceLanguage({ deviceLocale }: Dependencies): Promise<Language> {
  const language = chooseDefaultLanguage(deviceLocale.getSettings().languageTags);
  await i18n.changeLanguage(language);
  return language;
}

export function createLocaleService(
  dependencies: Dependencies,
  initialLanguage: Language,
): LocaleService {
  const { appLifecycle, clock, deviceLocale } = dependencies;

  function buildState(language: Language): LocaleState {
    const formatter = createFormatter(language, deviceLocale.getSettings(), clock.getTimeZone());
    return { language, formatter };
  }

  const store = createLocaleStore(buildState(initialLanguage));

  // The time zone and the 12/24-hour setting can change while the app is in the background.
  const unsubscribe = appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) store.setState(({ language }) => buildState(language));
  });

  return {
    store,
    async applyLanguage(language) {
      await i18n.changeLanguage(language);
      store.setState(buildState(language));
    },
    dispose: unsubscribe,
  };
}
