import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getTonightDate, type TonightPlan } from '@/domain/coaching/tonightPlan';
import { addDays } from '@/domain/time/localDate';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { colors, radii, spacing } from '@/theme';

import { Text } from '../ui/Text';

export function RecoveryNights({ plan }: { plan: TonightPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const { now, timeZone } = useClock();
  const tonightDate = getTonightDate(plan.midSleepMinute, now, timeZone);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {plan.nightlyRecoveryMinutes.map((minutes, index) => {
        const isTonight = index === 0;
        const date = isTonight
          ? t('coach.debt.tonight')
          : formatDate(addDays(tonightDate, index), 'weekday');
        const value = t('coach.debt.extra', { duration: formatDuration(minutes) });
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={t('analytics.reading', { date, value })}
            style={[styles.night, isTonight && styles.tonight]}
          >
            <Text variant="caption" color={isTonight ? 'text' : 'textSecondary'}>
              {date}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  night: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.control,
  },
  tonight: { borderColor: colors.primaryBright, backgroundColor: colors.primarySurface },
});
