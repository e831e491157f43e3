import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and stays open for another try when it rejects. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
