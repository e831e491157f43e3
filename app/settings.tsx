import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/AccountCard';
import { HealthSyncCard } from '@/components/health/HealthSyncCard';
import { AboutCard } from '@/components/settings/AboutCard';
import { DataCard } from '@/components/settings/DataCard';
import { DeleteAllDataButton } from '@/components/settings/DeleteAllDataButton';
import { PermissionsCard } from '@/components/settings/PermissionsCard';
import { PreferencesCard } from '@/components/settings/PreferencesCard';
import { MembershipCard } from '@/components/subscription/MembershipCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useEnvironment } from '@/hooks/useEnvironment';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { version } = useEnvironment().platform.configuration;
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <MembershipCard />
      <PreferencesCard />
      <HealthSyncCard />
      <PermissionsCard />
      <DataCard />
      <AccountCard />
      <AboutCard />
      <DeleteAllDataButton />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
