import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import { estimateAlertness } from '@/domain/coaching/alertnessCurve';
import type { TonightPlan } from '@/domain/coaching/tonightPlan';
import { getMinutesUntil } from '@/domain/time/timeOfDay';
import { MINUTES_PER_DAY } from '@/domain/time/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { colors, radii } from '@/theme';

import { LegendItem } from '../ui/LegendItem';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 80;
const CURVE_PADDING = 12;
const SEGMENT_COUNT = 96;
const AXIS_FRACTIONS = [0, 0.5, 1];

/** The 24 hours from the wake time, with tonight's sleep period shaded. */
export function AlertnessChart({ plan }: { plan: TonightPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const { bedtimeMinute, wakeMinute } = plan;
  const bedtimeFraction = getMinutesUntil(wakeMinute, bedtimeMinute) / MINUTES_PER_DAY;
  const getY = (fraction: number): number =>
    CURVE_PADDING +
    (1 - estimateAlertness(fraction, bedtimeFraction)) * (CHART_HEIGHT - 2 * CURVE_PADDING);
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SEGMENT_COUNT;
    return `${fraction * width},${getY(fraction)}`;
  });
  const marker = { cx: bedtimeFraction * width, cy: getY(bedtimeFraction) };
  const summary = t('coach.bodyClock.chartSummary', {
    bedtime: formatMinuteOfDay(bedtimeMinute),
    wake: formatMinuteOfDay(wakeMinute),
  });
  return (
    <Column accessible role="img" aria-label={summary} gap="sm" onLayout={onLayout}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Rect
          x={marker.cx}
          width={width - marker.cx}
          height={CHART_HEIGHT}
          rx={radii.small}
          fill={colors.primarySurface}
        />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle {...marker} r={11} fill={colors.track} />
        <Circle {...marker} r={5} fill={colors.text} />
      </Svg>
      <Row justify="space-between">
        {AXIS_FRACTIONS.map((fraction) => (
          <Text key={fraction} variant="label" color="textMuted">
            {formatMinuteOfDay(wakeMinute + fraction * MINUTES_PER_DAY)}
          </Text>
        ))}
      </Row>
      <Row wrap gap="md">
        <LegendItem color={colors.accent} label={t('coach.bodyClock.alertness')} />
        <LegendItem color={colors.primary} label={t('coach.bodyClock.sleepPeriod')} />
      </Row>
    </Column>
  );
}
