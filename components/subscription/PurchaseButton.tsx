import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/time/localDate';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { Plan } from '@/types/platform/billing';

import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PurchaseButtonProps {
  plan: Plan;
  isBusy: boolean;
  onPress(): void;
}

/** With the date and amount of the first charge. */
export function PurchaseButton({ plan, isBusy, onPress }: PurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = useClock();
  const { period, displayPrice: price, trialDays } = plan;
  const terms =
    trialDays === null
      ? t(`paywall.plans.${period}.terms`, { price })
      : t(`paywall.plans.${period}.trialTerms`, {
          price,
          date: formatDate(addDays(today, trialDays), 'dayMonth'),
        });
  return (
    <Column gap="md">
      <Button
        label={t(trialDays === null ? 'paywall.subscribe' : 'paywall.startTrial')}
        isBusy={isBusy}
        onPress={onPress}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {terms}
      </Text>
    </Column>
  );
}
