import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnvironment } from '@/hooks/useEnvironment';
import { usePurchaseActions } from '@/hooks/usePurchaseActions';
import type { PremiumFeature } from '@/types/entitlement';
import type { PlanId } from '@/types/platform/billing';

import { BenefitList } from './BenefitList';
import { PaywallLinks } from './PaywallLinks';
import { PLAN_CARD_HEIGHT, PlanPicker } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { HeroScreen } from '../ui/HeroScreen';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

export function PremiumOffer({ feature }: { feature?: PremiumFeature }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useEnvironment().platform;
  // Not cached between visits, because a purchase changes the eligibility for a trial.
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    gcTime: 0,
  });
  const { progress, runningAction, runAction } = usePurchaseActions();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0);
  const isUnconfirmed = progress === 'unconfirmed';

  function renderPlans(): ReactNode {
    if (isUnconfirmed) return null;
    if (plan)
      return <PlanPicker plans={plans} selectedPlanId={plan.id} onChange={setSelectedPlanId} />;
    if (plansQuery.isFetching) return <Skeleton heights={[PLAN_CARD_HEIGHT]} />;
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('paywall.plansFailed.title')}
        message={t('paywall.plansFailed.message')}
      />
    );
  }

  function renderPrimaryAction(): ReactNode {
    const isBusy = runningAction !== null;
    if (isUnconfirmed) {
      return (
        <Button
          label={t('paywall.checkAgain')}
          isBusy={isBusy}
          onPress={() => runAction({ type: 'confirm' })}
        />
      );
    }
    if (plan) {
      return (
        <PurchaseButton
          plan={plan}
          isBusy={isBusy}
          onPress={() => runAction({ type: 'buy', plan })}
        />
      );
    }
    return (
      <Button
        label={t(plansQuery.isFetching ? 'common.loading' : 'common.retry')}
        isBusy={plansQuery.isFetching}
        onPress={() => void plansQuery.refetch()}
      />
    );
  }

  return (
    <HeroScreen
      illustration="cabin"
      overline={feature && t(`paywall.features.${feature}`)}
      title={
        plan?.trialDays && !isUnconfirmed
          ? t('paywall.trialTitle', { count: plan.trialDays })
          : t('paywall.title')
      }
      footer={
        <Column>
          {renderPrimaryAction()}
          <PaywallLinks
            isRestoring={runningAction === 'restore'}
            onRestore={() => runAction({ type: 'restore' })}
          />
        </Column>
      }
    >
      {progress ? (
        <Banner
          tone="info"
          icon="hourglass-outline"
          title={t(`paywall.progress.${progress}.title`)}
          message={t(`paywall.progress.${progress}.message`)}
        />
      ) : (
        <BenefitList />
      )}
      {renderPlans()}
    </HeroScreen>
  );
}
