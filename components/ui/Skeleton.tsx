import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, radii } from '@/theme';

import { Column } from './Stack';

interface SkeletonProps {
  /** The heights of the cards that are loading. */
  heights: number[];
}

export function Skeleton({ heights }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: radii.card, backgroundColor: colors.card }}
        />
      ))}
    </Column>
  );
}
