import type { LocalDate, TimeOfDay } from '../time';

export interface PickerProps<Value> {
  label: string;
  value: Value;
  /** `value` formatted for the user, for platforms whose picker is a dialog. */
  valueText: string;
  /** A BCP 47 tag. */
  locale: string;
  onChange(value: Value): void;
}

export interface TimePickerProps extends PickerProps<TimeOfDay> {
  /** `large` fills a card; `compact` sits at the end of a row. */
  size: 'large' | 'compact';
  uses24HourClock: boolean;
}

/** Always compact. */
export interface DatePickerProps extends PickerProps<LocalDate> {
  maximumDate: LocalDate;
}
