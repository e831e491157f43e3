import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import type { EndedSession } from '@/types/sleep';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Stat } from '../ui/Stat';

export function NightFacts({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatTime } = useFormatter();
  const { start, end, timeZone, sleepLatencyMinutes, awakeningCount } = session;
  const facts = [
    { label: t('sleep.facts.bedtime'), value: formatTime(start, timeZone) },
    { label: t('sleep.facts.wakeTime'), value: formatTime(end, timeZone) },
  ];
  if (sleepLatencyMinutes !== null) {
    facts.push({ label: t('sleep.facts.latency'), value: formatDuration(sleepLatencyMinutes) });
  }
  if (awakeningCount !== null) {
    facts.push({ label: t('sleep.facts.awakenings'), value: formatNumber(awakeningCount) });
  }
  return (
    <Card>
      <Row wrap gap="md" align="flex-end">
        {facts.map((fact) => (
          <Column key={fact.label} style={styles.cell}>
            <Stat {...fact} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
});
