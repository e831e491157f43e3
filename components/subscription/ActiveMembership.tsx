import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';
import { useMembershipText } from '@/hooks/useMembershipText';

import { BenefitList } from './BenefitList';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { Button } from '../ui/Button';
import { HeroScreen } from '../ui/HeroScreen';

export function ActiveMembership(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const membershipText = useMembershipText();
  return (
    <HeroScreen
      illustration="cabin"
      overline={membershipText}
      title={t('paywall.activeTitle')}
      footer={
        <>
          <Button label={t('common.done')} onPress={goBack} />
          <ManageSubscriptionButton variant="plain" />
        </>
      }
    >
      <BenefitList />
    </HeroScreen>
  );
}
