import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tip, TipId } from '@/domain/coaching/weeklyTips';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { IconBadge, type IconBadgeProps } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';
import { InlineButton } from '../ui/InlineButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const TIP_BADGES: Record<TipId, IconBadgeProps> = {
  breathingPauses: { icon: 'pulse', tone: 'error' },
  shortSchedule: { icon: 'time-outline', tone: 'accent' },
  shortSleep: { icon: 'hourglass-outline', tone: 'accent' },
  goalMet: { icon: 'trophy-outline', tone: 'success' },
  recurringNoise: { icon: 'volume-high-outline' },
  irregularBedtime: { icon: 'shuffle-outline' },
  weekendShift: { icon: 'calendar-outline' },
  slowOnset: { icon: 'cloudy-night-outline' },
  lowEfficiency: { icon: 'bed-outline' },
  snoring: { icon: 'mic-outline' },
  windDown: { icon: 'moon-outline' },
  caffeineCutoff: { icon: 'cafe-outline', tone: 'accent' },
  morningLight: { icon: 'sunny-outline', tone: 'success' },
};

const LINK_PATHS = {
  breathing: '/breathing',
  export: '/export',
  schedule: '/settings',
  sound: '/session-sound',
} as const;

const TIP_LINKS: Partial<Record<TipId, keyof typeof LINK_PATHS>> = {
  breathingPauses: 'export',
  shortSchedule: 'schedule',
  recurringNoise: 'sound',
  slowOnset: 'sound',
  windDown: 'breathing',
};

interface TipCardProps {
  tip: Tip;
  onDismiss(title: string): void;
}

function formatValues(
  formatValue: (value: number) => string,
  values: Record<string, number> = {},
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, formatValue(value)]),
  );
}

export function TipCard({ tip, onDismiss }: TipCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay, formatPercent } = useFormatter();
  const router = useRouter();
  const link = TIP_LINKS[tip.id];
  const title = t(`coach.tips.${tip.id}.title`);
  const message = t(`coach.tips.${tip.id}.message`, {
    count: tip.nightCount,
    ...formatValues(formatDuration, tip.durationsMinutes),
    ...formatValues(formatMinuteOfDay, tip.minutesOfDay),
    ...formatValues(formatPercent, tip.percentages),
  });
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconBadge {...TIP_BADGES[tip.id]} />
        <Column fill>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
          {link && (
            <InlineButton
              label={t(`coach.links.${link}`)}
              onPress={() => router.navigate(LINK_PATHS[link])}
            />
          )}
        </Column>
      </Row>
      <View style={styles.dismissButton}>
        <IconButton
          icon="close"
          tone="plain"
          label={t('coach.week.dismiss', { title })}
          onPress={() => onDismiss(title)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: spacing.xl, paddingBottom: spacing.xs },
  dismissButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
