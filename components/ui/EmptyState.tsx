import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '@/data/illustrations';
import { colors, radii, spacing } from '@/theme';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';
import { Text } from './Text';

const IMAGE_SIZE = 152;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  illustration?: IllustrationName;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** For empty, failed, offline and locked states: a picture, one sentence and one action. */
export function EmptyState({
  icon,
  title,
  message,
  illustration = 'lake',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap="xl" style={styles.container}>
      <View style={styles.halo}>
        <Image aria-hidden source={ILLUSTRATIONS[illustration]} style={styles.image} />
        <View style={styles.badge}>
          <IconBadge icon={icon} tone="primary" />
        </View>
      </View>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
          {secondaryAction && <Button variant="plain" size="small" {...secondaryAction} />}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl },
  halo: { borderRadius: radii.pill, boxShadow: `0 0 56px ${colors.primaryGlow}` },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: IMAGE_SIZE / 2 },
  action: { minWidth: 200, gap: spacing.sm },
  badge: { position: 'absolute', right: 0, bottom: 0 },
});
