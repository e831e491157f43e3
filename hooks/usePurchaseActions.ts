import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import type { PurchaseOutcome } from '@/services/account/subscriptionService';
import { getPurchaseProgress, type PurchaseProgress } from '@/stores/purchaseStore';
import type { Plan } from '@/types/platform/billing';

import { useExclusiveMutation } from './useExclusiveMutation';
import { useOpenSignIn } from './useOpenSignIn';
import { useServices } from './useServices';

type PurchaseAction = { type: 'buy'; plan: Plan } | { type: 'restore' } | { type: 'confirm' };

export interface PurchaseActions {
  runningAction: PurchaseAction['type'] | null;
  progress: PurchaseProgress | null;
  /** Opens Sign-in first if necessary. Does nothing while another action is running. */
  runAction(action: PurchaseAction): void;
}

export function usePurchaseActions(): PurchaseActions {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const navigation = useNavigation();
  const openSignIn = useOpenSignIn();
  const progress = useStore(subscription.store, getPurchaseProgress);
  const mutation = useExclusiveMutation({
    mutationFn(action: PurchaseAction) {
      if (action.type === 'buy') return subscription.buyPlan(action.plan, navigation.isFocused);
      if (action.type === 'restore') return subscription.restorePurchase();
      return subscription.syncPurchases();
    },
  });
  const runningAction = mutation.isPending ? mutation.variables.type : null;

  function handleOutcome(outcome: PurchaseOutcome, action: PurchaseAction): void {
    switch (outcome) {
      // These can also arrive without an action, so the screen shows them from the stores.
      case 'premium':
      case 'pending':
      case 'unconfirmed':
        break;
      case 'signInRequired':
        openSignIn(() => runAction(action));
        break;
      case 'cancelled':
      case 'noSubscription':
        toast.info(t(`paywall.outcomes.${outcome}`));
        break;
      default:
        toast.error(t(`paywall.outcomes.${outcome}`));
    }
  }

  function runAction(action: PurchaseAction): void {
    mutation.mutate(action, { onSuccess: handleOutcome });
  }

  return {
    runningAction,
    // Every purchase is unconfirmed for the moment that its first submission takes.
    progress: runningAction === null || runningAction === 'confirm' ? progress : null,
    runAction,
  };
}
