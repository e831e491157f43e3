import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findGaps, type SessionWithSegments } from '@/domain/scores/hypnogram';
import { colors, spacing } from '@/theme';

import { Icon } from '../ui/Icon';

/** A narrower band has no room for its icon. */
const MIN_ICON_PERCENT = 8;

/** Shades the parts of a timeline that have no data. Its parent's width stands for the session. */
export function GapBands({ session, segments }: SessionWithSegments): ReactNode {
  const toPercent = (durationMs: number): number =>
    (100 * durationMs) / (session.end - session.start);

  return findGaps(session, segments).map(({ start, end }) => {
    const widthPercent = toPercent(end - start);
    return (
      <View
        key={start}
        style={[
          styles.band,
          { left: `${toPercent(start - session.start)}%`, width: `${widthPercent}%` },
        ]}
      >
        {widthPercent >= MIN_ICON_PERCENT && (
          <Icon name="alert-circle-outline" size={16} color="textMuted" />
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
    backgroundColor: colors.control,
  },
});
