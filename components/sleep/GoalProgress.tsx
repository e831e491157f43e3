import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { colors } from '@/theme';

import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function GoalProgress({ asleepMinutes }: { asleepMinutes: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatter();
  const goalMinutes = useProfile().goalHours * 60;
  const goalFraction = asleepMinutes / goalMinutes;
  return (
    <Column gap="xs">
      <ProgressBar
        fraction={Math.min(1, goalFraction)}
        color={goalFraction >= 1 ? colors.success : colors.primaryBright}
      />
      <Text variant="caption" color="textMuted">
        {t('analytics.night.goalShare', {
          percent: formatPercent(100 * goalFraction),
          goal: formatDuration(goalMinutes),
        })}
      </Text>
    </Column>
  );
}
