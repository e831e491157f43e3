import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineButton } from './InlineButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TONES = {
  warning: { color: 'accent', backgroundColor: colors.accentSurface },
  info: { color: 'primaryText', backgroundColor: colors.primarySurface },
} as const;

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  action?: ButtonAction;
  onDismiss?(): void;
}

export function Banner({
  icon,
  message,
  title,
  tone = 'warning',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { color, backgroundColor } = TONES[tone];
  return (
    <Row role="alert" align="flex-start" style={[styles.banner, { backgroundColor }]}>
      <Row
        fill
        align="flex-start"
        gap="md"
        style={[styles.body, onDismiss && styles.dismissibleBody]}
      >
        <Icon name={icon} color={color} />
        <Column fill align="flex-start">
          {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
          <Text variant="caption" color={color}>
            {message}
          </Text>
          {action && <InlineButton {...action} />}
        </Column>
      </Row>
      {onDismiss && (
        <IconButton icon="close" tone="plain" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.medium },
  body: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  dismissibleBody: { paddingRight: 0 },
});
