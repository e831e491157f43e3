import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TopScrim } from '@/components/ui/TopScrim';
import { ILLUSTRATIONS } from '@/data/illustrations';
import { countRemainingSnoozes, SNOOZE_MINUTES } from '@/domain/alarm/smartAlarm';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useGreeting } from '@/hooks/useGreeting';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useServices } from '@/hooks/useServices';
import type { AlarmAction } from '@/types/alarm';

export default function AlarmScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { now } = useClock();
  const greeting = useGreeting();
  const services = useServices();
  const alarm = useStore(services.alarm.store, (state) => state.alarm);
  const answer = useMutation({
    mutationFn: (action: AlarmAction) =>
      services.tracking.answerAlarm({ action, at: services.platform.clock.getTime() }),
  });
  useHardwareBack(() => true);

  function describeState(): string {
    if (alarm === null) return t('alarm.savingNight');
    return t(alarm.triggerPhase ? `alarm.triggers.${alarm.triggerPhase}` : 'alarm.timeToWake');
  }

  const remainingSnoozeCount = alarm ? countRemainingSnoozes(alarm) : 0;
  const footer = (
    <>
      {remainingSnoozeCount > 0 && (
        <Button
          variant="light"
          label={t('alarm.snoozeWithCount', {
            minutes: SNOOZE_MINUTES,
            remaining: remainingSnoozeCount,
          })}
          onPress={() => answer.mutate('snooze')}
        />
      )}
      <Button
        variant={remainingSnoozeCount > 0 ? 'outline' : 'light'}
        label={t('alarm.dismiss')}
        isBusy={alarm === null}
        onPress={() => answer.mutate('dismiss')}
      />
    </>
  );
  return (
    <Screen
      background={
        <>
          <Image aria-hidden source={ILLUSTRATIONS.sunrise} style={StyleSheet.absoluteFill} />
          <TopScrim height="50%" />
        </>
      }
      footer={footer}
    >
      <Column align="center" justify="center" style={styles.sky}>
        <Text role="heading" variant="titleSmall">
          {greeting}
        </Text>
        <Figure variant="clock" unitColor="text" text={formatTime(now)} />
        <Text align="center">{describeState()}</Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the text over the dark upper part of the illustration.
  sky: { flexGrow: 0.2 },
});
