import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';

interface QualityRingProps {
  score: number | null;
  size: 'small' | 'large';
}

export function QualityRing({ score, size }: QualityRingProps): ReactNode {
  const { t } = useTranslation();
  const scoreText = score === null ? t('common.noValue') : String(score);
  const isLarge = size === 'large';
  return (
    <View accessible role="img" aria-label={`${t('sleep.quality')}: ${scoreText}`}>
      <ProgressRing fraction={(score ?? 0) / 100} size={isLarge ? 112 : 76}>
        <Text variant={isLarge ? 'titleLarge' : 'title'}>{scoreText}</Text>
        {isLarge && (
          <Text variant="label" color="textMuted">
            {t('sleep.quality')}
          </Text>
        )}
      </ProgressRing>
    </View>
  );
}
