import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/i18n/languages';
import { LANGUAGES, type Language } from '@/types/profile';

import { OptionList, type ChoiceProps } from '../ui/OptionList';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageList(props: Pick<ChoiceProps<Language>, 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  return <OptionList label={t('profile.language')} options={OPTIONS} {...props} />;
}
