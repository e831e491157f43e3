import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useLanguageFilter } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import type { LanguageFilter } from '@/types/library';
import { LANGUAGES } from '@/types/profile';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { OptionList } from '../ui/OptionList';

/** On a narrower screen, the label would truncate the title beside it. */
const MIN_LABELLED_WIDTH = 375;

export function LanguageFilterButton(): ReactNode {
  const { t } = useTranslation();
  const { mediaPreferencesStore } = useServices();
  const language = useLanguageFilter();
  const hasRoomForLabel =
    useSafeAreaFrame().width >= MIN_LABELLED_WIDTH * PixelRatio.getFontScale();
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(libraryLanguage: LanguageFilter): void {
    mediaPreferencesStore.setState({ libraryLanguage });
    setIsOpen(false);
  }

  const action = {
    icon: 'globe-outline',
    label: language === 'all' ? t('library.language.allShort') : LANGUAGE_NAMES[language],
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {hasRoomForLabel ? (
        <Button variant="secondary" size="small" {...action} />
      ) : (
        <IconButton {...action} />
      )}
      {isOpen && (
        <BottomSheet title={t('library.language.title')} onClose={() => setIsOpen(false)}>
          <OptionList<LanguageFilter>
            label={t('library.language.title')}
            options={[
              ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
              { value: 'all', label: t('library.language.all') },
            ]}
            value={language}
            onChange={selectLanguage}
          />
        </BottomSheet>
      )}
    </>
  );
}
