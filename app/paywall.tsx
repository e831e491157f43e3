import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ActiveMembership } from '@/components/subscription/ActiveMembership';
import { PremiumOffer } from '@/components/subscription/PremiumOffer';
import { useGoBackOnPremium } from '@/hooks/useGoBackOnPremium';
import { useLimits } from '@/hooks/useLimits';
import { PREMIUM_FEATURES } from '@/types/entitlement';

export default function PaywallScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const { isPremium } = useLimits();
  useGoBackOnPremium();
  if (isPremium) return <ActiveMembership />;
  return <PremiumOffer feature={PREMIUM_FEATURES.find((name) => name === parameters.feature)} />;
}
