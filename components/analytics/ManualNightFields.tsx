import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManualNightInput } from '@/domain/analytics/manualNight';
import { useClock } from '@/hooks/useClock';

import { Card } from '../ui/Card';
import { DateRow } from '../ui/DateRow';
import { Divider } from '../ui/Divider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TimeField } from '../ui/TimeField';

const TIME_FIELDS = ['bedtime', 'wakeTime'] as const;

interface ManualNightFieldsProps {
  input: ManualNightInput;
  onChange(changes: Partial<ManualNightInput>): void;
}

export function ManualNightFields({ input, onChange }: ManualNightFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useClock();
  return (
    <Card>
      <DateRow
        label={t('analytics.addNight.wakeDate')}
        value={input.wakeDate}
        maximumDate={today}
        onChange={(wakeDate) => onChange({ wakeDate })}
      />
      <Divider />
      <Row gap="md" align="flex-end">
        {TIME_FIELDS.map((field) => (
          <Column key={field} fill align="center" gap="xs">
            <Text variant="caption" color="textSecondary" align="center">
              {t(`sleep.facts.${field}`)}
            </Text>
            <TimeField
              size="compact"
              label={t(`sleep.facts.${field}`)}
              value={input[field]}
              onChange={(time) => onChange({ [field]: time })}
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
