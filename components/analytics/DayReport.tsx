import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCORE_NAMES } from '@/domain/analytics/metrics';
import type { PeriodReport } from '@/services/analytics/analyticsService';

import { JournalCard } from './JournalCard';
import { LoudestClipsCard } from './LoudestClipsCard';
import { MetricSummary } from './MetricSummary';
import { NightCard } from './NightCard';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Row } from '../ui/Stack';

const TILE_METRIC_NAMES = ['asleep', 'debt', ...SCORE_NAMES, 'snoring'] as const;

export function DayReport({ report }: { report: PeriodReport }): ReactNode {
  const { t } = useTranslation();
  const { entries, metrics, segments, sessions, loudestClips } = report;
  const [{ day }] = entries;
  const names = TILE_METRIC_NAMES.filter((name) => metrics[name].value !== null);
  return (
    <>
      {day && <NightCard day={day} segments={segments} />}
      {day?.isComplete === false && (
        <Banner icon="alert-circle-outline" message={t('analytics.night.incomplete')} />
      )}
      {names.some((name) => metrics[name].change !== null) && (
        <SectionTitle title={t('analytics.night.comparison')} />
      )}
      {names.length > 0 && (
        <Row wrap gap="md" align="stretch">
          {names.map((name) => (
            <Card key={name} style={styles.tile}>
              <MetricSummary
                label={t(`analytics.metrics.${name}`)}
                metric={metrics[name]}
                unit="day"
                size="titleSmall"
              />
            </Card>
          ))}
        </Row>
      )}
      <LoudestClipsCard clips={loudestClips} unit="day" />
      {(day === null || sessions.length > 1) && <JournalCard sessions={sessions} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
});
