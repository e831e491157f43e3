import type { ReactNode } from 'react';

import { toMinuteOfDay, toTimeOfDay } from '@/domain/time/timeOfDay';
import { MINUTE_MS } from '@/domain/time/units';
import { getMinuteOfDay } from '@/domain/time/zonedTime';
import type { TimePickerProps } from '@/types/platform/pickers';

import { NativePicker } from './NativePicker';

// Any date serves, except the Unix epoch, which the native picker reads as "no date".
const REFERENCE_MIDNIGHT = Date.UTC(2020, 0, 1);

export function TimePicker({ value, onChange, ...props }: TimePickerProps): ReactNode {
  return (
    <NativePicker
      {...props}
      mode="time"
      value={new Date(REFERENCE_MIDNIGHT + toMinuteOfDay(value) * MINUTE_MS)}
      onChange={(date) => onChange(toTimeOfDay(getMinuteOfDay(date.getTime(), 'UTC')))}
    />
  );
}
