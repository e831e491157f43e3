import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrackText } from '@/hooks/useTrackText';
import { AGE_RANGES, type AgeRange } from '@/types/library';

import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';

interface AgeFilterProps {
  /** Null is all ages. */
  value: AgeRange | null;
  onChange(value: AgeRange | null): void;
}

export function AgeFilter({ value, onChange }: AgeFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatAgeRange } = useTrackText();
  return (
    <Row role="radiogroup" aria-label={t('library.ageFilter')} wrap gap="sm">
      {[null, ...AGE_RANGES].map((ageRange) => (
        <Chip
          key={String(ageRange)}
          role="radio"
          label={ageRange === null ? t('library.allAges') : formatAgeRange(ageRange)}
          isSelected={ageRange === value}
          onPress={() => onChange(ageRange)}
        />
      ))}
    </Row>
  );
}
