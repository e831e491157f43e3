import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClock } from '@/hooks/useClock';
import type { DateRange, LocalDate } from '@/types/time';

import { Card } from '../ui/Card';
import { DateRow } from '../ui/DateRow';
import { Divider } from '../ui/Divider';

interface DateRangeCardProps {
  range: DateRange;
  onSelectDate(field: keyof DateRange, date: LocalDate): void;
}

export function DateRangeCard({ range, onSelectDate }: DateRangeCardProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useClock();
  const renderRow = (field: keyof DateRange): ReactNode => (
    <DateRow
      label={t(`export.${field}`)}
      value={range[field]}
      maximumDate={today}
      onChange={(date) => onSelectDate(field, date)}
    />
  );
  return (
    <Card>
      {renderRow('firstDate')}
      <Divider />
      {renderRow('lastDate')}
    </Card>
  );
}
