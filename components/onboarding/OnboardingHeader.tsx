import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ONBOARDING_STEPS } from '@/hooks/useOnboarding';
import { colors, layout, radii } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface OnboardingHeaderProps {
  stepIndex: number;
  onBack(): void;
}

export function OnboardingHeader({ stepIndex, onBack }: OnboardingHeaderProps): ReactNode {
  const { t } = useTranslation();
  const progressText = t('onboarding.progress', {
    step: stepIndex + 1,
    stepCount: ONBOARDING_STEPS.length,
  });
  return (
    <Row gap="md" style={styles.header}>
      {stepIndex > 0 && (
        <IconButton icon="chevron-back" tone="onImage" label={t('common.back')} onPress={onBack} />
      )}
      <Row fill gap="xs" accessible role="progressbar" aria-label={progressText}>
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: layout.touchTarget },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.primaryText },
});
