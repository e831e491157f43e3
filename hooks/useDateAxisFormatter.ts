import { DAYS_PER_WEEK } from '@/domain/time/calendar';
import type { LocalDate } from '@/types/time';

import { useFormatter } from './useFormatter';

/** Labels a chart of `dateCount` dates: by weekday up to a week, otherwise by day and month. */
export function useDateAxisFormatter(dateCount: number): (date: LocalDate) => string {
  const { formatDate } = useFormatter();
  return (date) => formatDate(date, dateCount <= DAYS_PER_WEEK ? 'weekday' : 'dayMonth');
}
