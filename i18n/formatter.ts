import { MINUTE_MS } from '@/domain/time/units';
import { getMinuteOfDay } from '@/domain/time/zonedTime';
import type { LocaleSettings } from '@/types/platform/system';
import type { Language } from '@/types/profile';
import type { DateRange, LocalDate, TimeInterval, Timestamp } from '@/types/time';

import { i18n } from '.';
import { chooseLocale } from './languages';

const NO_BREAK_SPACE = '\u00a0';

const MEGABYTE_BYTES = 1_000_000;

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonthLong: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** An omitted `timeZone` is the phone's. */
export interface Formatter {
  locale: string;
  uses24HourClock: boolean;
  /** ISO numbering: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
  formatMinuteOfDay(minute: number): string;
  formatTime(time: Timestamp, timeZone?: string): string;
  /** A single time when both ends fall in the same minute. */
  formatTimeRange(interval: TimeInterval, timeZone?: string): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatDateRange(range: DateRange, style: DateStyle): string;
  formatDuration(minutes: number): string;
  formatFileSize(sizeBytes: number): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** `percent` is from 0 to 100. */
  formatPercent(percent: number): string;
}

function isLocale24Hour(locale: string): boolean {
  const format = new Intl.DateTimeFormat(locale, { hour: 'numeric', timeZone: 'UTC' });
  return format.format(Date.UTC(1970, 0, 1, 13)).includes('13');
}

export function createFormatter(
  language: Language,
  settings: LocaleSettings,
  deviceTimeZone: string,
): Formatter {
  const t = i18n.getFixedT(language);
  const locale = chooseLocale(language, settings.languageTags);
  const uses24HourClock = settings.uses24HourClock ?? isLocale24Hour(locale);

  // Intl only ever sees wall-clock values expressed in UTC; domain/time applies the time zones.
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  // Constructing a format is slow on Hermes, so each is built once, on first use.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numberFormats: Intl.NumberFormat[] = [];

  const formatMinuteOfDay = (minute: number): string =>
    timeFormat.format(Math.round(minute) * MINUTE_MS).replaceAll(' ', NO_BREAK_SPACE);
  const formatTime = (time: Timestamp, timeZone = deviceTimeZone): string =>
    formatMinuteOfDay(getMinuteOfDay(time, timeZone));

  function formatDate(date: LocalDate, style: DateStyle): string {
    const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
    const format = (dateFormats[style] ??= new Intl.DateTimeFormat(locale, options));
    return format.format(Date.parse(date));
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits,
    });
    return numberFormats[maximumFractionDigits].format(value);
  }

  return {
    locale,
    uses24HourClock,
    firstWeekday: settings.firstWeekday,
    formatMinuteOfDay,
    formatTime,
    formatTimeRange(interval, timeZone) {
      const start = formatTime(interval.start, timeZone);
      const end = formatTime(interval.end, timeZone);
      return start === end ? start : t('common.range', { start, end });
    },
    formatDate,
    formatDateRange({ firstDate, lastDate }, style) {
      // A range that needs two lines breaks at its dash.
      const start = formatDate(firstDate, style).replaceAll(' ', NO_BREAK_SPACE);
      const end = formatDate(lastDate, style).replaceAll(' ', NO_BREAK_SPACE);
      return start === end ? start : t('common.dateRange', { start, end });
    },
    formatDuration(totalMinutes) {
      const hours = Math.floor(Math.round(totalMinutes) / 60);
      const minutes = Math.round(totalMinutes) % 60;
      if (hours === 0) return t('common.minutes', { minutes });
      if (minutes === 0) return t('common.hours', { hours });
      return t('common.hoursMinutes', { hours, minutes });
    },
    formatFileSize(sizeBytes) {
      // Rounded up, so that a small file never reads as 0 MB.
      const megabytes = Math.ceil((10 * sizeBytes) / MEGABYTE_BYTES) / 10;
      return t('settings.data.megabytes', { size: formatNumber(megabytes, 1) });
    },
    formatNumber,
    formatPercent: (percent) => percentFormat.format(percent / 100),
  };
}
