import type { ReactNode } from 'react';

import { getTimeAtFraction } from '@/domain/time/interval';
import { useFormatter } from '@/hooks/useFormatter';
import type { EndedSession } from '@/types/sleep';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const AXIS_FRACTIONS = [0, 0.5, 1];

export function TimeAxis({ session }: { session: EndedSession }): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <Row aria-hidden justify="space-between">
      {AXIS_FRACTIONS.map((fraction) => (
        <Text key={fraction} variant="label" color="textMuted" isTabular>
          {formatTime(getTimeAtFraction(session, fraction), session.timeZone)}
        </Text>
      ))}
    </Row>
  );
}
