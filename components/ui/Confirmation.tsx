import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmationProps {
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  /** `onClose` follows when this resolves. After a rejection the user can try again. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Asks before a destructive action, inside a sheet. */
export function Confirmation({
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
