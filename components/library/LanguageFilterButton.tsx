import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguageFilter } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import type { LanguageFilter } from '@/types/library';
import { LANGUAGES } from '@/types/profile';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { OptionList } from '../ui/OptionList';

export function LanguageFilterButton(): ReactNode {
  const { t } = useTranslation();
  const { mediaPreferencesStore } = useServices();
  const language = useLanguageFilter();
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(libraryLanguage: LanguageFilter): void {
    mediaPreferencesStore.setState({ libraryLanguage });
    setIsOpen(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="globe-outline"
        label={language === 'all' ? t('library.language.allShort') : LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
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
