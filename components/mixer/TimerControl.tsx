import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { TIMER_OPTIONS_MIN } from '@/types/mix';

import type { ChoiceProps } from '../ui/OptionList';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Longer timers are labelled in hours, shorter ones with a bare number of minutes. */
const MAX_BARE_MINUTES = 90;

export function TimerControl(
  props: Pick<ChoiceProps<number | null>, 'value' | 'onChange'>,
): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const options = TIMER_OPTIONS_MIN.map((minutes) => {
    if (minutes === null) return { value: null, label: t('common.off') };
    const description = formatDuration(minutes);
    return {
      value: minutes,
      description,
      label: minutes > MAX_BARE_MINUTES ? description : formatNumber(minutes),
    };
  });
  return (
    <Column gap="sm">
      <Text aria-hidden variant="overline" color="primaryText">
        {t('mixer.timer')}
      </Text>
      <SegmentedControl<number | null> label={t('mixer.timer')} options={options} {...props} />
    </Column>
  );
}
