import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toMinuteOfDay } from '@/domain/time/timeOfDay';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { LANGUAGE_NAMES } from '@/i18n/languages';

import { SheetRow } from './SheetRow';
import { AlarmToneRow } from '../alarm/AlarmToneRow';
import { BedtimeReminderRow } from '../coach/BedtimeReminderRow';
import { GoalStepper } from '../profile/GoalStepper';
import { LanguageList } from '../profile/LanguageList';
import { ScheduleFields } from '../profile/ScheduleFields';
import { Card } from '../ui/Card';

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay } = useFormatter();
  const profile = useProfile();
  const update = useMutation({ mutationFn: useServices().profile.updateProfile });
  const scheduleText = t('common.range', {
    start: formatMinuteOfDay(toMinuteOfDay(profile.targetBedtime)),
    end: formatMinuteOfDay(toMinuteOfDay(profile.targetWake)),
  });
  return (
    <Card title={t('settings.preferences.title')}>
      <SheetRow
        icon="flag-outline"
        title={t('profile.goal')}
        subtitle={formatDuration(profile.goalHours * 60)}
      >
        <GoalStepper
          goalHours={profile.goalHours}
          onChange={(goalHours) => update.mutate({ goalHours })}
        />
      </SheetRow>
      <SheetRow
        icon="bed-outline"
        title={t('settings.preferences.schedule')}
        subtitle={scheduleText}
      >
        <ScheduleFields schedule={profile} onChange={update.mutate} />
      </SheetRow>
      <AlarmToneRow />
      <SheetRow
        icon="language-outline"
        title={t('profile.language')}
        subtitle={LANGUAGE_NAMES[profile.language]}
      >
        <LanguageList
          value={profile.language}
          onChange={(language) => update.mutate({ language })}
        />
      </SheetRow>
      <BedtimeReminderRow />
    </Card>
  );
}
