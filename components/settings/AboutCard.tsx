import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportRow } from './SupportRow';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function AboutCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card title={t('settings.about')}>
      <SupportRow />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('settings.legal.privacy.title')}
        subtitle={t('settings.privacySummary')}
        onPress={() => router.navigate('/legal/privacy')}
      />
      <ListRow
        icon="document-text-outline"
        title={t('settings.legal.terms.title')}
        onPress={() => router.navigate('/legal/terms')}
      />
      <ListRow
        icon="ribbon-outline"
        title={t('settings.legal.credits.title')}
        onPress={() => router.navigate('/legal/credits')}
      />
    </Card>
  );
}
