import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addPeriods } from '@/domain/analytics/periods';
import { addDays } from '@/domain/time/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import type { Period } from '@/services/analytics/analyticsService';
import type { LocalDate } from '@/types/time';

import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Older periods are labelled with their year. */
const YEARLESS_DAY_COUNT = 180;

interface PeriodPagerProps {
  period: Period;
  onSelectDate(lastDate: LocalDate | null): void;
}

export function PeriodPager({ period, onSelectDate }: PeriodPagerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { unit, range, maximumDate, hasEarlierNights, report } = period;
  const nextDate = addPeriods(range.lastDate, unit, 1);
  // The latest week or month is selected without a date, so that it advances at midnight.
  const isNextLatest = unit !== 'day' && nextDate >= maximumDate;
  const recentStyle = unit === 'day' ? 'weekdayDayMonth' : 'dayMonth';
  const isRecent = range.lastDate > addDays(maximumDate, -YEARLESS_DAY_COUNT);
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label={t(`analytics.units.${unit}.previous`)}
        isDisabled={!hasEarlierNights}
        onPress={() => onSelectDate(addPeriods(range.lastDate, unit, -1))}
      />
      <Column fill>
        <Text role="heading" aria-live="polite" variant="titleSmall" align="center">
          {formatDateRange(report?.range ?? range, isRecent ? recentStyle : 'dayMonthYear')}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t(`analytics.units.${unit}.next`)}
        isDisabled={range.lastDate >= maximumDate}
        onPress={() => onSelectDate(isNextLatest ? null : nextDate)}
      />
    </Row>
  );
}
