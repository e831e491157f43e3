import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { colors } from '@/theme';
import type { Timestamp } from '@/types/time';

import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface ResendCodeButtonProps {
  allowedAt: Timestamp;
  isBusy: boolean;
  onPress(): void;
}

/** Shows a countdown until `allowedAt`. */
export function ResendCodeButton({ allowedAt, isBusy, onPress }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const seconds = useSecondsUntil(allowedAt);
  if (isBusy)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryText} />;
  if (seconds === 0) return <TextButton label={t('account.code.resend')} onPress={onPress} />;

  const duration =
    seconds < 60 ? t('common.seconds', { seconds }) : formatDuration(Math.ceil(seconds / 60));
  return (
    <Text variant="caption" color="textMuted" isTabular>
      {t('account.code.resendIn', { duration })}
    </Text>
  );
}
