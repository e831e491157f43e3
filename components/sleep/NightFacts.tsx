import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import type { EndedSession } from '@/types/sleep';

import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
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
    <Row wrap gap="md" align="stretch">
      {facts.map((fact) => (
        <Card key={fact.label} style={styles.tile}>
          <Stat {...fact} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
});
