import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { EPOCH_SEC } from '@/types/epoch';

import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function LiveStats(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const { session, epochCount, phase, snoreEventCount } = useStore(useServices().tracking.store);
  // Whoever has just pressed Start is awake.
  const shownPhase = epochCount === 0 ? 'awake' : phase;
  const stats = [
    {
      label: t('tracking.elapsed'),
      value: formatDuration(Math.floor((epochCount * EPOCH_SEC) / 60)),
    },
    {
      label: t('tracking.phase'),
      value: t(shownPhase ? `sleep.phases.${shownPhase}` : 'common.noValue'),
    },
    {
      label: t('tracking.snores'),
      value: session?.isSnoreDetectionOn ? formatNumber(snoreEventCount) : t('common.off'),
    },
  ];
  return (
    <Row align="flex-start" justify="space-between">
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          style={styles.stat}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <Text variant="titleSmall" color="dimText" align="center">
            {value}
          </Text>
          <Text variant="caption" color="dimText" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { minWidth: '30%', flexShrink: 1 },
});
