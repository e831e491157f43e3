import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findPhaseAt } from '@/domain/scores/hypnogram';
import { getTimeAtFraction } from '@/domain/time/interval';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionDetail } from '@/services/history/historyService';
import { spacing } from '@/theme';
import { EPOCH_MS } from '@/types/epoch';

import { NightTimeline } from './NightTimeline';
import { PhaseShares } from './PhaseShares';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

export function HypnogramCard(detail: SessionDetail): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const { session, segments } = detail;
  if (session.phaseMinutes === null) return null;

  function describeCursor(): string {
    if (cursorFraction === null) return t('sleep.hypnogram.hint');
    const time = getTimeAtFraction(session, cursorFraction);
    // The seconds after the last complete epoch have no phase of their own.
    const phase = findPhaseAt(segments, Math.min(time, session.end - EPOCH_MS));
    return t('sleep.hypnogram.reading', {
      time: formatTime(time, session.timeZone),
      phase: t(phase ? `sleep.phases.${phase}` : 'sleep.hypnogram.gap'),
    });
  }

  const cursorText = describeCursor();
  return (
    <Card title={t('sleep.hypnogram.title')}>
      <Text
        variant="caption"
        color={cursorFraction === null ? 'textMuted' : 'text'}
        isTabular
        style={{ marginTop: -spacing.sm }}
      >
        {cursorText}
      </Text>
      <NightTimeline
        detail={detail}
        cursorFraction={cursorFraction}
        cursorText={cursorText}
        onMoveCursor={setCursorFraction}
      />
      <Divider />
      <PhaseShares phaseMinutes={session.phaseMinutes} />
    </Card>
  );
}
