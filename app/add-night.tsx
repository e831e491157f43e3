import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualNightErrorText } from '@/components/analytics/ManualNightErrorText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateRow } from '@/components/ui/DateRow';
import { Divider } from '@/components/ui/Divider';
import { Figure } from '@/components/ui/Figure';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TimeRow } from '@/components/ui/TimeRow';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useManualNightForm } from '@/hooks/useManualNightForm';
import { spacing } from '@/theme';

export default function AddNightScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { today } = useClock();
  const { input, durationMinutes, error, isSaving, updateInput, saveNight } = useManualNightForm();
  return (
    <Screen
      header={<ScreenHeader title={t('analytics.addNight.title')} />}
      footer={<Button label={t('analytics.addNight.save')} isBusy={isSaving} onPress={saveNight} />}
    >
      <Column accessible align="center" style={{ paddingVertical: spacing.md }}>
        <Text variant="overline" color="primaryText">
          {t('analytics.addNight.duration')}
        </Text>
        <Figure text={formatDuration(durationMinutes)} />
      </Column>
      <Card>
        <DateRow
          label={t('analytics.addNight.wakeDate')}
          value={input.wakeDate}
          maximumDate={today}
          onChange={(wakeDate) => updateInput({ wakeDate })}
        />
        <ManualNightErrorText field="wakeDate" error={error} />
        <Divider />
        <TimeRow
          icon="moon-outline"
          label={t('sleep.facts.bedtime')}
          value={input.bedtime}
          onChange={(bedtime) => updateInput({ bedtime })}
        />
        <ManualNightErrorText field="bedtime" error={error} />
        <Divider />
        <TimeRow
          icon="sunny-outline"
          label={t('sleep.facts.wakeTime')}
          value={input.wakeTime}
          onChange={(wakeTime) => updateInput({ wakeTime })}
        />
        <ManualNightErrorText field="wakeTime" error={error} />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {t('analytics.addNight.note')}
      </Text>
    </Screen>
  );
}
