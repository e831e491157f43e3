import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildPhaseSegments } from '@/domain/scores/hypnogram';
import { spacing } from '@/theme';
import { EPOCH_MS, type Phase } from '@/types/epoch';

import { PhaseChart } from '../sleep/PhaseChart';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

// An idealized night, drawn faintly as the card's illustration.
const CYCLE: Phase[] = ['light', 'light', 'deep', 'deep', 'deep', 'light', 'light', 'rem', 'rem'];
const OUTLINE: Phase[] = ['awake', ...CYCLE, ...CYCLE, ...CYCLE, 'light', 'light', 'awake'];
const OUTLINE_INTERVAL = { start: 0, end: OUTLINE.length * EPOCH_MS };
const OUTLINE_SEGMENTS = buildPhaseSegments(0, OUTLINE);

export function NoNightsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.illustration}>
        <PhaseChart interval={OUTLINE_INTERVAL} segments={OUTLINE_SEGMENTS} height={44} />
      </View>
      <Column gap="xs">
        <Text role="heading" variant="titleSmall" align="center">
          {t('home.empty.title')}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('home.empty.message')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { opacity: 0.35, paddingHorizontal: spacing.xl },
});
