import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ILLUSTRATIONS } from '@/data/illustrations';
import { useLimits } from '@/hooks/useLimits';
import { useMembershipText } from '@/hooks/useMembershipText';
import { colors, radii } from '@/theme';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function MembershipCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { isPremium } = useLimits();
  const membershipText = useMembershipText();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Image aria-hidden source={ILLUSTRATIONS.cabin} style={styles.image} />}
        title={t('paywall.membership.title')}
        subtitle={membershipText}
        onPress={() => router.navigate('/paywall')}
      />
      {isPremium && <ManageSubscriptionButton variant="secondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primarySurface },
  image: { width: 64, height: 64, borderRadius: radii.medium },
});
