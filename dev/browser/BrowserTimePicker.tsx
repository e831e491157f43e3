import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toMinuteOfDay, toTimeOfDay } from '@/domain/time/timeOfDay';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';
import type { TimePickerProps } from '@/types/platform/pickers';
import type { TimeOfDay } from '@/types/time';
import type { ReactNode } from 'react';

import { PickerInput } from './PickerInput';

const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]([0-5]\d)\s*(?:([ap])m?)?$/i;
const STEP_MINUTES = 5;

/** Accepts `7:30`, `19.30` and `7:30 PM`. */
function parseTime(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(text);
  if (match === null) return null;
  const [, hourText, minuteText, period] = match;
  const afternoonOffset = period?.toLowerCase() === 'p' ? 12 : 0;
  const hour = period ? (Number(hourText) % 12) + afternoonOffset : Number(hourText);
  return toTimeOfDay(hour * 60 + Number(minuteText));
}

/** The large size resembles the iOS wheel: pressing a neighboring time selects it. */
export function BrowserTimePicker(props: TimePickerProps): ReactNode {
  const { formatMinuteOfDay } = useFormatter();
  const input = <PickerInput {...props} parseText={parseTime} />;
  if (props.size === 'compact') return input;

  function renderNeighbor(offsetMinutes: number): ReactNode {
    const minute = toMinuteOfDay(props.value) + offsetMinutes;
    return (
      <Touchable
        style={{ height: layout.touchTarget, justifyContent: 'center' }}
        onPress={() => props.onChange(toTimeOfDay(minute))}
      >
        <Text variant="titleSmall" color="textMuted">
          {formatMinuteOfDay(minute)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column align="center">
      {renderNeighbor(-STEP_MINUTES)}
      {input}
      {renderNeighbor(STEP_MINUTES)}
    </Column>
  );
}
