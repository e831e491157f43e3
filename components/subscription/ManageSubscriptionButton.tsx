import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnvironment } from '@/hooks/useEnvironment';

import { Button } from '../ui/Button';

export function ManageSubscriptionButton({
  variant,
}: {
  variant: 'plain' | 'secondary';
}): ReactNode {
  const { t } = useTranslation();
  const { billing } = useEnvironment().platform;
  const management = useMutation({ mutationFn: () => billing.openSubscriptionManagement() });
  return (
    <Button
      variant={variant}
      size="small"
      label={t('paywall.manage')}
      onPress={management.mutate}
    />
  );
}
