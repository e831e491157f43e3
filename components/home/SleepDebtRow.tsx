import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BASELINE_NIGHT_COUNT } from '@/domain/scores/sleepDebt';
import { useFormatter } from '@/hooks/useFormatter';
import { useTonightPlan } from '@/hooks/useTonightPlan';

import { Card } from '../ui/Card';
import { ListRow, type ListRowContent } from '../ui/ListRow';

export function SleepDebtRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDuration } = useFormatter();
  const { debtMinutes, recoveryMinutes } = useTonightPlan();

  function describeDebt(): ListRowContent {
    if (debtMinutes === null) {
      return {
        title: t('home.debt.baselineTitle'),
        subtitle: t('home.debt.baselineMessage', { nightCount: BASELINE_NIGHT_COUNT }),
      };
    }
    if (debtMinutes === 0)
      return { title: t('home.debt.noneTitle'), subtitle: t('home.debt.noneMessage') };
    return {
      title: t('home.debt.title', { duration: formatDuration(debtMinutes) }),
      subtitle: t('home.debt.recovery', { duration: formatDuration(recoveryMinutes) }),
    };
  }

  return (
    <Card>
      <ListRow
        icon="hourglass-outline"
        {...describeDebt()}
        onPress={() => router.navigate('/coach')}
      />
    </Card>
  );
}
