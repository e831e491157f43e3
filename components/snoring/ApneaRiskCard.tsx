import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computePausesPerHour, explainInsufficientRisk } from '@/domain/snoring/apneaRisk';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme';
import type { EndedSession } from '@/types/sleep';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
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
  const router = useRouter();
  const { formatDuration, formatNumber } = useFormatter();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { apneaRisk, breathingPauseCount, usableAudioMinutes } = session;
  const title = t('snoring.apnea.title', { level: t(`snoring.apnea.levels.${apneaRisk}`) });
  const reason =
    apneaRisk === 'insufficient'
      ? t(`snoring.apnea.reasons.${explainInsufficientRisk(session)}`)
      : null;
  function describeRate(): string {
    const count = Number(computePausesPerHour(session).toFixed(1));
    return t('snoring.apnea.rate', { count, rate: formatNumber(count, 1) });
  }

  function openExport(): void {
    setIsExplanationOpen(false);
    router.navigate('/export');
  }

  return (
    <Card style={apneaRisk === 'elevated' && { backgroundColor: colors.accentSurface }}>
      <ListRow
        leading={<IconBadge icon="pulse" tone={RISK_TONES[apneaRisk]} />}
        title={title}
        subtitle={reason ?? describeRate()}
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
          {apneaRisk !== 'insufficient' && (
            <Button
              variant="secondary"
              icon="share-outline"
              label={t('coach.links.export')}
              onPress={openExport}
            />
          )}
        </BottomSheet>
      )}
    </Card>
  );
}
