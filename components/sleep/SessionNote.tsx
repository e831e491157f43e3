import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GAP_MINUTES } from '@/domain/analytics/sleepDays';
import { useFormatter } from '@/hooks/useFormatter';
import { useHealthStoreName } from '@/hooks/useHealthStoreName';
import type { EndedSession } from '@/types/sleep';

import { Banner } from '../ui/Banner';

const NOTABLE_GAP_MINUTES = 20;

/** The one most important thing to know about how this night was measured. */
export function SessionNote({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const storeName = useHealthStoreName();

  if (session.source === 'manual') {
    return <Banner tone="info" icon="create-outline" message={t('sleep.notes.manual')} />;
  }
  if (session.source === 'healthStore') {
    const message = t('sleep.notes.imported', { source: session.sourceName, storeName });
    return <Banner tone="info" icon="heart-outline" message={message} />;
  }
  const hasNotableGaps = session.gapMinutes >= NOTABLE_GAP_MINUTES;
  // Placement advice would mislead when the sensor was off for most of the night.
  const isMostlyGaps = hasNotableGaps && session.gapMinutes > session.inBedMinutes;
  if (session.signalQuality === 'none' && !isMostlyGaps) {
    return <Banner icon="bed-outline" message={t('sleep.notes.noMovement')} />;
  }
  if (session.isInterrupted) {
    return <Banner icon="alert-circle-outline" message={t('sleep.notes.interrupted')} />;
  }
  if (session.signalQuality === 'weak' && !isMostlyGaps) {
    return <Banner icon="bed-outline" message={t('sleep.notes.weakSignal')} />;
  }
  if (hasNotableGaps) {
    const key = session.gapMinutes > MAX_GAP_MINUTES ? 'longGaps' : 'gaps';
    const message = t(`sleep.notes.${key}`, { duration: formatDuration(session.gapMinutes) });
    return <Banner icon="alert-circle-outline" message={message} />;
  }
  return null;
}
