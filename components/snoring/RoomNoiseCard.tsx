import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countAwakeningsAfterNoise,
  findNoisyPeriods,
  rateNoiseLevel,
} from '@/domain/snoring/roomNoise';
import { getDurationMinutes } from '@/domain/time/interval';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionDetail } from '@/services/history/historyService';

import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function RoomNoiseCard({ session, segments, epochs }: SessionDetail): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  if (session.noiseDbAvg === null) return null;

  const periods = findNoisyPeriods(epochs);
  const longestPeriod = [...periods]
    .sort((a, b) => getDurationMinutes(b) - getDurationMinutes(a))
    .at(0);
  const awakeningCount = countAwakeningsAfterNoise(segments, periods);
  return (
    <Card title={t('snoring.room.title')}>
      <ListRow
        icon="home-outline"
        title={t(`snoring.room.ratings.${rateNoiseLevel(session.noiseDbAvg)}`)}
        subtitle={t('snoring.room.level', { decibels: Math.round(session.noiseDbAvg) })}
      />
      <ListRow
        icon="volume-medium-outline"
        title={
          longestPeriod
            ? t('snoring.room.periods', { count: periods.length })
            : t('snoring.room.noPeriods')
        }
        subtitle={
          longestPeriod &&
          t('snoring.room.longestPeriod', {
            range: formatTimeRange(longestPeriod, session.timeZone),
          })
        }
      />
      {awakeningCount > 0 && (
        <ListRow
          icon="eye-outline"
          title={t('snoring.room.awakenings', { count: awakeningCount })}
          subtitle={t('snoring.room.maskingAdvice')}
        />
      )}
    </Card>
  );
}
