import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useGreeting } from '@/hooks/useGreeting';

import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatter();
  const { today } = useClock();
  const greeting = useGreeting();
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="overline" color="primaryText">
          {formatDate(today, 'weekdayDayMonthLong')}
        </Text>
        <Text role="heading" variant="titleLarge">
          {greeting}
        </Text>
      </Column>
      <IconButton
        icon="settings-outline"
        label={t('home.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </Row>
  );
}
