import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computePausesPerHour, explainInsufficientRisk } from '@/domain/snoring/apneaRisk';
import { useFormatter } from '@/hooks/useFormatter';
import type { EndedSession } from '@/types/sleep';

import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const RISK_TONES = {
  low: 'success',
  moderate: 'accent',
  elevated: 'error',
  insufficient: 'neutral',
} as const;

export function ApneaRiskCard({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { apneaRisk, breathingPauseCount, usableAudioMinutes } = session;
  const title = t('snoring.apnea.title', { level: t(`snoring.apnea.levels.${apneaRisk}`) });
  const reason =
    apneaRisk === 'insufficient'
      ? t(`snoring.apnea.reasons.${explainInsufficientRisk(session)}`)
      : null;
  return (
    <Card>
      <ListRow
        leading={<IconBadge icon="pulse" tone={RISK_TONES[apneaRisk]} />}
        title={title}
        subtitle={
          reason ??
          t('snoring.apnea.rate', { rate: formatNumber(computePausesPerHour(session), 1) })
        }
        onPress={() => setIsExplanationOpen(true)}
      />
      {isExplanationOpen && (
        <BottomSheet title={title} onClose={() => setIsExplanationOpen(false)}>
          <Text>
            {reason ??
              t('snoring.apnea.measured', {
                count: breathingPauseCount,
                duration: formatDuration(usableAudioMinutes),
              })}
          </Text>
          <Text color="textSecondary">{t('snoring.apnea.method')}</Text>
          <Text color="textSecondary">{t('snoring.apnea.advice')}</Text>
        </BottomSheet>
      )}
    </Card>
  );
}
