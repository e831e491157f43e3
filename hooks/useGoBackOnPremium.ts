import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useGoBack } from './useGoBack';
import { useHaptics } from './useHaptics';
import { useLimits } from './useLimits';

/** Leaves the screen when Premium begins: by a purchase, an approval, a restore or a sign-in. */
export function useGoBackOnPremium(): void {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const playHaptic = useHaptics();
  const { isPremium } = useLimits();
  const wasPremiumRef = useRef(isPremium);

  useFocusEffect(
    useCallback(() => {
      const hasBecomePremium = isPremium && !wasPremiumRef.current;
      wasPremiumRef.current = isPremium;
      if (!hasBecomePremium) return;
      playHaptic('success');
      toast.success(t('paywall.activated'));
      goBack();
    }, [goBack, isPremium, playHaptic, t]),
  );
}
