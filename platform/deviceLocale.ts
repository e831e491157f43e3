import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/types/platform/system';

/** Expo numbers the days from Sunday; ISO 8601 numbers them from Monday. */
function toIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

export function createDeviceLocale(): DeviceLocale {
  return {
    getSettings() {
      const [calendar] = getCalendars();
      return {
        languageTags: getLocales().map(({ languageTag }) => languageTag),
        uses24HourClock: calendar.uses24hourClock,
        firstWeekday: toIsoWeekday(calendar.firstWeekday ?? Weekday.MONDAY),
      };
    },
  };
}
