import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LiveStatusContent } from '@/types/platform/tracking';

/**
 * The widget extension evaluates this function's source in its own runtime, so the function can
 * refer only to its arguments and @expo/ui: not to the theme or any other module.
 */
function TrackingActivity(
  content: LiveStatusContent,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = {
    background: '#0b0f19',
    primary: '#b4c5ff',
    text: '#ffffff',
    secondaryText: '#b9c0d6',
  };
  const headline = environment.isStale ? content.title : (content.phaseText ?? content.title);

  // Timer text takes all the width on offer, so each use states its own.
  const renderElapsedTime = (size: number, width: number): ReactElement => (
    <Text
      date={new Date(content.start)}
      dateStyle="timer"
      modifiers={[
        font({ size, weight: 'semibold', design: 'rounded' }),
        monospacedDigit(),
        foregroundStyle(colors.primary),
        lineLimit(1),
        minimumScaleFactor(0.7),
        multilineTextAlignment('trailing'),
        frame({ width, alignment: 'trailing' }),
      ]}
    />
  );
  const renderIcon = (size: number): ReactElement => (
    <Image systemName="moon.stars.fill" size={size} color={colors.primary} />
  );
  const summary = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.text)]}>
        {headline}
      </Text>
      <Text modifiers={[font({ textStyle: 'subheadline' }), foregroundStyle(colors.secondaryText)]}>
        {content.alarmText}
      </Text>
    </VStack>
  );

  return {
    banner: (
      <HStack
        spacing={12}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}
      >
        {renderIcon(26)}
        {summary}
        <Spacer />
        {renderElapsedTime(22, 96)}
      </HStack>
    ),
    bannerSmall: summary,
    compactLeading: renderIcon(14),
    compactTrailing: renderElapsedTime(14, 60),
    minimal: renderIcon(14),
    expandedLeading: renderIcon(22),
    expandedTrailing: renderElapsedTime(20, 88),
    expandedBottom: summary,
  };
}

export const trackingActivity = createLiveActivity('TrackingActivity', TrackingActivity);
