import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QualityComponent } from '@/domain/scores/quality';
import { useFormatter } from '@/hooks/useFormatter';

import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface QualityComponentRowProps {
  component: QualityComponent;
  totalWeight: number;
}

export function QualityComponentRow({
  component,
  totalWeight,
}: QualityComponentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatPercent } = useFormatter();
  const { name, measurement, score, weight } = component;

  function describeMeasurement(): string {
    switch (name) {
      case 'efficiency':
        return t('sleep.scores.efficiencyShare', { percent: formatPercent(measurement) });
      case 'deepAndRem':
        return t('sleep.scores.deepAndRem', { percent: formatPercent(measurement) });
      case 'awakenings':
        return t('sleep.scores.awakenings', { count: measurement });
      case 'snoring':
        return t('sleep.scores.snoring', { duration: formatDuration(measurement) });
    }
  }

  const weightText = t('sleep.scores.weight', {
    percent: formatPercent((100 * weight) / totalWeight),
  });
  return (
    <Column accessible gap="xs">
      <Row justify="space-between" gap="sm">
        <Text variant="captionStrong">{t(`sleep.scores.components.${name}`)}</Text>
        <Text variant="captionStrong" color="primaryText">
          {formatNumber(score)}
        </Text>
      </Row>
      <ProgressBar fraction={score / 100} />
      <Text variant="caption" color="textMuted">{`${describeMeasurement()} · ${weightText}`}</Text>
    </Column>
  );
}
