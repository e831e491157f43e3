import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { isMixReadOnly } from '@/domain/entitlement/limits';
import { useLimits } from '@/hooks/useLimits';
import type { Mix } from '@/types/mix';

import { MixCard } from './MixCard';
import { MixOptionsSheet } from './MixOptionsSheet';
import { IconBadge } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';

interface SavedMixCardProps {
  mix: Mix;
  index: number;
  onMove(toIndex: number): void;
}

export function SavedMixCard({ mix, index, onMove }: SavedMixCardProps): ReactNode {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const isReadOnly = isMixReadOnly(mix, index, useLimits());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name } = mix;
  return (
    <MixCard mix={mix} isReadOnly={isReadOnly}>
      <Column>
        <IconButton
          icon="ellipsis-horizontal"
          tone="plain"
          label={t('mixer.list.options', { name })}
          onPress={() => setIsSheetOpen(true)}
        />
        {!isReadOnly && (
          <Pressable
            role="button"
            aria-label={t('mixer.list.reorder', { name })}
            accessibilityActions={[
              { name: 'moveUp', label: t('mixer.list.moveUp') },
              { name: 'moveDown', label: t('mixer.list.moveDown') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
            }
            onPressIn={startDrag}
          >
            <IconBadge icon="reorder-two" tone="plain" />
          </Pressable>
        )}
      </Column>
      {isSheetOpen && (
        <MixOptionsSheet mix={mix} isReadOnly={isReadOnly} onClose={() => setIsSheetOpen(false)} />
      )}
    </MixCard>
  );
}
