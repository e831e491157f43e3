import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useAccountErrorText } from '@/hooks/useAccountErrorText';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';

import { ManageSubscriptionButton } from '../subscription/ManageSubscriptionButton';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface DeleteAccountSheetProps {
  onSignInRequired(): void;
  onClose(): void;
}

export function DeleteAccountSheet({
  onSignInRequired,
  onClose,
}: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const deletion = useExclusiveMutation({
    mutationFn: () => account.deleteAccount(),
    onSuccess(result) {
      if (result.isOk) {
        onClose();
        toast.success(t('account.delete.done'));
      } else if (result.code === 'unauthorized') {
        onClose();
        toast.info(t('account.delete.signInAgain'));
        onSignInRequired();
      }
    },
  });
  const errorText = useAccountErrorText(deletion.data?.isOk === false ? deletion.data : null);

  return (
    <BottomSheet title={t('account.delete.title')} onClose={onClose}>
      <Text color="textSecondary">{t('account.delete.message')}</Text>
      <Banner icon="card-outline" message={t('account.delete.subscriptionWarning')} />
      <ManageSubscriptionButton variant="plain" />
      {errorText !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="accent" align="center">
          {errorText}
        </Text>
      )}
      <Button
        variant="danger"
        label={t('account.delete.action')}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
