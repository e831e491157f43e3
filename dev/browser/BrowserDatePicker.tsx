import type { DatePickerProps } from '@/types/platform/pickers';
import type { LocalDate } from '@/types/time';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { PickerInput } from './PickerInput';

/** Accepts `yyyy-MM-dd`. */
export function BrowserDatePicker({ maximumDate, ...props }: DatePickerProps): ReactNode {
  const parseDate = (text: string): LocalDate | null =>
    z.iso.date().safeParse(text).success && text <= maximumDate ? text : null;
  return <PickerInput {...props} size="compact" parseText={parseDate} />;
}
