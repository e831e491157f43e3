import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualNightFields } from '@/components/analytics/ManualNightFields';
import { NightDial } from '@/components/analytics/NightDial';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toMinuteOfDay } from '@/domain/time/timeOfDay';
import { useFormatter } from '@/hooks/useFormatter';
import { useManualNightForm } from '@/hooks/useManualNightForm';

export default function AddNightScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { input, durationMinutes, error, isSaving, updateInput, saveNight } = useManualNightForm();
  return (
    <Screen
      header={<ScreenHeader title={t('analytics.addNight.title')} />}
      footer={<Button label={t('analytics.addNight.save')} isBusy={isSaving} onPress={saveNight} />}
    >
      <Column align="center" justify="center" style={{ flexGrow: 1 }}>
        <NightDial
          bedtimeMinute={toMinuteOfDay(input.bedtime)}
          wakeMinute={toMinuteOfDay(input.wakeTime)}
        >
          <Column accessible align="center">
            <Text variant="titleLarge">{formatDuration(durationMinutes)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('analytics.addNight.duration')}
            </Text>
          </Column>
        </NightDial>
      </Column>
      <ManualNightFields input={input} error={error} onChange={updateInput} />
      <Text variant="caption" color="textMuted" align="center">
        {t('analytics.addNight.note')}
      </Text>
    </Screen>
  );
}
