/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date with no time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;

/** A wall-clock time with no date, as `HH:mm`. */
export type TimeOfDay = string;

/** `start` is inclusive and `end` is exclusive. */
export interface TimeInterval {
  start: Timestamp;
  end: Timestamp;
}

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}
