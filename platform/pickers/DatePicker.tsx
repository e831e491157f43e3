import type { ReactNode } from 'react';

import { getLocalDate } from '@/domain/time/zonedTime';
import type { DatePickerProps } from '@/types/platform/pickers';

import { NativePicker } from './NativePicker';

export function DatePicker({ value, maximumDate, onChange, ...props }: DatePickerProps): ReactNode {
  return (
    <NativePicker
      {...props}
      mode="date"
      size="compact"
      value={new Date(`${value}T12:00Z`)}
      maximumDate={new Date(`${maximumDate}T12:00Z`)}
      onChange={(date) => onChange(getLocalDate(date.getTime(), 'UTC'))}
    />
  );
}
