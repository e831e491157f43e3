import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { phaseColors, radii } from '@/theme';
import type { Phase } from '@/types/epoch';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PhaseLabel({ phase }: { phase: Phase }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: phaseColors[phase] }]} />
      <Text variant="caption" color="textSecondary">
        {t(`sleep.phases.${phase}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
