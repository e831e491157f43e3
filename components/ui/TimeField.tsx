import type { ReactNode } from 'react';

import { toMinuteOfDay } from '@/domain/time/timeOfDay';
import { useEnvironment } from '@/hooks/useEnvironment';
import { useFormatter } from '@/hooks/useFormatter';
import type { TimePickerProps } from '@/types/platform/pickers';

type TimeFieldProps = Pick<TimePickerProps, 'label' | 'value' | 'size' | 'onChange'>;

/** The platform's time picker, in the user's locale. */
export function TimeField(props: TimeFieldProps): ReactNode {
  const { TimePicker } = useEnvironment().components;
  const { locale, uses24HourClock, formatMinuteOfDay } = useFormatter();
  const valueText = formatMinuteOfDay(toMinuteOfDay(props.value));
  return (
    <TimePicker
      {...props}
      valueText={valueText}
      locale={locale}
      uses24HourClock={uses24HourClock}
    />
  );
}
