import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sum } from 'simple-statistics';

import { listQualityComponents } from '@/domain/scores/quality';
import { useFormatter } from '@/hooks/useFormatter';
import type { EndedSession } from '@/types/sleep';

import { QualityComponentRow } from './QualityComponentRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function ScoreBreakdownCard({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatter();
  const { qualityScore, efficiency, consistencyScore } = session;
  if (efficiency === null && consistencyScore === null) return null;

  const components = listQualityComponents(session);
  const totalWeight = sum(components.map(({ weight }) => weight));
  const durations = {
    asleep: formatDuration(session.asleepMinutes),
    inBed: formatDuration(session.inBedMinutes),
  };
  return (
    <Card title={t('sleep.scores.title')}>
      {qualityScore !== null && (
        <>
          <ListRow
            title={t('sleep.quality')}
            trailing={<Text variant="title">{qualityScore}</Text>}
          />
          {components.map((component) => (
            <QualityComponentRow
              key={component.name}
              component={component}
              totalWeight={totalWeight}
            />
          ))}
          <Divider />
        </>
      )}
      {efficiency !== null && (
        <ListRow
          title={t('sleep.efficiency')}
          subtitle={t('sleep.scores.efficiencyExplanation', durations)}
          trailing={<Text variant="title">{formatPercent(efficiency)}</Text>}
        />
      )}
      {consistencyScore !== null && (
        <ListRow
          title={t('sleep.consistency')}
          subtitle={t('sleep.scores.consistencyExplanation')}
          trailing={<Text variant="title">{consistencyScore}</Text>}
        />
      )}
    </Card>
  );
}
