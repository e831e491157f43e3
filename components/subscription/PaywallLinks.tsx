import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';

interface PaywallLinksProps {
  isRestoring: boolean;
  onRestore(): void;
}

export function PaywallLinks({ isRestoring, onRestore }: PaywallLinksProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Row wrap justify="space-evenly" gap="sm" style={styles.links}>
      <TextButton
        label={t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
        onPress={onRestore}
      />
      <TextButton label={t('paywall.terms')} onPress={() => router.navigate('/legal/terms')} />
      <TextButton label={t('paywall.privacy')} onPress={() => router.navigate('/legal/privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already leave space below their text.
  links: { marginBottom: -spacing.md },
});
