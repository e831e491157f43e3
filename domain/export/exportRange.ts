import type { ExportRequest } from '@/types/export';
import type { DateRange, LocalDate } from '@/types/time';

import { getTrailingRange } from '../time/localDate';

export const MAX_PDF_DAY_COUNT = 366;

export const RANGE_PRESETS = ['week', 'month', 'quarter', 'year', 'all'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };

export function getPresetRange(
  preset: RangePreset,
  today: LocalDate,
  historyRange: DateRange,
): DateRange {
  return preset === 'all' ? historyRange : getTrailingRange(today, PRESET_DAY_COUNTS[preset]);
}

/** A date beyond the opposite end moves that end too, so that a range is never reversed. */
export function moveRangeEnd(range: DateRange, field: keyof DateRange, date: LocalDate): DateRange {
  const nextRange = { ...range, [field]: date };
  return nextRange.firstDate <= nextRange.lastDate
    ? nextRange
    : { firstDate: date, lastDate: date };
}

export function isRangeTooLong({
  format,
  range,
}: Pick<ExportRequest, 'format' | 'range'>): boolean {
  const { firstDate } = getTrailingRange(range.lastDate, MAX_PDF_DAY_COUNT);
  return format === 'pdf' && range.firstDate < firstDate;
}
