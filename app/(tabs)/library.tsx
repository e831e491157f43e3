import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageFilterButton } from '@/components/library/LanguageFilterButton';
import { LibraryFeed } from '@/components/library/LibraryFeed';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { LIBRARY_KINDS, type LibraryKind } from '@/types/library';

export default function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [kind, setKind] = useState<LibraryKind>('story');
  const header = (
    <>
      <TabHeader title={t('common.tabs.library')}>
        <LanguageFilterButton />
        <IconButton
          icon="search"
          label={t('library.search.label')}
          onPress={() => router.navigate('/search')}
        />
      </TabHeader>
      <SegmentedControl
        label={t('common.tabs.library')}
        options={LIBRARY_KINDS.map((value) => ({ value, label: t(`library.tabs.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <LibraryFeed key={kind} kind={kind} />
    </Screen>
  );
}
