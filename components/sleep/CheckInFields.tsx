import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TAG_ICONS } from '@/data/tagIcons';
import { SLEEP_TAGS, type CheckIn, type SleepTag } from '@/types/sleep';

import { MoodPicker } from './MoodPicker';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CheckInFieldsProps {
  value: CheckIn;
  onChange(value: CheckIn): void;
}

export function CheckInFields({ value: { mood, tags }, onChange }: CheckInFieldsProps): ReactNode {
  const { t } = useTranslation();

  function toggleTag(tag: SleepTag): void {
    onChange({
      mood,
      tags: tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag],
    });
  }

  return (
    <Column gap="xl">
      <MoodPicker value={mood} onChange={(nextMood) => onChange({ mood: nextMood, tags })} />
      <Column gap="md">
        <Text role="heading" variant="titleSmall">
          {t('checkIn.tagsTitle')}
        </Text>
        <Row wrap gap="sm">
          {SLEEP_TAGS.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              icon={TAG_ICONS[tag]}
              label={t(`checkIn.tags.${tag}`)}
              isSelected={tags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </Row>
      </Column>
    </Column>
  );
}
