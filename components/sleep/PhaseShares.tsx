import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computePhasePercentages, roundPhaseMinutes } from '@/domain/scores/phasePercentages';
import { useFormatter } from '@/hooks/useFormatter';
import { PHASES } from '@/types/epoch';
import type { PhaseMinutes } from '@/types/sleep';

import { PhaseLabel } from './PhaseLabel';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PhaseShares({ phaseMinutes }: { phaseMinutes: PhaseMinutes }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatter();
  const percentages = computePhasePercentages(phaseMinutes);
  const wholeMinutes = roundPhaseMinutes(phaseMinutes);
  return (
    <Row wrap justify="space-between" align="flex-start" gap="xs">
      {PHASES.map((phase) => {
        const percent = formatPercent(percentages[phase]);
        const duration = formatDuration(wholeMinutes[phase]);
        const summary = `${t(`sleep.phases.${phase}`)}: ${percent}, ${duration}`;
        return (
          <Column key={phase} accessible role="group" aria-label={summary}>
            <PhaseLabel phase={phase} />
            <Text variant="titleSmall">{percent}</Text>
            <Text variant="label" color="textMuted">
              {duration}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
