import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Association } from '@/domain/coaching/associations';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme';

import { FactorRow } from './FactorRow';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function AssociationCard(association: Association): ReactNode {
  const { factor, withFactor, withoutFactor, direction, differenceMinutes } = association;
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const longestMinutes = Math.max(1, withFactor.asleepMinutes, withoutFactor.asleepMinutes);

  function renderGroup(name: 'withFactor' | 'withoutFactor', color: string): ReactNode {
    const { nightCount, asleepMinutes } = association[name];
    return (
      <Column accessible gap="xs">
        <Row justify="space-between" gap="sm">
          <Text variant="caption" color="textSecondary">
            {t('coach.groupWithCount', { group: t(`coach.patterns.${name}`), count: nightCount })}
          </Text>
          <Text variant="captionStrong">{formatDuration(asleepMinutes)}</Text>
        </Row>
        <ProgressBar fraction={asleepMinutes / longestMinutes} color={color} />
      </Column>
    );
  }

  return (
    <Card>
      <FactorRow
        factor={factor}
        subtitle={t(`coach.patterns.${direction}`, { duration: formatDuration(differenceMinutes) })}
      />
      {renderGroup('withFactor', colors.primaryBright)}
      {renderGroup('withoutFactor', colors.borderStrong)}
      {withFactor.qualityScore !== null && withoutFactor.qualityScore !== null && (
        <Text variant="caption" color="textMuted">
          {t('coach.patterns.quality', {
            withScore: withFactor.qualityScore,
            withoutScore: withoutFactor.qualityScore,
          })}
        </Text>
      )}
    </Card>
  );
}
