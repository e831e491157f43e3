import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NightPlaybackRow } from '@/components/player/NightPlaybackRow';
import { BreathingWave } from '@/components/tracking/BreathingWave';
import { LiveStats } from '@/components/tracking/LiveStats';
import { DimBackground } from '@/components/ui/DimBackground';
import { Figure } from '@/components/ui/Figure';
import { HoldButton } from '@/components/ui/HoldButton';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLowBatteryPercent } from '@/hooks/useLowBatteryPercent';
import { useServices } from '@/hooks/useServices';
import { describeAlarm } from '@/i18n/alarmText';
import { layout } from '@/theme';

export default function TrackingScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { now } = useClock();
  const services = useServices();
  const alarm = useStore(services.alarm.store, (state) => state.alarm);
  const percent = useLowBatteryPercent();
  const stop = useMutation({ mutationFn: services.tracking.stopSession });
  useHardwareBack(() => true);

  return (
    <Screen
      background={<DimBackground />}
      footer={<HoldButton label={t('tracking.holdToStop')} onComplete={stop.mutate} />}
    >
      <StatusBar hidden />
      <Column justify="space-evenly" gap="lg" style={styles.content}>
        <Column align="center">
          <Figure
            variant="clock"
            color="dimText"
            unitColor="dimText"
            text={formatter.formatTime(now)}
          />
          <Row gap="sm">
            <Icon name="alarm-outline" size={16} color="dimText" />
            <Text color="dimText">{describeAlarm(alarm, formatter)}</Text>
          </Row>
        </Column>
        <View style={styles.wave}>
          <BreathingWave />
        </View>
        <LiveStats />
        <NightPlaybackRow />
        {percent !== null && (
          <Text role="alert" color="dimText" align="center">
            {t('tracking.lowBattery', { percent })}
          </Text>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  wave: { marginHorizontal: -layout.screenMargin },
});
