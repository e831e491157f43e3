import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGreeting } from '@/hooks/useGreeting';
import { useServices } from '@/hooks/useServices';
import type { CheckIn, EndedSession } from '@/types/sleep';

import { CheckInFields } from './CheckInFields';
import { Button } from '../ui/Button';
import { HeroScreen } from '../ui/HeroScreen';
import { Row } from '../ui/Stack';

export function MorningCheckIn({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const greeting = useGreeting();
  const { history } = useServices();
  const [checkIn, setCheckIn] = useState<CheckIn>({ mood: session.mood, tags: session.tags });
  const openSession = (): void => router.replace(`/session/${session.id}`);
  const save = useMutation({
    mutationFn: () => history.saveCheckIn(session.id, checkIn),
    onSuccess: openSession,
  });
  const header = (
    <Row justify="flex-end">
      <Button variant="onImage" size="small" label={t('checkIn.skip')} onPress={openSession} />
    </Row>
  );
  return (
    <HeroScreen
      illustration="sunrise"
      overline={greeting}
      title={t('checkIn.title')}
      header={header}
      footer={<Button label={t('common.save')} isBusy={save.isPending} onPress={save.mutate} />}
    >
      <CheckInFields value={checkIn} onChange={setCheckIn} />
    </HeroScreen>
  );
}
