import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ILLUSTRATIONS } from '@/data/illustrations';
import { useGreeting } from '@/hooks/useGreeting';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';
import type { CheckIn, EndedSession } from '@/types/sleep';

import { CheckInFields } from './CheckInFields';
import { Button } from '../ui/Button';
import { HeroImage } from '../ui/HeroImage';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function MorningCheckIn({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const greeting = useGreeting();
  const { history } = useServices();
  const [checkIn, setCheckIn] = useState<CheckIn>(session);
  const openSession = (): void => router.replace(`/session/${session.id}`);
  const save = useMutation({
    mutationFn: () => history.saveCheckIn(session.id, checkIn),
    onSuccess: openSession,
  });
  const footer = (
    <>
      <Button label={t('common.save')} isBusy={save.isPending} onPress={save.mutate} />
      <Button variant="plain" size="small" label={t('checkIn.skip')} onPress={openSession} />
    </>
  );
  return (
    <Screen
      background={<HeroImage source={ILLUSTRATIONS.sunrise} height="32%" fadeStart={0.6} />}
      footer={footer}
    >
      <Column justify="flex-end" style={styles.heading}>
        <Text variant="overline">{greeting}</Text>
        <Text role="heading" variant="titleLarge">
          {t('checkIn.title')}
        </Text>
      </Column>
      <CheckInFields value={checkIn} onChange={setCheckIn} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, paddingVertical: spacing.md },
});
