import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ILLUSTRATIONS, type IllustrationName } from '@/data/illustrations';
import { colors, radii, spacing } from '@/theme';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';
import { Text } from './Text';

/** Of the screen's height, so that the action stays in view on a small phone. */
const IMAGE_HEIGHT_FRACTION = 0.17;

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
  const imageSize = Math.round(useSafeAreaFrame().height * IMAGE_HEIGHT_FRACTION);
  const imageStyle = { width: imageSize, height: imageSize, borderRadius: imageSize / 2 };
  return (
    <Column align="center" justify="center" gap="xl" style={styles.container}>
      <View style={styles.halo}>
        <Image aria-hidden source={ILLUSTRATIONS[illustration]} style={imageStyle} />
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
  container: { flexGrow: 1, paddingVertical: spacing.md },
  halo: { borderRadius: radii.pill, boxShadow: `0 0 56px ${colors.primaryGlow}` },
  action: { minWidth: 200, gap: spacing.sm },
  badge: { position: 'absolute', right: 0, bottom: 0 },
});
