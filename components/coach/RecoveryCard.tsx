import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sum } from 'simple-statistics';

import { MAX_SHIFT_MINUTES } from '@/domain/coaching/circadianBedtime';
import type { TonightPlan } from '@/domain/coaching/tonightPlan';
import { BASELINE_NIGHT_COUNT, DEBT_DAY_COUNT } from '@/domain/scores/sleepDebt';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';

import { RecoveryNights } from './RecoveryNights';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { ProgressRing } from '../ui/ProgressRing';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function BaselineProgress({ nightCount }: { nightCount: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const goal = formatDuration(useProfile().goalHours * 60);
  return (
    <Row gap="lg">
      <ProgressRing fraction={nightCount / BASELINE_NIGHT_COUNT} size={64}>
        <Text variant="titleSmall">
          {t('coach.debt.baselineProgress', { nightCount, requiredCount: BASELINE_NIGHT_COUNT })}
        </Text>
      </ProgressRing>
      <Column fill gap="xs">
        <Text variant="titleSmall">{t('home.debt.baselineTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('coach.debt.baseline', { count: BASELINE_NIGHT_COUNT - nightCount, goal })}
        </Text>
      </Column>
    </Row>
  );
}

export function RecoveryCard({ plan }: { plan: TonightPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { debtMinutes, nightCount, nightlyRecoveryMinutes } = plan;

  function renderDebt(): ReactNode {
    if (debtMinutes === null) return <BaselineProgress nightCount={nightCount} />;
    if (debtMinutes === 0) {
      return (
        <ListRow
          leading={<IconBadge icon="checkmark" tone="success" />}
          title={t('home.debt.noneTitle')}
          subtitle={t('coach.debt.none', { nightCount })}
        />
      );
    }
    const plannedMinutes = sum(nightlyRecoveryMinutes);
    return (
      <>
        <Column>
          <Figure text={formatDuration(debtMinutes)} />
          <Text color="textSecondary">
            {plannedMinutes < debtMinutes
              ? t('coach.debt.partialRecovery', { duration: formatDuration(plannedMinutes) })
              : t('coach.debt.fullRecovery', { count: nightlyRecoveryMinutes.length })}
          </Text>
        </Column>
        <RecoveryNights plan={plan} />
        {plan.unreachedTarget === 'recovery' && (
          <Text variant="caption" color="textSecondary">
            {t('coach.bodyClock.unreached.recovery', { limit: formatDuration(MAX_SHIFT_MINUTES) })}
          </Text>
        )}
      </>
    );
  }

  return <Card title={t('coach.debt.title', { dayCount: DEBT_DAY_COUNT })}>{renderDebt()}</Card>;
}
