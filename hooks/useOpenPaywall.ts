import { useRouter } from 'expo-router';

import type { PremiumFeature } from '@/types/entitlement';

export function useOpenPaywall(): (feature: PremiumFeature) => void {
  const router = useRouter();
  return (feature) => router.navigate({ pathname: '/paywall', params: { feature } });
}
