import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TAG_ICONS } from '@/data/tagIcons';
import type { EnvironmentSummary } from '@/domain/coaching/environment';
import { DEBT_DAY_COUNT } from '@/domain/scores/sleepDebt';
import { useFormatter } from '@/hooks/useFormatter';

import { AdviceRow } from './AdviceRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SectionTitle } from '../ui/SectionTitle';

export function EnvironmentSection({ noise, tags }: EnvironmentSummary): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const hasData = noise !== null || tags.length > 0;
  return (
    <>
      <SectionTitle title={t('coach.environment.title')} />
      <Card
        title={hasData ? t('coach.environment.period', { dayCount: DEBT_DAY_COUNT }) : undefined}
      >
        {noise ? (
          <AdviceRow
            badge={{ icon: 'home-outline', tone: noise.rating === 'quiet' ? 'success' : 'accent' }}
            title={t('coach.environment.noiseLevel', {
              decibels: formatNumber(noise.levelDb),
              count: noise.nightCount,
            })}
            message={t(`coach.environment.noiseAdvice.${noise.rating}`)}
          />
        ) : (
          <AdviceRow
            badge={{ icon: 'home-outline' }}
            title={t('coach.environment.unmeasuredTitle')}
            message={t('coach.environment.unmeasuredMessage')}
          />
        )}
        {tags.map(({ tag, nightCount }) => (
          <Fragment key={tag}>
            <Divider />
            <AdviceRow
              badge={{ icon: TAG_ICONS[tag] }}
              title={t('coach.groupWithCount', {
                group: t(`checkIn.tags.${tag}`),
                count: nightCount,
              })}
              message={t(`coach.environment.tagAdvice.${tag}`)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
