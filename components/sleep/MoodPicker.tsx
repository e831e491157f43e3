import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { MOODS, type Mood } from '@/types/sleep';

import { MoodFace } from './MoodFace';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MoodPickerProps {
  value: Mood | null;
  /** Pressing the selected mood clears it. */
  onChange(mood: Mood | null): void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('checkIn.mood')} align="flex-start">
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            hasHaptics
            style={styles.option}
            onPress={() => onChange(isSelected ? null : mood)}
          >
            <MoodFace mood={mood} size={50} isSelected={isSelected} />
            <Text variant="label" color={isSelected ? 'text' : 'textMuted'} align="center">
              {t(`checkIn.moods.${mood}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
