import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildMovementBars, buildSnoringBars } from '@/domain/scores/intensityBars';
import type { SessionDetail } from '@/services/history/historyService';
import { colors } from '@/theme';
import { PHASES } from '@/types/epoch';
import { clamp } from '@/utils/clamp';

import { GapBands } from './GapBands';
import { IntensityLane } from './IntensityLane';
import { PhaseChart } from './PhaseChart';
import { TimeAxis } from './TimeAxis';
import { DragArea } from '../ui/DragArea';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ROW_HEIGHT = 34;
const ACCESSIBILITY_STEP = 1 / 32;

interface NightTimelineProps {
  detail: SessionDetail;
  /** The position of the cursor from 0 to 1, or null before the first touch. */
  cursorFraction: number | null;
  cursorText: string;
  onMoveCursor(fraction: number): void;
}

/** Phases, movement and snoring on one time axis, with a cursor that follows a finger. */
export function NightTimeline({
  detail,
  cursorFraction,
  cursorText,
  onMoveCursor,
}: NightTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { session, segments, epochs, snoreEvents } = detail;
  const hasSnoring = snoreEvents.length > 0;
  const rowLabels = [
    ...PHASES.map((phase) => t(`sleep.phases.${phase}`)),
    ...(epochs.length > 0 ? [t('sleep.hypnogram.movement')] : []),
    ...(hasSnoring ? [t('snoring.title')] : []),
  ];
  // Memoized so that a drag redraws only the cursor.
  const lanes = useMemo(
    () => (
      <>
        {session.source === 'tracked' && <GapBands session={session} segments={segments} />}
        <PhaseChart interval={session} segments={segments} height={PHASES.length * ROW_HEIGHT} />
        {epochs.length > 0 && (
          <IntensityLane
            interval={session}
            bars={buildMovementBars(epochs)}
            color={colors.textMuted}
            height={ROW_HEIGHT}
          />
        )}
        {hasSnoring && (
          <IntensityLane
            interval={session}
            bars={buildSnoringBars(snoreEvents)}
            color={colors.accent}
            height={ROW_HEIGHT}
          />
        )}
      </>
    ),
    [session, segments, epochs, snoreEvents, hasSnoring],
  );

  return (
    <Row gap="sm" align="flex-start">
      <Column aria-hidden>
        {rowLabels.map((label) => (
          <Column key={label} justify="center" style={{ height: ROW_HEIGHT }}>
            <Text variant="label" color="textMuted">
              {label}
            </Text>
          </Column>
        ))}
      </Column>
      <Column fill gap="xs">
        <DragArea
          label={t('sleep.hypnogram.title')}
          fraction={cursorFraction ?? 0}
          valueText={cursorText}
          onDrag={onMoveCursor}
          onRelease={onMoveCursor}
          onStep={(direction) =>
            onMoveCursor(clamp((cursorFraction ?? 0) + direction * ACCESSIBILITY_STEP, 0, 1))
          }
        >
          {lanes}
          {cursorFraction !== null && (
            <View style={[styles.cursor, { left: `${cursorFraction * 100}%` }]} />
          )}
        </DragArea>
        <TimeAxis session={session} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
});
