import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { toMinuteOfDay, toTimeOfDay } from '@/domain/time/timeOfDay';
import { useHaptics } from '@/hooks/useHaptics';
import { colors, layout, radii } from '@/theme';
import type { TimeOfDay } from '@/types/time';

import { getDialMinute, getDialPoint, TRACK_WIDTH, type DialPoint } from './dialGeometry';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';

const STEP_MINUTES = 5;
const KNOB_SIZE = TRACK_WIDTH - 4;

interface DialHandleProps {
  time: TimeOfDay;
  icon: 'moon' | 'sunny';
  onChange(time: TimeOfDay): void;
}

/** Hidden from screen readers, which use the time fields instead. */
export function DialHandle({ time, icon, onChange }: DialHandleProps): ReactNode {
  const playHaptic = useHaptics();
  const point = getDialPoint(toMinuteOfDay(time));
  const [dragOrigin, setDragOrigin] = useState<DialPoint | null>(null);

  function moveTo(touchPoint: DialPoint): void {
    const minute = Math.round(getDialMinute(touchPoint) / STEP_MINUTES) * STEP_MINUTES;
    const nextTime = toTimeOfDay(minute);
    if (nextTime === time) return;
    playHaptic('selection');
    onChange(nextTime);
  }

  // Without a minimum distance, the drag wins against the screen's scrolling.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setDragOrigin(point))
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = dragOrigin ?? point;
      moveTo({ x: x + translationX, y: y + translationY });
    })
    .onFinalize(() => setDragOrigin(null));

  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        testID={`dial-handle-${icon}`}
        style={[styles.target, { left: point.x, top: point.y }]}
      >
        <Column align="center" justify="center" style={styles.knob}>
          <Icon name={icon} size={16} color="textOnLight" />
        </Column>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: layout.touchTarget,
    height: layout.touchTarget,
    margin: -layout.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
