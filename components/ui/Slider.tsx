import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii } from '@/theme';
import { clamp } from '@/utils/clamp';

import { DragArea } from './DragArea';
import { ProgressBar } from './ProgressBar';

const THUMB_SIZE = 20;
const ACCESSIBILITY_STEP_COUNT = 20;

interface SliderProps {
  label: string;
  /** From 0 to `maximum`. */
  value: number;
  maximum: number;
  step?: number;
  /** What a screen reader announces; the number by default. */
  valueText?: string;
  /** Called for every new value, also during a drag. */
  onChange?(value: number): void;
  /** Called once with the final value. */
  onCommit?(value: number): void;
}

export function Slider({
  label,
  value,
  maximum,
  step = 1,
  valueText = String(value),
  onChange,
  onCommit,
}: SliderProps): ReactNode {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const shownValue = draggedValue ?? value;
  const fraction = maximum > 0 ? clamp(shownValue / maximum, 0, 1) : 0;
  const snapToStep = (rawValue: number): number =>
    clamp(Math.round(rawValue / step) * step, 0, maximum);

  function dragTo(rawValue: number): void {
    const nextValue = snapToStep(rawValue);
    setDraggedValue(nextValue);
    if (nextValue !== shownValue) onChange?.(nextValue);
  }

  function commitValue(rawValue: number): void {
    dragTo(rawValue);
    setDraggedValue(null);
    onCommit?.(snapToStep(rawValue));
  }

  return (
    <DragArea
      label={label}
      fraction={fraction}
      valueText={valueText}
      style={styles.area}
      onDrag={(position) => dragTo(position * maximum)}
      onRelease={(position) => commitValue(position * maximum)}
      onStep={(direction) =>
        commitValue(value + direction * Math.max(step, maximum / ACCESSIBILITY_STEP_COUNT))
      }
    >
      <ProgressBar fraction={fraction} />
      <View style={styles.thumbRail}>
        <View style={[styles.thumb, { left: `${fraction * 100}%` }]} />
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  area: { height: layout.touchTarget, justifyContent: 'center' },
  thumbRail: { position: 'absolute', left: 0, right: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
