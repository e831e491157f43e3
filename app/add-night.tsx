import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualNightErrorBanner } from '@/components/analytics/ManualNightErrorBanner';
import { ManualNightFields } from '@/components/analytics/ManualNightFields';
import { NightDial } from '@/components/analytics/NightDial';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useManualNightForm } from '@/hooks/useManualNightForm';

/** Leaves room below, so that an error does not move the dial. */
const MAX_DIAL_AREA_HEIGHT = 340;

export default function AddNightScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { input, durationMinutes, error, isSaving, updateInput, saveNight } = useManualNightForm();
  return (
    <Screen
      header={<ScreenHeader title={t('analytics.addNight.title')} />}
      footer={
        <>
          {error && <ManualNightErrorBanner error={error} />}
          <Button label={t('analytics.addNight.save')} isBusy={isSaving} onPress={saveNight} />
        </>
      }
    >
      <ManualNightFields input={input} onChange={updateInput} />
      <Column
        align="center"
        justify="center"
        style={{ flexGrow: 1, maxHeight: MAX_DIAL_AREA_HEIGHT }}
      >
        <NightDial bedtime={input.bedtime} wakeTime={input.wakeTime} onChange={updateInput}>
          <Column accessible align="center">
            <Text variant="title" maxFontSizeMultiplier={1}>
              {formatDuration(durationMinutes)}
            </Text>
            <Text variant="label" color="textSecondary">
              {t('analytics.addNight.duration')}
            </Text>
          </Column>
        </NightDial>
      </Column>
      <Text variant="caption" color="textMuted" align="center">
        {t('analytics.addNight.note')}
      </Text>
    </Screen>
  );
}
