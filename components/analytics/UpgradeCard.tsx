import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_LIMITS } from '@/domain/entitlement/limits';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { phaseColors, radii, spacing } from '@/theme';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const DECOY_BAR_HEIGHTS = [64, 88, 52, 76, 96, 60, 82];
const DECOY_PHASES = ['rem', 'light', 'deep'] as const;

/** The blurred chart is a constant decoy, so no locked value is in the render tree. */
export function UpgradeCard({
  feature,
}: {
  feature: 'history' | 'dashboard' | 'coaching';
}): ReactNode {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const blurTarget = useRef<View>(null);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <BlurTargetView ref={blurTarget} style={StyleSheet.absoluteFill}>
          <Row align="flex-end" gap="lg" style={styles.decoy}>
            {DECOY_BAR_HEIGHTS.map((height) => (
              <Column key={height} fill style={{ height }}>
                {DECOY_PHASES.map((phase) => (
                  <Column key={phase} fill style={{ backgroundColor: phaseColors[phase] }} />
                ))}
              </Column>
            ))}
          </Row>
        </BlurTargetView>
        <BlurView
          blurTarget={blurTarget}
          blurMethod="dimezisBlurViewSdk31Plus"
          tint="dark"
          intensity={40}
          style={styles.blur}
        />
      </View>
      <Column align="center" justify="center" style={styles.badgeArea}>
        <IconBadge icon="lock-closed" tone="primary" />
      </Column>
      <Column gap="xs">
        <Text role="heading" variant="titleSmall" align="center">
          {t(`analytics.upgrade.${feature}.title`)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t(`analytics.upgrade.${feature}.message`, { dayCount: FREE_LIMITS.historyDayCount })}
        </Text>
      </Column>
      <Button
        size="small"
        label={t(`analytics.upgrade.${feature}.action`)}
        onPress={() => openPaywall(feature)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  decoy: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, opacity: 0.75 },
  blur: { ...StyleSheet.absoluteFill, borderRadius: radii.card, overflow: 'hidden' },
  badgeArea: { height: 104 },
});
