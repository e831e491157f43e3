import { useState } from 'react';

import { getPresetRange, moveRangeEnd, type RangePreset } from '@/domain/export/exportRange';
import type { DateRange, LocalDate } from '@/types/time';

import { useClock } from './useClock';

export interface ExportRangeSelection {
  range: DateRange;
  /** Null after the user has picked a date. */
  preset: RangePreset | null;
  selectPreset(preset: RangePreset | null): void;
  selectDate(field: keyof DateRange, date: LocalDate): void;
}

export function useExportRange(historyRange: DateRange): ExportRangeSelection {
  const { today } = useClock();
  const [preset, setPreset] = useState<RangePreset | null>('month');
  const [customRange, setCustomRange] = useState(historyRange);
  const range = preset === null ? customRange : getPresetRange(preset, today, historyRange);
  return {
    range,
    preset,
    selectPreset: setPreset,
    selectDate(field, date) {
      setCustomRange(moveRangeEnd(range, field, date));
      setPreset(null);
    },
  };
}
