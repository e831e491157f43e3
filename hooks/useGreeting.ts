import { useTranslation } from 'react-i18next';

import { getMinuteOfDay } from '@/domain/time/zonedTime';

import { useClock } from './useClock';

export function useGreeting(): string {
  const { t } = useTranslation();
  const { now, timeZone } = useClock();
  const hour = getMinuteOfDay(now, timeZone) / 60;
  if (hour < 3) return t('home.greeting.night');
  if (hour < 12) return t('home.greeting.morning');
  return t(hour < 18 ? 'home.greeting.afternoon' : 'home.greeting.evening');
}
