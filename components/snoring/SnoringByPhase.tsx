import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizeSnoringByPhase } from '@/domain/snoring/snoreEvents';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionDetail } from '@/services/history/historyService';
import { phaseColors, radii, spacing } from '@/theme';
import { roundParts } from '@/utils/roundParts';

import { PhaseLabel } from '../sleep/PhaseLabel';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function SnoringByPhase({ segments, snoreEvents }: SessionDetail): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const summaries = summarizeSnoringByPhase(snoreEvents, segments);
  const wholeMinutes = roundParts(summaries.map(({ minutes }) => minutes));
  const rows = summaries
    .map((summary, index) => ({ ...summary, minutes: wholeMinutes[index] }))
    .filter(({ minutes }) => minutes > 0);
  if (rows.length === 0) return null;

  return (
    <Column gap="sm">
      <Row aria-hidden style={styles.bar}>
        {rows.map(({ phase, minutes }) => (
          <View key={phase} style={{ flex: minutes, backgroundColor: phaseColors[phase] }} />
        ))}
      </Row>
      {rows.map(({ phase, minutes, peakDb }) => (
        <Row key={phase} accessible justify="space-between" gap="sm">
          <PhaseLabel phase={phase} />
          <Text variant="caption">
            {t('snoring.phaseSummary', {
              duration: formatDuration(minutes),
              decibels: Math.round(peakDb),
            })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.sm,
    alignItems: 'stretch',
    gap: 2,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
